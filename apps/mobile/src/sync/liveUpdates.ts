import type { AlertEvent } from '@airfield/domain/realtime/events';
import { isRetryableError } from '../api/errors.ts';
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

  async function handleDisconnect(): Promise<void> {
    // This request tells whether the server is unreachable, or the session or the membership has changed.
    await queryClient.invalidateQueries({ queryKey: AIRPORTS_KEY });
    // A network that passes requests but blocks WebSockets gets no events.
    if (api.connectionStore.getState().offlineSince === null)
      await queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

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
          predicate: ({ state }) => state.error !== null && isRetryableError(state.error),
        });
      if (event.type === 'change') changeBatcher.addEvent(event);
      if (event.type === 'alert') onAlert(event);
    },
    onDisconnect: () => void handleDisconnect(),
  });

  return () => {
    closeSocket();
    changeBatcher.stop();
  };
}
