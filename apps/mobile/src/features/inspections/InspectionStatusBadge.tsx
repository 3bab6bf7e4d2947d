import { INSPECTION_STATUS_LABELS, type InspectionStatus } from '@airfield/domain/inspections/schemas';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import type { Tone } from '../../ui/theme.ts';

export const INSPECTION_STATUS_TONES: Record<InspectionStatus, Tone> = {
  scheduled: 'neutral',
  in_progress: 'primary',
  submitted: 'review',
  reviewed: 'success',
  missed: 'danger',
};

export function InspectionStatusBadge({ status }: { status: InspectionStatus }): ReactElement {
  return <Badge label={INSPECTION_STATUS_LABELS[status]} tone={INSPECTION_STATUS_TONES[status]} />;
}
