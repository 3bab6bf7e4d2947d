import type { CatalogSpecies, SpeciesFields, SpeciesGroup } from '@airfield/domain/species/schemas';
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

/** Sources differ in letter case, hyphens and apostrophes, as in "Night-Heron" and "night heron". */
function getLookupKey(nameOrCode: string): string {
  return nameOrCode.toLowerCase().replaceAll('-', ' ').replace(/['’]/g, '');
}

/** Returns a lookup by name or FAA code. */
export function indexSpecies<Species extends SpeciesFields>(
  speciesList: Species[],
): (nameOrCode: string) => Species | undefined {
  const speciesByKey = new Map<string, Species>();
  for (const species of speciesList) {
    speciesByKey.set(getLookupKey(species.name), species);
    if (species.code) speciesByKey.set(getLookupKey(species.code), species);
  }
  return (nameOrCode) => speciesByKey.get(getLookupKey(nameOrCode));
}

export const findCatalogSpecies = indexSpecies(SPECIES_CATALOG);
