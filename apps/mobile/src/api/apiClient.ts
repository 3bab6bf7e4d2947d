import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../platform/coreServices.ts';
import { ApiError, hasStatus, NetworkError } from './errors.ts';
import { sendRequest, type ApiRequest } from './sendRequest.ts';
import { getAccountKey, type Session, type SessionManager } from './sessionManager.ts';

/** Sends requests as one user, and tracks whether the server answers. */
export interface ApiClient {
  serverUrl: string;
  connectionStore: StoreApi<{ offlineSince: string | null }>;
  setReachable: (isReachable: boolean) => void;
  getAccessToken: (refusedToken?: string) => Promise<string>;
  /** Calls `send` with a token, and once more with a refreshed token after a 401. */
  sendWithToken: <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>;
  request: <Result>(request: ApiRequest) => Promise<Result>;
}

export function createApiClient(
  services: CoreServices,
  sessionManager: SessionManager,
  session: Session,
): ApiClient {
  const connectionStore: ApiClient['connectionStore'] = createStore(() => ({
    offlineSince: null as string | null,
  }));

  function setReachable(isReachable: boolean): void {
    const wasReachable = connectionStore.getState().offlineSince === null;
    if (isReachable !== wasReachable)
      connectionStore.setState({ offlineSince: isReachable ? null : new Date().toISOString() });
  }

  function getAccessToken(refusedToken?: string): Promise<string> {
    return sessionManager.getAccessToken(getAccountKey(session), refusedToken);
  }

  async function sendWithToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
    try {
      const accessToken = await getAccessToken();
      const result = await send(accessToken).catch(async (error: unknown) => {
        if (!hasStatus(error, 401)) throw error;
        return send(await getAccessToken(accessToken));
      });
      setReachable(true);
      return result;
    } catch (error) {
      if (error instanceof ApiError || error instanceof NetworkError) setReachable(error instanceof ApiError);
      throw error;
    }
  }

  return {
    serverUrl: session.serverUrl,
    connectionStore,
    setReachable,
    getAccessToken,
    sendWithToken,
    request: (request) =>
      sendWithToken((accessToken) =>
        sendRequest(services, session.serverUrl, {
          ...request,
          headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
        }),
      ),
  };
}
