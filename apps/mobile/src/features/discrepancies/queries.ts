import { suggestTitle } from '@airfield/domain/discrepancies/conversion';
import { compareDiscrepancies } from '@airfield/domain/discrepancies/rules';
import {
  ACTIVE_DISCREPANCY_STATUSES,
  DISCREPANCY_STATUS_LABELS,
  type Discrepancy,
  type DiscrepancyStatus,
} from '@airfield/domain/discrepancies/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import { selectByStatus, type Collection } from '../../sync/collection.ts';
import { useRecordList } from '../../sync/useRecordList.ts';
import type { LoadState } from '../../ui/loadState.ts';

export const discrepancyCollection: Collection<Discrepancy> = {
  entity: 'discrepancy',
  permission: 'inspection:run',
  activeSet: selectByStatus(ACTIVE_DISCREPANCY_STATUSES),
  getTitle: suggestTitle,
  hasForm: true,
  fields: {
    description: { label: 'Description' },
    severity: { label: 'Severity', format: PRIORITY_LABELS },
    status: { label: 'Status', format: DISCREPANCY_STATUS_LABELS },
    lat: { label: 'Pin on the map' },
    notamRequired: { label: 'Needs a NOTAM' },
    marksOutOfService: { label: 'This light is out' },
    reason: { label: 'Reason' },
    correctiveAction: { label: 'What was done' },
    title: { label: 'Work order title' },
    category: { label: 'Category' },
  },
};

export function useDiscrepancies(status: DiscrepancyStatus): LoadState<Discrepancy[]> {
  return useRecordList(discrepancyCollection, {
    source: ACTIVE_DISCREPANCY_STATUSES.includes(status) ? 'active' : 'history',
    query: { status },
    matches: (discrepancy) => discrepancy.status === status,
    compare: compareDiscrepancies,
  });
}
