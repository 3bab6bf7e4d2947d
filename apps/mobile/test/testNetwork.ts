import type { CoreServices } from '../src/platform/coreServices.ts';

declare const nodeGlobals: { fetch: typeof fetch; WebSocket: typeof WebSocket };

/** The link between one phone and the real test server. */
export interface TestNetwork {
  services: Pick<CoreServices, 'fetch' | 'createWebSocket' | 'subscribeToNetwork'>;
  /** `METHOD url` of each request that reached the server. */
  requests: string[];
  setOnline: (isOnline: boolean) => void;
  /** True when a WebSocket is ready, and nothing has been in flight since the previous call. */
  isIdle: () => boolean;
  /** The next matching request reaches the server, but its response never arrives. Resolves once it is handled. */
  withholdNextResponse: (pattern: RegExp) => Promise<void>;
}

export function createTestNetwork(): TestNetwork {
  const requests: string[] = [];
  const sockets = new Set<WebSocket>();
  const listeners = new Set<(isConnected: boolean) => void>();
  const readySockets = new Set<WebSocket>();
  let isOnline = true;
  let inFlightCount = 0;
  let hasRecentActivity = true;
  let withheldResponse: { pattern: RegExp; onHandled: () => void } | null = null;

  async function fetchThroughNetwork(url: string, init?: RequestInit): Promise<Response> {
    if (!isOnline) throw new TypeError('the test network is offline');
    const request = `${init?.method ?? 'GET'} ${url}`;
    requests.push(request);
    inFlightCount++;
    const response = await nodeGlobals.fetch(url, init).finally(() => {
      inFlightCount--;
      hasRecentActivity = true;
    });
    if (!withheldResponse?.pattern.test(request)) return response;

    withheldResponse.onHandled();
    withheldResponse = null;
    return new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));
  }

  return {
    requests,
    services: {
      fetch: fetchThroughNetwork,
      createWebSocket(url) {
        const socket = new nodeGlobals.WebSocket(url);
        sockets.add(socket);
        socket.addEventListener('message', () => {
          readySockets.add(socket);
          hasRecentActivity = true;
        });
        if (!isOnline) queueMicrotask(() => socket.close());
        return socket;
      },
      subscribeToNetwork(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    isIdle() {
      const wasActive = hasRecentActivity || inFlightCount > 0;
      hasRecentActivity = false;
      return !wasActive && [...readySockets].some((socket) => socket.readyState === socket.OPEN);
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      if (!isOnline) for (const socket of sockets) socket.close();
      for (const listener of listeners) listener(isOnline);
    },
    withholdNextResponse: (pattern) =>
      new Promise((onHandled) => (withheldResponse = { pattern, onHandled })),
  };
}
