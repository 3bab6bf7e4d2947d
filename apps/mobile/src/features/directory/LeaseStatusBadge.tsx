import { getLeaseStatus, isLeaseEnding } from '@airfield/domain/directory/rules';
import { LEASE_STATUS_LABELS, type LeaseTerm } from '@airfield/domain/directory/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { countDaysBetween } from '@airfield/domain/time/airportTime';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';

const STATUS_TONES = { active: 'success', upcoming: 'primary', ended: 'neutral' } as const;

export function LeaseStatusBadge({ term }: { term: LeaseTerm }): ReactElement {
  const today = useAirportDate();
  const status = getLeaseStatus(term, today);
  if (!isLeaseEnding(term, today))
    return <Badge label={LEASE_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;

  const dayCount = countDaysBetween(today, term.endDate);
  return (
    <Badge
      label={['Ends today', 'Ends tomorrow'][dayCount] ?? `Ends in ${formatCount(dayCount, 'day')}`}
      tone="warning"
    />
  );
}
