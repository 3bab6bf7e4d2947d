import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS, type ServerEvent } from '@airfield/domain/realtime/events';
import type { ApiClient } from '../api/apiClient.ts';
import { getBackoffDelayMs } from '../api/backoff.ts';
import type { CoreServices } from '../platform/coreServices.ts';

const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 1.5;

interface EventSocketOptions {
  api: ApiClient;
  createWebSocket: CoreServices['createWebSocket'];
  airportId: string;
  onEvent: (event: ServerEvent) => void;
  onDisconnect: () => void;
}

/** Keeps a WebSocket open and authenticated, reconnecting with backoff. Returns the function that closes it. */
export function openEventSocket({
  api,
  createWebSocket,
  airportId,
  onEvent,
  onDisconnect,
}: EventSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let sentToken: string | undefined;
  let refusedToken: string | undefined;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    onDisconnect();
    timer = setTimeout(connectSocket, getBackoffDelayMs(failureCount++));
  }

  function resetSilenceTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  /** Runs on each heartbeat too, which refreshes the session and extends the socket before the token expires. */
  async function sendCurrentToken(): Promise<void> {
    // Without a token, the server closes the socket and the reconnect tries again.
    const accessToken = await api.getAccessToken(refusedToken).catch(() => undefined);
    if (!accessToken || accessToken === sentToken || socket.readyState !== socket.OPEN) return;
    sentToken = accessToken;
    socket.send(JSON.stringify({ accessToken }));
  }

  function handleEvent(event: ServerEvent): void {
    resetSilenceTimer();
    api.setReachable(true);
    if (event.type === 'ready') failureCount = 0;
    if (event.type === 'heartbeat') void sendCurrentToken();
    onEvent(event);
  }

  function connectSocket(): void {
    sentToken = undefined;
    socket = createWebSocket(`${api.serverUrl.replace(/^http/, 'ws')}/airports/${airportId}/events`);
    socket.onopen = () => void sendCurrentToken();
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data as string) as ServerEvent);
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODES.unauthenticated) refusedToken = sentToken;
      scheduleReconnect();
    };
    resetSilenceTimer();
  }

  connectSocket();
  return closeSocket;
}
