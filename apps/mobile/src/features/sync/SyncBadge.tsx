import CircleX from 'lucide-react-native/icons/circle-x';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import type { QueuedMutation } from '../../sync/queuedMutation.ts';
import { Badge, type BadgeProps } from '../../ui/Badge.tsx';
import { RowChevron } from '../../ui/RowChevron.tsx';
import { useQueuedMutation } from './queries.ts';
import { useIsDelayed } from './useIsDelayed.ts';

export const SYNC_BADGES: Record<QueuedMutation['status'], Required<BadgeProps>> = {
  pending: { label: 'Pending', tone: 'warning', icon: RefreshCw },
  conflict: { label: 'Conflict', tone: 'danger', icon: GitCompareArrows },
  rejected: { label: 'Rejected', tone: 'danger', icon: CircleX },
};

/** Shows a record's sync status, or `fallback` when it has no unsent change. */
export function SyncBadge({
  recordId,
  fallback = null,
}: {
  recordId: string;
  fallback?: ReactNode;
}): ReactNode {
  const mutation = useQueuedMutation(recordId);
  const isDelayed = useIsDelayed(mutation);
  return mutation && isDelayed ? <Badge {...SYNC_BADGES[mutation.status]} /> : fallback;
}

/** The trailing element of a ListRow that opens its record. */
export function SyncBadgeOrChevron({ recordId }: { recordId: string }): ReactNode {
  return <SyncBadge recordId={recordId} fallback={<RowChevron />} />;
}
