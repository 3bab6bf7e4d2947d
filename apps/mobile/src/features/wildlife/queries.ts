import { getEventTitle } from '@airfield/domain/wildlife/format';
import { matchesFilters } from '@airfield/domain/wildlife/rules';
import {
  CONTROL_ACTION_LABELS,
  CONTROL_RESULT_LABELS,
  type WildlifeEvent,
  type WildlifeFilters,
} from '@airfield/domain/wildlife/schemas';
import {
  COUNT_RANGE_LABELS,
  DAMAGE_LABELS,
  LIGHT_LABELS,
  PHASE_LABELS,
  SIZE_LABELS,
  SKY_LABELS,
  STRIKE_FIELD_LABELS,
  type StrikeFields,
} from '@airfield/domain/wildlife/strikeSchemas';
import type { TrendQuery, WildlifeTrends } from '@airfield/domain/wildlife/trendSchemas';
import { mapValues } from 'es-toolkit/object';
import type { Collection, FieldDescription } from '../../sync/collection.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import type { LoadState } from '../../ui/loadState.ts';
import { selectRecent, useLatestRecords } from './useLatestRecords.ts';

const STRIKE_FIELD_FORMATS: Partial<Record<keyof StrikeFields, FieldDescription['format']>> = {
  phase: PHASE_LABELS,
  light: LIGHT_LABELS,
  sky: SKY_LABELS,
  damage: DAMAGE_LABELS,
  size: SIZE_LABELS,
  seenRange: COUNT_RANGE_LABELS,
  repairCostCents: 'money',
  otherCostCents: 'money',
};

export const wildlifeEventCollection: Collection<WildlifeEvent> = {
  entity: 'wildlife_event',
  permission: 'safety:report',
  activeSet: selectRecent((event) => event.occurredAt),
  getTitle: getEventTitle,
  hasForm: true,
  fields: {
    species: { label: 'Species' },
    occurredAt: { label: 'When', format: 'dateTime' },
    isTimeKnown: { label: 'Time is known' },
    count: { label: 'Count' },
    countRange: { label: 'Number struck', format: COUNT_RANGE_LABELS },
    activity: { label: 'Activity' },
    geometry: { label: 'Location' },
    controlAction: { label: 'Control action', format: CONTROL_ACTION_LABELS },
    controlResult: { label: 'Result', format: CONTROL_RESULT_LABELS },
    remarks: { label: 'Remarks' },
    ...mapValues(STRIKE_FIELD_LABELS, (label, name) => ({ label, format: STRIKE_FIELD_FORMATS[name] })),
  },
};

export function useWildlifeEvents(filters: WildlifeFilters, pageSize = 30): LoadState<WildlifeEvent[]> {
  return useLatestRecords(wildlifeEventCollection, {
    query: { ...filters, limit: pageSize },
    matches: (event) => matchesFilters(event, filters),
    getInstant: (event) => event.occurredAt,
  });
}

export function useWildlifeTrends(query: TrendQuery): LoadState<WildlifeTrends> {
  return useAirportView({ path: '/wildlife-trends', query, entities: ['wildlife_event', 'airport'] });
}
