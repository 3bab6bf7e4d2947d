import { indexSpecies } from '@airfield/domain/species/rules';
import type { CatalogSpecies, SpeciesGroup } from '@airfield/domain/species/schemas';
import { STRIKE_STATISTICS } from './strikeStatistics.ts';

export const SPECIES_CATALOG: Omit<CatalogSpecies, 'photoCredit'>[] = Object.entries(
  STRIKE_STATISTICS,
).flatMap(([group, rows]) =>
  rows.map(([code, name, strikeCount, damagingStrikeCount]) => ({
    code,
    name,
    group: group as SpeciesGroup,
    nationalStrikeCount: strikeCount,
    damageRate: damagingStrikeCount / strikeCount,
  })),
);

export const findCatalogSpecies = indexSpecies(SPECIES_CATALOG);
