import { addDays, toInstant } from '@airfield/domain/time/airportTime';
import type { WildlifeFilters } from '@airfield/domain/wildlife/schemas';
import { compact } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { useSpeciesUsage } from '../species/queries.ts';

export const TYPE_FILTER_LABELS = { all: 'All reports', sighting: 'Sightings', strike: 'Strikes' };

const KIND_LABELS = { ...TYPE_FILTER_LABELS, trigger: 'Assessment triggers' };
type Kind = keyof typeof KIND_LABELS;

const FILTERS_BY_KIND: Record<Kind, WildlifeFilters> = {
  all: {},
  sighting: { type: 'sighting' },
  strike: { type: 'strike' },
  trigger: { meetsAssessmentTrigger: true },
};

/** Each value is a number of days that ends with today. */
const PERIOD_OPTIONS = [
  { value: undefined, label: 'Any time' },
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '12 months' },
];

interface SpeciesChipProps {
  species: string | undefined;
  onChange: (species: string | undefined) => void;
}

export function SpeciesChip({ species, onChange }: SpeciesChipProps): ReactElement {
  const options = useSpeciesUsage().map(({ name }) => ({ value: name, label: name }));
  return (
    <SelectChip
      title="Species"
      options={[{ value: undefined, label: 'All species' }, ...options]}
      value={species}
      isSelected={species !== undefined}
      onChange={onChange}
    />
  );
}

interface EventFilters {
  filters: WildlifeFilters;
  /** For a ChipBar. */
  filterChips: ReactElement;
  activeLabels: string[];
  clearFilters: () => void;
}

export function useEventFilters(initialDayCount?: number): EventFilters {
  const { timezone } = useAirport();
  const today = useAirportDate();
  const [kind, setKind] = useState<Kind>('all');
  const [dayCount, setDayCount] = useState(initialDayCount);
  const [species, setSpecies] = useState<string>();
  const from =
    dayCount === undefined ? undefined : toInstant(addDays(today, 1 - dayCount), '00:00', timezone);

  return {
    filters: { ...FILTERS_BY_KIND[kind], species, from },
    filterChips: (
      <>
        <SelectChip
          title="Type"
          options={toOptions(KIND_LABELS)}
          value={kind}
          isSelected={kind !== 'all'}
          onChange={setKind}
        />
        <SelectChip
          title="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          isSelected={dayCount !== undefined}
          onChange={setDayCount}
        />
        <SpeciesChip species={species} onChange={setSpecies} />
      </>
    ),
    activeLabels: compact([
      kind !== 'all' && KIND_LABELS[kind],
      from && PERIOD_OPTIONS.find(({ value }) => value === dayCount)?.label,
      species,
    ]),
    clearFilters() {
      setKind('all');
      setDayCount(undefined);
      setSpecies(undefined);
    },
  };
}
