import type { MediaFile } from '@airfield/domain/media/schemas';
import { uniqBy } from 'es-toolkit/array';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import type { ImageSize } from '../../sync/mediaLoader.ts';
import type { QueuedUpload } from '../../sync/queuedUpload.ts';
import { useMediaSource, type MediaSource } from './useMediaSource.ts';

export interface MediaRecord {
  id: string;
  media: MediaFile[];
}

/** Returns the records' files, followed by those that this phone has yet to upload to them. */
export function useRecordFiles(...records: MediaRecord[]): MediaFile[] {
  const uploads = useStore(
    useAccount().uploadQueue.store,
    useShallow((state) => state.uploads.filter((upload) => records.some(({ id }) => id === upload.recordId))),
  );
  return uniqBy([...records.flatMap((record) => record.media), ...uploads], ({ id }) => id);
}

export function useQueuedUpload(mediaId: string): QueuedUpload | undefined {
  return useStore(useAccount().uploadQueue.store, ({ uploads }) => uploads.find(({ id }) => id === mediaId));
}

/** Returns a ratio from 0 to 1 while the file is being sent, or else null. */
export function useUploadProgress(mediaId: string): number | null {
  return useStore(useAccount().uploadQueue.store, ({ progress }) =>
    progress?.id === mediaId ? progress.ratio : null,
  );
}

/** Returns a local URI of a photo or a video's frame, whether it is picked, queued or uploaded. */
export function useImageUri(mediaId: string, size: ImageSize): MediaSource<string> {
  const { mediaLoader } = useAccount();
  const { id: airportId } = useAirport();
  return useMediaSource(
    mediaId,
    useCallback(
      () => mediaLoader.loadImageUri(airportId, mediaId, size),
      [mediaLoader, airportId, mediaId, size],
    ),
  );
}
