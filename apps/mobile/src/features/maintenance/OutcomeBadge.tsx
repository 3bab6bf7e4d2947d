import { getOutcome, type PmOutcome } from '@airfield/domain/maintenance/rules';
import type { PmOccurrence } from '@airfield/domain/maintenance/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { countDaysBetween } from '@airfield/domain/time/airportTime';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';

export function OutcomeBadge({ occurrence }: { occurrence: PmOccurrence }): ReactElement {
  const today = useAirportDate();
  const delay = formatCount(countDaysBetween(occurrence.dueDate, occurrence.completedOn ?? today), 'day');
  const badges: Record<PmOutcome, BadgeProps> = {
    due: { label: occurrence.dueDate === today ? 'Due today' : 'Due soon', tone: 'warning' },
    overdue: { label: `${delay} overdue`, tone: 'danger' },
    on_time: { label: 'Done on time', tone: 'success' },
    late: { label: `Done ${delay} late`, tone: 'warning' },
    skipped: { label: 'Skipped' },
  };
  return <Badge {...badges[getOutcome(occurrence, today)]} />;
}
