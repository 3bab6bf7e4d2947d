import { isOverdue, isSubmittedLate } from '@airfield/domain/inspections/rules';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { ReactElement } from 'react';
import { useNow } from '../../sync/useNow.ts';
import { Badge } from '../../ui/Badge.tsx';
import { InspectionStatusBadge } from './InspectionStatusBadge.tsx';

export function InspectionBadges({ inspection }: { inspection: Inspection }): ReactElement {
  if (isOverdue(inspection, useNow())) return <Badge label="Overdue" tone="danger" />;
  return (
    <>
      <InspectionStatusBadge status={inspection.status} />
      {isSubmittedLate(inspection) && <Badge label="Late" tone="warning" />}
    </>
  );
}
