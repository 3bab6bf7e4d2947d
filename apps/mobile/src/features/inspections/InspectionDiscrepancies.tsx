import { getPin, isUnresolved } from '@airfield/domain/discrepancies/rules';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { DiscrepancyCard } from '../discrepancies/DiscrepancyCard.tsx';
import { useInspectionDiscrepancies } from './useInspectionDiscrepancies.ts';

/** Each map holds a graphics surface of its own. Later cards get theirs as earlier ones are decided. */
const MAX_MAP_COUNT = 4;

export function InspectionDiscrepancies({ inspection }: { inspection: Inspection }): ReactElement {
  const { discrepancies, history } = useInspectionDiscrepancies(inspection);
  const isIncomplete = discrepancies.length < inspection.discrepancyIds.length;
  const mappedDiscrepancies = discrepancies
    .filter((discrepancy) => isUnresolved(discrepancy) && getPin(discrepancy))
    .slice(0, MAX_MAP_COUNT);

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
        <DiscrepancyCard
          key={discrepancy.id}
          discrepancy={discrepancy}
          hasMap={mappedDiscrepancies.includes(discrepancy)}
        />
      ))}
      {isIncomplete && history.status !== 'ready' && <LoadFallback state={history} />}
    </>
  );
}
