import type { AlertEvent } from '@airfield/domain/realtime/events';
import { NetworkError } from '../api/errors.ts';
import type { CoreServices } from '../platform/coreServices.ts';
import type { Account } from './account.ts';
import { createChangeBatcher } from './changeBatcher.ts';
import { openEventSocket } from './eventSocket.ts';
import { refreshQueries } from './recordCache.ts';

export const AIRPORTS_KEY = ['airports'];

/** Keeps the cache of one airport live. Returns the function that stops it. */
export function startLiveUpdates(
  { createWebSocket }: CoreServices,
  account: Account,
  airportId: string,
  onAlert: (alert: AlertEvent) => void,
): () => void {
  const { api, queryClient } = account;
  const changeBatcher = createChangeBatcher(account, airportId);

  const closeSocket = openEventSocket({
    api,
    createWebSocket,
    airportId,
    onEvent(event) {
      // Missed events are not replayed, so each connection starts with a refetch.
      if (event.type === 'ready') void refreshQueries(queryClient);
      if (event.type === 'heartbeat')
        void queryClient.refetchQueries({
          type: 'active',
          predicate: (query) => query.state.error instanceof NetworkError,
        });
      if (event.type === 'change') changeBatcher.addEvent(event);
      if (event.type === 'alert') onAlert(event);
    },
    // This request tells whether the server is unreachable, or the session or the membership has changed.
    onDisconnect: () => void queryClient.invalidateQueries({ queryKey: AIRPORTS_KEY }),
  });

  return () => {
    closeSocket();
    changeBatcher.stop();
  };
}
