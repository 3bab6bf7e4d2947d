import { getErrorMessage, hasStatus, NetworkError } from '../api/errors.ts';
import type { LoadState } from '../ui/loadState.ts';

interface QueryResult {
  error: Error | null;
  failureReason: Error | null;
  refetch: () => Promise<unknown>;
}

/** Converts a TanStack Query result to what screens render. Cached `data` is shown whatever its refetch does. */
export function toLoadState<Data>(query: QueryResult, data: Data | undefined): LoadState<Data> {
  const { refetch } = query;
  if (hasStatus(query.error, 403)) return { status: 'no_access', refetch };
  if (hasStatus(query.error, 404)) return { status: 'not_found', refetch };
  if (data !== undefined) return { status: 'ready', data, refetch };
  if (query.failureReason instanceof NetworkError) return { status: 'offline', refetch };
  if (query.error) return { status: 'error', errorMessage: getErrorMessage(query.error), refetch };
  return { status: 'loading', refetch };
}
