import { formatCount } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { router, useRoute } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useIsReadOnly, useOfflineSince } from '../../sync/accountContext.ts';
import { useAirportClock } from '../../sync/airportContext.ts';
import { Banner, type BannerProps } from '../../ui/Banner.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { useSyncSummary } from './queries.ts';
import { useIsDelayed } from './useIsDelayed.ts';

function describeUnsentChanges(unsentCount: number): string {
  if (unsentCount === 0) return 'Showing what is saved on this phone.';
  if (unsentCount === 1) return 'One change is saved on this phone and will sync by itself.';
  return `${unsentCount} changes are saved on this phone and will sync later.`;
}

/** Returns the most serious thing that the user should know about syncing. */
function useBannerContent(): BannerProps | null {
  const { unsentCount, failedCount, urgentMutation } = useSyncSummary();
  const isUrgentDelayed = useIsDelayed(urgentMutation);
  const isReadOnly = useIsReadOnly();
  const offlineSince = useOfflineSince();
  const clock = useAirportClock();

  if (urgentMutation && isUrgentDelayed)
    return {
      icon: TriangleAlert,
      tone: 'danger',
      title: 'Not sent. Nobody has been alerted yet.',
      message: urgentMutation.recordTitle,
    };
  if (isReadOnly)
    return {
      icon: Lock,
      tone: 'warning',
      title: 'Read-only',
      message: 'Your session expired while offline. Connect and sign in again to make changes.',
    };
  if (failedCount > 0)
    return {
      icon: TriangleAlert,
      tone: 'danger',
      message: `${formatCount(failedCount, 'change needs', 'changes need')} your decision.`,
    };
  if (offlineSince)
    return {
      icon: CloudOff,
      message: `Offline since ${formatDayAndTime(offlineSince, clock)}. ${describeUnsentChanges(unsentCount)}`,
    };
  return null;
}

export function SyncBanner(): ReactElement | null {
  const content = useBannerContent();
  const isOnSyncScreen = useRoute().name === 'sync';
  return (
    content && (
      <Toolbar>
        <Banner {...content} onPress={isOnSyncScreen ? undefined : () => router.push('/sync')} />
      </Toolbar>
    )
  );
}
