import { compareByDueAt } from '@airfield/domain/inspections/rules';
import {
  ACTIVE_INSPECTION_STATUSES,
  INSPECTION_STATUS_LABELS,
  type Inspection,
  type InspectionStatus,
} from '@airfield/domain/inspections/schemas';
import { MAX_PAGE_SIZE } from '@airfield/domain/records/pagination';
import { matchesSearch } from '@airfield/domain/text/search';
import { addDays, compareInstants, toInstant } from '@airfield/domain/time/airportTime';
import { unionBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { selectByStatus, type Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';

export const inspectionCollection: Collection<Inspection> = {
  entity: 'inspection',
  permission: 'inspection:run',
  activeSet: selectByStatus(ACTIVE_INSPECTION_STATUSES),
  getTitle: (inspection) => inspection.name,
  fields: { status: { label: 'Status', format: INSPECTION_STATUS_LABELS } },
};

export interface InspectionFilters {
  search: string;
  dueDate: string | null;
  status: InspectionStatus | null;
}

const STATUS_RANKS: Record<InspectionStatus, number> = {
  in_progress: 0,
  submitted: 1,
  scheduled: 2,
  reviewed: 2,
  missed: 2,
};

/** Returns those in progress, then the submitted ones, then the rest, each earliest first. */
export function sortInspections(inspections: Inspection[]): Inspection[] {
  return [...inspections].sort(
    (first, second) =>
      STATUS_RANKS[first.status] - STATUS_RANKS[second.status] || compareByDueAt(first, second),
  );
}

/** Returns the active set, sorted. */
export function useCurrentInspections(): LoadState<Inspection[]> {
  return mapLoadState(useActiveRecords(inspectionCollection), (inspections) =>
    sortInspections(inspections.filter(({ status }) => ACTIVE_INSPECTION_STATUSES.includes(status))),
  );
}

/** Returns a test for being due on `date` at the airport. With null, every inspection passes. */
function useDueDateFilter(date: string | null): (inspection: Inspection) => boolean {
  const { timezone } = useAirport();
  return useMemo(() => {
    if (date === null) return () => true;
    const start = toInstant(date, '00:00', timezone);
    const end = toInstant(addDays(date, 1), '00:00', timezone);
    return ({ dueAt }: Inspection) => compareInstants(dueAt, start) >= 0 && compareInstants(dueAt, end) < 0;
  }, [date, timezone]);
}

/** Returns a test for being overdue, or due later today. */
export function useIsDueByToday(): (inspection: Inspection) => boolean {
  const endOfToday = toInstant(addDays(useAirportDate(), 1), '00:00', useAirport().timezone);
  return ({ dueAt }) => compareInstants(dueAt, endOfToday) < 0;
}

/** False where `filters` also match reviewed or missed inspections, which only the server has. */
export function isCurrentOnly({ search, dueDate, status }: InspectionFilters): boolean {
  return status ? ACTIVE_INSPECTION_STATUSES.includes(status) : !search && !dueDate;
}

export function useInspections(filters: InspectionFilters): LoadState<Inspection[]> {
  const { search, dueDate, status } = filters;
  const isOnDueDate = useDueDateFilter(dueDate);
  const matches = (inspection: Inspection): boolean =>
    (status === null || inspection.status === status) &&
    isOnDueDate(inspection) &&
    matchesSearch(search, inspection.name);
  const current = mapLoadState(useCurrentInspections(), (inspections) => inspections.filter(matches));
  const needsHistory = !isCurrentOnly(filters) && current.status !== 'no_access';
  const history = useRecordHistory(inspectionCollection, {
    query: { search: search || null, dueDate, status },
    matches,
    isEnabled: needsHistory,
  });

  const hasOnlyCurrentMatches = history.status === 'offline' && Boolean(current.data?.length);
  return needsHistory && !hasOnlyCurrentMatches ? history : current;
}

export function useInspectionsDueToday(): Inspection[] {
  const today = useAirportDate();
  const isDueToday = useDueDateFilter(today);
  const { data: activeInspections = [] } = useActiveRecords(inspectionCollection);
  const { data: reviewedInspections = [] } = useRecordHistory(inspectionCollection, {
    query: { dueDate: today, status: 'reviewed', limit: MAX_PAGE_SIZE },
    matches: isDueToday,
  });
  return unionBy(activeInspections.filter(isDueToday), reviewedInspections, ({ id }) => id);
}
