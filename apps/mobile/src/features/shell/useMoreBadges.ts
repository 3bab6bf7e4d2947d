import type { BadgeProps } from '../../ui/Badge.tsx';
import type { Tone } from '../../ui/theme.ts';
import { useHomeCounts } from '../home/useHomeCounts.ts';
import { useSyncSummary } from '../sync/queries.ts';

function buildBadge(count: number | undefined, adjective: string, tone: Tone): BadgeProps | undefined {
  return count ? { label: `${count} ${adjective}`, tone } : undefined;
}

/** Returns the badges of the More screen's links, by path. */
export function useMoreBadges(): Record<string, BadgeProps | undefined> {
  const counts = useHomeCounts();
  const { unsentCount } = useSyncSummary();
  return {
    '/tasks': buildBadge(counts.openTaskCount, 'open', 'neutral'),
    '/discrepancies': buildBadge(counts.newDiscrepancyCount, 'new', 'danger'),
    '/pm-schedules': buildBadge(counts.overduePmCount, 'overdue', 'danger'),
    '/alerts': buildBadge(counts.unreadAlertCount, 'unread', 'primary'),
    '/sync': buildBadge(unsentCount, 'unsent', 'warning'),
  };
}
