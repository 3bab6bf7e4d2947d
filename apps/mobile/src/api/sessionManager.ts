import { ACCESS_TOKEN_LIFETIME_MINUTES } from '@airfield/domain/accounts/rules';
import type { Credentials, SessionTokens } from '@airfield/domain/accounts/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../platform/coreServices.ts';
import { readStoredValue, writeStoredValue } from '../platform/storage.ts';
import { hasStatus, NetworkError } from './errors.ts';
import { sendRequest } from './sendRequest.ts';

const REFRESH_AGE_MS = (ACCESS_TOKEN_LIFETIME_MINUTES - 2) * 60_000;

export interface Session extends SessionTokens {
  serverUrl: string;
  /** By the phone's clock, which may differ from the server's. */
  receivedAtMs: number;
}

interface SessionState {
  session: Session | null;
  /** True when the server, not the user, ended the last session. */
  wasRevoked: boolean;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  getLastServerUrl: () => string;
  signIn: (serverUrl: string, credentials: Credentials) => Promise<void>;
  signOut: () => void;
  /** Refreshes a token that is about to expire or equals `refusedToken`. Rejects once another user is signed in. */
  getAccessToken: (accountKey: string, refusedToken?: string) => Promise<string>;
}

/** Identifies one user on one server. */
export function getAccountKey({ serverUrl, user }: Session): string {
  return `${serverUrl}|${user.id}`;
}

export function createSessionManager(services: CoreServices): SessionManager {
  const { secureStorage, durableStorage } = services;
  const readServerUrl = (): string | null => readStoredValue(durableStorage, 'serverUrl');
  const store = createStore<SessionState>(() => ({
    // The iOS keychain outlives an uninstall. A session without a stored serverUrl is an earlier installation's.
    session: readServerUrl() === null ? null : readStoredValue(secureStorage, 'session'),
    wasRevoked: false,
  }));
  let pendingRefresh: Promise<void> | null = null;

  function saveSession(session: Session | null, wasRevoked = false): void {
    writeStoredValue(secureStorage, 'session', session);
    store.setState({ session, wasRevoked });
  }

  async function requestSession(serverUrl: string, path: string, body: object): Promise<Session> {
    const tokens = await sendRequest<SessionTokens>(services, serverUrl, { method: 'POST', path, body });
    return { ...tokens, serverUrl, receivedAtMs: Date.now() };
  }

  async function refreshSession(session: Session): Promise<void> {
    const isCurrentSession = (): boolean => store.getState().session === session;
    try {
      const refreshedSession = await requestSession(session.serverUrl, '/auth/refresh', {
        refreshToken: session.refreshToken,
      });
      if (isCurrentSession()) saveSession(refreshedSession);
    } catch (error) {
      // Only the server's explicit refusal signs a user out.
      if (!hasStatus(error, 401)) throw error;
      if (isCurrentSession()) saveSession(null, true);
    }
  }

  function getSession(accountKey: string): Session {
    const { session } = store.getState();
    if (!session || getAccountKey(session) !== accountKey)
      throw new NetworkError(`account ${accountKey} is signed out`);
    return session;
  }

  return {
    store,
    getLastServerUrl: () => readServerUrl() ?? services.defaultServerUrl,
    async signIn(serverUrl, credentials) {
      const session = await requestSession(serverUrl, '/auth/login', credentials);
      writeStoredValue(durableStorage, 'serverUrl', serverUrl);
      saveSession(session);
    },
    signOut() {
      const { session } = store.getState();
      if (!session) return;
      saveSession(null);
      // Offline, the server keeps the session until it expires; its tokens are gone from the phone either way.
      sendRequest(services, session.serverUrl, {
        method: 'POST',
        path: '/auth/logout',
        body: { refreshToken: session.refreshToken },
      }).catch(() => undefined);
    },
    async getAccessToken(accountKey, refusedToken) {
      const session = getSession(accountKey);
      if (session.accessToken === refusedToken || Date.now() - session.receivedAtMs > REFRESH_AGE_MS) {
        pendingRefresh ??= refreshSession(session).finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      return getSession(accountKey).accessToken;
    },
  };
}
