type RequestDeduplicator<Result> = (key: string, sendRequest: () => Promise<Result>) => Promise<Result>;

/** The function calls `sendRequest`, unless a request with the same `key` is in flight, whose result it then shares. */
export function createRequestDeduplicator<Result>(): RequestDeduplicator<Result> {
  const pendingRequests = new Map<string, Promise<Result>>();
  return (key, sendRequest) => {
    const request = pendingRequests.get(key) ?? sendRequest().finally(() => pendingRequests.delete(key));
    pendingRequests.set(key, request);
    return request;
  };
}
