import { getOutcome, type PmOutcome } from '@airfield/domain/maintenance/rules';
import type { PmOccurrence } from '@airfield/domain/maintenance/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { countDaysBetween } from '@airfield/domain/time/airportTime';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Badge } from '../../ui/Badge.tsx';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';

export const OUTCOME_APPEARANCES: Record<PmOutcome, { icon: IconComponent; tone: Tone }> = {
  due: { icon: CalendarClock, tone: 'warning' },
  overdue: { icon: CalendarClock, tone: 'danger' },
  on_time: { icon: CalendarCheck, tone: 'success' },
  late: { icon: CalendarCheck, tone: 'warning' },
  skipped: { icon: CalendarX, tone: 'neutral' },
};

export function OutcomeBadge({ occurrence }: { occurrence: PmOccurrence }): ReactElement {
  const today = useAirportDate();
  const delay = formatCount(countDaysBetween(occurrence.dueDate, occurrence.completedOn ?? today), 'day');
  const labels: Record<PmOutcome, string> = {
    due: occurrence.dueDate === today ? 'Due today' : 'Due soon',
    overdue: `${delay} overdue`,
    on_time: 'Done on time',
    late: `Done ${delay} late`,
    skipped: 'Skipped',
  };
  const outcome = getOutcome(occurrence, today);
  return <Badge label={labels[outcome]} tone={OUTCOME_APPEARANCES[outcome].tone} />;
}
