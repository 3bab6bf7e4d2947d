import type { Services } from '../platform/services.ts';
import type { ApiClient } from './apiClient.ts';
import { ApiError, NetworkError } from './errors.ts';
import { formatQueryString, parseResponse, type QueryParameters } from './sendRequest.ts';

const STALL_TIMEOUT_MS = 60_000;

export interface FileUpload {
  path: string;
  query?: QueryParameters;
  file: { uri: string; mime: string };
  signal?: AbortSignal;
  onProgress?: (ratio: number) => void;
}

interface FileDownload {
  path: string;
  query?: QueryParameters;
  cacheKey: string;
}

/** Transfers files as one user. Both functions throw ApiError or NetworkError. */
export interface FileClient {
  /** Sends a file as the raw body. It times out only when it makes no progress. */
  uploadFile: <Result>(upload: FileUpload) => Promise<Result>;
  /** Saves a response in the file cache, and returns its URI. */
  downloadFile: (download: FileDownload) => Promise<string>;
  abortTransfers: () => void;
}

interface TransferContext {
  authorization: string;
  signal: AbortSignal;
  /** Aborts the transfer unless it is called again within the stall timeout. */
  restartTimeout: () => void;
  cancelTimeout: () => void;
}

export function createFileClient({ fetch, transferFile, fileCache }: Services, api: ApiClient): FileClient {
  const abortControllers = new Set<AbortController>();

  async function runTransfer<Result>(
    { path, signal }: Pick<FileUpload, 'path' | 'signal'>,
    transfer: (context: TransferContext) => Promise<Result>,
  ): Promise<Result> {
    const abortController = new AbortController();
    const abortTransfer = (): void => abortController.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cancelTimeout = (): void => clearTimeout(timer);
    const restartTimeout = (): void => {
      cancelTimeout();
      timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    };

    abortControllers.add(abortController);
    signal?.addEventListener('abort', abortTransfer);
    if (signal?.aborted) abortTransfer();
    try {
      return await api.sendWithToken((accessToken) => {
        restartTimeout();
        return transfer({
          authorization: `Bearer ${accessToken}`,
          signal: abortController.signal,
          restartTimeout,
          cancelTimeout,
        });
      });
    } catch (error) {
      // Converted outside sendWithToken, because one broken transfer does not show that the phone is offline.
      throw error instanceof ApiError
        ? error
        : new NetworkError(`the transfer of ${path} failed`, { cause: error });
    } finally {
      cancelTimeout();
      abortControllers.delete(abortController);
    }
  }

  function getUrl({ path, query }: FileUpload | FileDownload): string {
    return `${api.serverUrl}${path}${formatQueryString(query)}`;
  }

  return {
    uploadFile: (upload) =>
      runTransfer(upload, async ({ authorization, signal, restartTimeout }) => {
        const { status, body } = await transferFile({
          uri: upload.file.uri,
          url: getUrl(upload),
          headers: { authorization, 'content-type': upload.file.mime },
          signal,
          onProgress(ratio) {
            restartTimeout();
            upload.onProgress?.(ratio);
          },
        });
        return parseResponse(status, body);
      }),
    downloadFile: (download) =>
      runTransfer(download, async ({ authorization, signal, cancelTimeout }) => {
        const response = await fetch(getUrl(download), { headers: { authorization }, signal });
        if (!response.ok) return parseResponse<never>(response.status, await response.text());
        // A large body may take any time.
        cancelTimeout();
        return fileCache.saveResponse(download.cacheKey, response);
      }),
    abortTransfers() {
      for (const abortController of abortControllers) abortController.abort();
    },
  };
}
