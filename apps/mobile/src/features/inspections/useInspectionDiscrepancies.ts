import { compareDiscrepancies } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { MAX_PAGE_SIZE } from '@airfield/domain/records/pagination';
import { uniqBy } from 'es-toolkit/array';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import type { LoadState } from '../../ui/loadState.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';

/** Open discrepancies come from the phone at once; resolved ones follow from the server, through `history`. */
export function useInspectionDiscrepancies(inspection: Pick<Inspection, 'id' | 'discrepancyIds'>): {
  discrepancies: Discrepancy[];
  history: LoadState<Discrepancy[]>;
} {
  const matches = (discrepancy: Discrepancy): boolean => discrepancy.inspectionId === inspection.id;
  const { data: activeDiscrepancies = [] } = useActiveRecords(discrepancyCollection);
  const history = useRecordHistory(discrepancyCollection, {
    query: { inspectionId: inspection.id, limit: MAX_PAGE_SIZE },
    matches,
    isEnabled: inspection.discrepancyIds.length > 0,
  });
  const discrepancies = uniqBy(
    [...activeDiscrepancies.filter(matches), ...(history.data ?? [])],
    ({ id }) => id,
  ).sort(compareDiscrepancies);
  return { discrepancies, history };
}
