import {
  SPECIES_GROUP_LABELS,
  type AirportSpecies,
  type CatalogSpecies,
  type SpeciesFields,
  type SpeciesUsage,
} from '@airfield/domain/species/schemas';
import { differenceBy } from 'es-toolkit/array';
import { usePermission } from '../../sync/airportContext.ts';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useAirportView, type AirportView } from '../../sync/useAirportView.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';

export const speciesCollection: Collection<AirportSpecies> = {
  entity: 'species',
  permission: 'safety:report',
  activeSet: ALL_RECORDS,
  getTitle: (species) => species.name,
  fields: {
    name: { label: 'Name' },
    code: { label: 'FAA code' },
    group: { label: 'Group', format: SPECIES_GROUP_LABELS },
  },
};

function useViewItems<Item>(view: AirportView): LoadState<Item[]> {
  const state = useAirportView<{ items: Item[] }>({ ...view, isEnabled: usePermission('safety:report') });
  return mapLoadState(state, ({ items }) => items);
}

export function useSpeciesCatalog(): LoadState<CatalogSpecies[]> {
  return useViewItems({ path: '/species/catalog', entities: ['species'] });
}

/** Returns the species that the airport has reported, the most frequent first. */
export function useSpeciesUsage(): SpeciesUsage[] {
  return useViewItems<SpeciesUsage>({ path: '/species/usage', entities: ['wildlife_event'] }).data ?? [];
}

/** Like `useSpeciesUsage`, but without entries such as "Unknown bird", which lead most imported strike records. */
export function useMostSeenSpecies(): SpeciesUsage[] {
  const unidentifiedSpecies = useSpeciesCatalog().data?.filter(({ group }) => group === 'unknown') ?? [];
  return differenceBy(useSpeciesUsage(), unidentifiedSpecies, ({ name }) => name);
}

/** What is known about a species name, which may be in neither the catalog nor the airport's list. */
interface SpeciesDetails extends Omit<SpeciesFields, 'name'> {
  catalogSpecies?: CatalogSpecies;
  airportSpecies?: AirportSpecies;
  usage?: SpeciesUsage;
}

export function useSpecies(name: string | null): SpeciesDetails {
  const hasName = (species: { name: string }): boolean => species.name === name;
  const catalogSpecies = useSpeciesCatalog().data?.find(hasName);
  const airportSpecies = useActiveRecords(speciesCollection).data?.find(hasName);
  const { code = '', group = 'unknown' } = catalogSpecies ?? airportSpecies ?? {};
  return { code, group, catalogSpecies, airportSpecies, usage: useSpeciesUsage().find(hasName) };
}
