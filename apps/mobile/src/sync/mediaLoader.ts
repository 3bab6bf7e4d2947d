import { getMediaPath } from '@airfield/domain/media/rules';
import type { MediaFile } from '@airfield/domain/media/schemas';
import type { ApiClient } from '../api/apiClient.ts';
import type { FileClient } from '../api/fileClient.ts';
import type { MediaServices, VideoPlayerProps } from '../platform/mediaServices.ts';
import { createRequestDeduplicator } from './createRequestDeduplicator.ts';
import { getStoredFileName, getStoredImageName } from './storedFiles.ts';

const MAX_CACHED_NAME_LENGTH = 100;

export type ImageSize = 'thumbnail' | 'full';

/** Finds a file in the file store, else in the file cache, else on the server. */
export interface MediaLoader {
  loadImageUri: (airportId: string, mediaId: string, size: ImageSize) => Promise<string>;
  loadFileUri: (airportId: string, file: MediaFile) => Promise<string>;
  /** An uploaded video is streamed, not cached. */
  loadVideoSource: (airportId: string, file: MediaFile) => Promise<VideoPlayerProps['source']>;
}

/** Returns a key that ends in `fileName`, since the share sheet shows a file under its name on disk. */
export function getFileCacheKey(directoryName: string, fileName: string): string {
  const safeName = fileName.slice(-MAX_CACHED_NAME_LENGTH).replace(/^\.+|[^\w.-]+/g, '_');
  return `${directoryName}/${safeName}`;
}

export function createMediaLoader(
  { fileStore, fileCache }: MediaServices,
  api: ApiClient,
  fileClient: FileClient,
): MediaLoader {
  const deduplicateDownload = createRequestDeduplicator<string>();

  async function loadCachedUri(path: string, cacheKey: string): Promise<string> {
    const cachedUri = await fileCache.findUri(cacheKey);
    return cachedUri ?? deduplicateDownload(cacheKey, () => fileClient.downloadFile({ path, cacheKey }));
  }

  return {
    async loadImageUri(airportId, mediaId, size) {
      const path = getMediaPath(airportId, mediaId);
      const storedUri = await fileStore.findUri(getStoredImageName(mediaId));
      return (
        storedUri ??
        loadCachedUri(size === 'full' ? path : `${path}/thumbnail`, `${airportId}/${mediaId}.${size}`)
      );
    },
    async loadFileUri(airportId, file) {
      const storedUri = await fileStore.findUri(getStoredFileName(file));
      return (
        storedUri ??
        loadCachedUri(
          getMediaPath(airportId, file.id),
          getFileCacheKey(`${airportId}/${file.id}`, file.fileName),
        )
      );
    },
    async loadVideoSource(airportId, file) {
      const storedUri = await fileStore.findUri(getStoredFileName(file));
      if (storedUri) return { uri: storedUri };
      return {
        uri: `${api.serverUrl}${getMediaPath(airportId, file.id)}`,
        headers: { authorization: `Bearer ${await api.getAccessToken()}` },
      };
    },
  };
}
