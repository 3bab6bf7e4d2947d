import { compareDiscrepancies } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { MAX_PAGE_SIZE } from '@airfield/domain/records/pagination';
import { uniqBy } from 'es-toolkit/array';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { DiscrepancyCard } from '../discrepancies/DiscrepancyCard.tsx';
import { discrepancyCollection } from '../discrepancies/queries.ts';

/** Open discrepancies come from the phone at once; resolved ones follow from the server. */
export function InspectionDiscrepancies({ inspection }: { inspection: Inspection }): ReactElement {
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
  const isIncomplete = discrepancies.length < inspection.discrepancyIds.length;

  if (discrepancies.length === 0 && !isIncomplete) {
    return (
      <EmptyState
        icon={ShieldCheck}
        tone="success"
        title="No discrepancies"
        message="Nothing has been reported in this inspection."
      />
    );
  }
  return (
    <>
      {discrepancies.map((discrepancy) => (
        <DiscrepancyCard key={discrepancy.id} discrepancy={discrepancy} />
      ))}
      {isIncomplete && history.status !== 'ready' && <LoadFallback state={history} />}
    </>
  );
}
