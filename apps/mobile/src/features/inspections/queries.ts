import {
  ACTIVE_INSPECTION_STATUSES,
  INSPECTION_STATUS_LABELS,
  type Inspection,
  type InspectionStatus,
} from '@airfield/domain/inspections/schemas';
import { compareInstants } from '@airfield/domain/time/airportTime';
import { selectByStatus, type Collection } from '../../sync/collection.ts';
import { useRecordList } from '../../sync/useRecordList.ts';
import type { LoadState } from '../../ui/loadState.ts';

export const inspectionCollection: Collection<Inspection> = {
  entity: 'inspection',
  permission: 'inspection:run',
  activeSet: selectByStatus(ACTIVE_INSPECTION_STATUSES),
  getTitle: (inspection) => inspection.name,
  fields: { status: { label: 'Status', format: INSPECTION_STATUS_LABELS } },
};

export function useInspections(status: InspectionStatus): LoadState<Inspection[]> {
  return useRecordList(inspectionCollection, {
    source: ACTIVE_INSPECTION_STATUSES.includes(status) ? 'active' : 'history',
    query: { status },
    matches: (inspection) => inspection.status === status,
    compare: (first, second) => compareInstants(second.dueAt, first.dueAt),
  });
}
