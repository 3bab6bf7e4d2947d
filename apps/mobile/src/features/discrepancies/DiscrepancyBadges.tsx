import {
  DISCREPANCY_STATUS_LABELS,
  type DiscrepancyStatus,
  type Severity,
} from '@airfield/domain/discrepancies/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import type { Tone } from '../../ui/theme.ts';

export const SEVERITY_TONES: Record<Severity, Tone> = { low: 'neutral', medium: 'warning', high: 'danger' };

const STATUS_TONES: Record<DiscrepancyStatus, Tone> = {
  new: 'primary',
  triaged: 'review',
  dismissed: 'neutral',
  converted: 'primary',
  corrected: 'success',
};

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  return <Badge label={PRIORITY_LABELS[severity]} tone={SEVERITY_TONES[severity]} />;
}

export function DiscrepancyStatusBadge({ status }: { status: DiscrepancyStatus }): ReactElement {
  return <Badge label={DISCREPANCY_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
