import type { Inspection } from '@airfield/domain/inspections/schemas';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { DiscrepancyCard } from '../discrepancies/DiscrepancyCard.tsx';
import { useInspectionDiscrepancies } from './useInspectionDiscrepancies.ts';

export function InspectionDiscrepancies({ inspection }: { inspection: Inspection }): ReactElement {
  const { discrepancies, history } = useInspectionDiscrepancies(inspection);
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
