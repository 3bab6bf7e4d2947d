import { problemSchema } from '@airfield/domain/errors/problem';
import type { Services } from '../platform/services.ts';
import { ApiError, NetworkError } from './errors.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

export type QueryParameters = Record<
  string,
  string | number | boolean | readonly string[] | null | undefined
>;

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  /** Null, undefined and empty values are left out; an array is joined with commas. */
  query?: QueryParameters;
  body?: object;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

export function formatQueryString(query: QueryParameters = {}): string {
  const entries = Object.entries(query)
    .map(([name, value]) => [name, String(value ?? '')])
    .filter(([, value]) => value !== '');
  return entries.length > 0 ? `?${new URLSearchParams(entries).toString()}` : '';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new NetworkError('the response body is not JSON', { cause: error });
  }
}

/** Returns the body of a successful response, or throws ApiError or NetworkError. */
export function parseResponse<Result>(status: number, text: string): Result {
  if (status === 204 || status === 304) return undefined as Result;
  // A proxy refuses an oversized body without a problem document, and a retry cannot succeed.
  if (status === 413 && !text.startsWith('{'))
    throw new ApiError({ title: 'Payload Too Large', status, code: 'payload_too_large', detail: text });

  const body = parseJson(text);
  if (status < 300) return body as Result;
  const problem = problemSchema.safeParse(body);
  throw problem.success
    ? new ApiError(problem.data)
    : new NetworkError(`status ${status} came without a problem document`);
}

export async function sendRequest<Result>(
  { fetch }: Pick<Services, 'fetch'>,
  serverUrl: string,
  request: ApiRequest,
): Promise<Result> {
  const { method = 'GET', path, query, body, headers, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const response = await fetch(`${serverUrl}${path}${formatQueryString(query)}`, {
      method,
      headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
      body: body && JSON.stringify(body),
      signal: abortController.signal,
    });
    return parseResponse(response.status, await response.text());
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new NetworkError(`${method} ${path} got no answer`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
