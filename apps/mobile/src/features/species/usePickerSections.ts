import { SPECIES_GROUP_LABELS, type SpeciesFields } from '@airfield/domain/species/schemas';
import { matchesSearch } from '@airfield/domain/text/search';
import { differenceBy, sortBy } from 'es-toolkit/array';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import { speciesCollection, useMostSeenSpecies, useSpeciesCatalog, useSpeciesUsage } from './queries.ts';

const MOST_SEEN_COUNT = 9;

interface PickerSection {
  title: string;
  species: { name: string }[];
}

function listGroupSections(listedSpecies: SpeciesFields[]): PickerSection[] {
  const { unknown, ...otherLabels } = SPECIES_GROUP_LABELS;
  return Object.entries({ unknown, ...otherLabels }).map(([group, title]) => ({
    title,
    species: sortBy(
      listedSpecies.filter((species) => species.group === group),
      ['name'],
    ),
  }));
}

/** Returns the picker's non-empty sections: the most seen species and each group, or else the matches of `search`. */
export function usePickerSections(search: string): LoadState<PickerSection[]> {
  const usage = useSpeciesUsage();
  const mostSeenSpecies = useMostSeenSpecies();
  const { data: airportSpecies = [] } = useActiveRecords(speciesCollection);
  const getEventCount = (name: string): number =>
    usage.find((species) => species.name === name)?.eventCount ?? 0;

  return mapLoadState(useSpeciesCatalog(), (catalog) => {
    const listedSpecies = [...catalog, ...airportSpecies];
    const unlistedSpecies = differenceBy(usage, listedSpecies, ({ name }) => name);
    const matches = [
      ...listedSpecies.filter(({ name, code }) => matchesSearch(search, name, code)),
      ...unlistedSpecies.filter(({ name }) => matchesSearch(search, name)),
    ];
    const sections = search
      ? [{ title: 'Matches', species: sortBy(matches, [({ name }) => -getEventCount(name), 'name']) }]
      : [
          { title: 'Most seen here', species: mostSeenSpecies.slice(0, MOST_SEEN_COUNT) },
          ...listGroupSections(listedSpecies),
          { title: 'Also reported here', species: sortBy(unlistedSpecies, ['name']) },
        ];
    return sections.filter((section) => section.species.length > 0);
  });
}
