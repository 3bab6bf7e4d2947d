import type { Alert } from '@airfield/domain/alerts/schemas';
import type { Summary } from '@airfield/domain/home/schemas';
import type { Page } from '@airfield/domain/records/pagination';
import type { InfiniteData } from '@tanstack/react-query';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { getViewKey } from '../../sync/useAirportView.ts';
import { useEnqueueMutation } from '../../sync/useEnqueueMutation.ts';
import { SUMMARY_VIEW } from '../home/queries.ts';

interface AlertMutations {
  markAlertRead: (alertId: string) => void;
  /** Alerts newer than `newestAlert` stay unread. */
  markAllAlertsRead: (newestAlert: Alert) => void;
}

/** Read marks hold no user input, so they go straight into the cache instead of being applied on top of it. */
export function useAlertMutations(): AlertMutations {
  const { queryClient } = useAccount();
  const airport = useAirport();
  const enqueueMutation = useEnqueueMutation();

  function enqueueRead(recordId: string, path: string, body = {}): boolean {
    return enqueueMutation({
      entity: 'alert',
      recordId,
      method: 'POST',
      path,
      body,
      changes: [],
      label: 'Mark read',
      recordTitle: 'Inbox',
      isDisposable: true,
    });
  }

  function updateCache(
    isRead: (alert: Alert) => boolean,
    getUnreadCount: (previousCount: number) => number,
  ): void {
    queryClient.setQueriesData<InfiniteData<Page<Alert>>>(
      { queryKey: [airport.id, 'alert', 'history'] },
      (history) =>
        history && {
          ...history,
          pages: history.pages.map((page) => ({
            ...page,
            items: page.items.map((alert) => (isRead(alert) ? { ...alert, read: true } : alert)),
          })),
        },
    );
    queryClient.setQueryData<Summary>(
      getViewKey(airport.id, SUMMARY_VIEW),
      (summary) => summary && { ...summary, unreadAlertCount: getUnreadCount(summary.unreadAlertCount) },
    );
  }

  return {
    markAlertRead(alertId) {
      if (!enqueueRead(alertId, `/alerts/${alertId}/read`)) return;
      updateCache(
        (alert) => alert.id === alertId,
        (previousCount) => Math.max(0, previousCount - 1),
      );
    },
    markAllAlertsRead({ id, createdAt }) {
      if (!enqueueRead(id, '/alerts/read-all', { createdThrough: createdAt })) return;
      updateCache(
        () => true,
        () => 0,
      );
    },
  };
}
