import { matchesCategory } from '@airfield/domain/maintenance/classification';
import type { Meter } from '@airfield/domain/maintenance/meterSchemas';
import { isScheduleOverdue } from '@airfield/domain/maintenance/rules';
import {
  INTERVAL_BASIS_LABELS,
  type PmOccurrence,
  type PmOccurrenceQuery,
  type PmSchedule,
  type PmScheduleQuery,
} from '@airfield/domain/maintenance/schemas';
import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import type { LoadState } from '../../ui/loadState.ts';

const CLASSIFICATION_FIELDS = {
  assetId: { label: 'Asset' },
  category: { label: 'Category' },
  subCategory: { label: 'Sub-category' },
};

export const pmScheduleCollection: Collection<PmSchedule> = {
  entity: 'pm_schedule',
  permission: 'pm:read',
  activeSet: null,
  getTitle: (schedule) => schedule.title,
  hasForm: true,
  fields: {
    ...CLASSIFICATION_FIELDS,
    title: { label: 'Title' },
    scope: { label: 'Scope', format: SCOPE_LABELS },
    intervalDays: { label: 'Interval in days' },
    intervalBasis: { label: 'Counted from', format: INTERVAL_BASIS_LABELS },
    nextDue: { label: 'Next due', format: 'date' },
    leadDays: { label: 'Lead time in days' },
    meterId: { label: 'Meter' },
    meterThreshold: { label: 'Usage between services' },
    instructions: { label: 'Instructions' },
    neededParts: { label: 'Parts' },
    assigneeId: { label: 'Assignee', format: 'member' },
    estimatedCostCents: { label: 'Estimated cost', format: 'money' },
    isPaused: { label: 'Paused' },
    reason: { label: 'Reason' },
  },
};

export const meterCollection: Collection<Meter> = {
  entity: 'meter',
  permission: 'meter:record',
  activeSet: ALL_RECORDS,
  getTitle: (meter) => meter.name,
  hasForm: true,
  fields: {
    ...CLASSIFICATION_FIELDS,
    name: { label: 'Name' },
    unit: { label: 'Unit' },
    reading: { label: 'Reading' },
    isReplacement: { label: 'Meter replaced' },
  },
};

const pmOccurrenceCollection: Collection<PmOccurrence> = {
  entity: 'pm_occurrence',
  permission: 'pm:read',
  activeSet: null,
  getTitle: (occurrence) => occurrence.title,
};

export function usePmSchedules(query: Partial<PmScheduleQuery>): LoadState<PmSchedule[]> {
  const today = useAirportDate();
  return useRecordHistory(pmScheduleCollection, {
    query,
    matches: (schedule) =>
      matchesCategory(schedule, query) &&
      (!query.meterId || schedule.meterId === query.meterId) &&
      (query.status !== 'paused' || schedule.isPaused) &&
      (query.status !== 'overdue' || isScheduleOverdue(schedule, today)),
  });
}

export function usePmOccurrences(query: Partial<PmOccurrenceQuery>): LoadState<PmOccurrence[]> {
  return useRecordHistory(pmOccurrenceCollection, { query, matches: () => true });
}
