import type { Credentials, SessionTokens } from '@airfield/domain/accounts/schemas';
import type { Problem } from '@airfield/domain/errors/problem';
import type { Page } from '@airfield/domain/records/pagination';

type Headers = Record<string, string>;

/**
 * Calls the public API as one user. A path without a leading slash is relative to the airport. A refused
 * request rejects with an Error that has the problem's fields, such as `status` and `code`.
 */
export interface ApiClient {
  serverUrl: string;
  airportId: string;
  userId: string;
  tokens: SessionTokens;
  fetch: (path: string, init?: RequestInit & { headers?: Headers }) => Promise<Response>;
  get: <Result>(path: string) => Promise<Result>;
  /** Returns the items of the first page. */
  list: <Item>(path: string) => Promise<Item[]>;
  post: <Result>(path: string, body?: object, headers?: Headers) => Promise<Result>;
  patch: <Result>(path: string, body: object, headers?: Headers) => Promise<Result>;
  delete: (path: string, headers?: Headers) => Promise<void>;
}

export async function readResponse<Result>(response: Response): Promise<Result> {
  const body: unknown = response.status === 204 ? undefined : JSON.parse(await response.text());
  if (response.ok) return body as Result;

  const problem = body as Problem;
  throw Object.assign(
    new Error(`${response.url} answered ${problem.status} ${problem.code}: ${problem.detail}`),
    problem,
  );
}

/** Posts to a route that needs no token. */
export async function postJson<Result>(url: string, body: object): Promise<Result> {
  return readResponse(
    await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }),
  );
}

export function requestSession(serverUrl: string, credentials: Credentials): Promise<SessionTokens> {
  return postJson(`${serverUrl}/auth/login`, credentials);
}

export function createApiClient(serverUrl: string, airportId: string, tokens: SessionTokens): ApiClient {
  const fetchPath: ApiClient['fetch'] = (path, init = {}) => {
    const url = path.startsWith('/') ? `${serverUrl}${path}` : `${serverUrl}/airports/${airportId}/${path}`;
    return fetch(url, {
      ...init,
      headers: { authorization: `Bearer ${tokens.accessToken}`, ...init.headers },
    });
  };

  async function sendJson<Result>(
    method: string,
    path: string,
    body: object,
    headers?: Headers,
  ): Promise<Result> {
    return readResponse(
      await fetchPath(path, {
        method,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      }),
    );
  }

  return {
    serverUrl,
    airportId,
    userId: tokens.user.id,
    tokens,
    fetch: fetchPath,
    get: async (path) => readResponse(await fetchPath(path)),
    list: async <Item>(path: string) => (await readResponse<Page<Item>>(await fetchPath(path))).items,
    post: (path, body = {}, headers) => sendJson('POST', path, body, headers),
    patch: (path, body, headers) => sendJson('PATCH', path, body, headers),
    delete: async (path, headers) => readResponse(await fetchPath(path, { method: 'DELETE', headers })),
  };
}
