import { getMediaPath } from '@airfield/domain/media/rules';
import type { Media, MediaFile } from '@airfield/domain/media/schemas';
import { useServices } from '../../platform/services.ts';
import { useAccount, useIsReadOnly } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import type { MediaTarget } from '../../sync/queuedUpload.ts';
import { sendMediaFile } from '../../sync/sendMediaFile.ts';
import { tryToStore } from '../../sync/tryToStore.ts';
import { showReadOnlyToast, useEnqueueMutation } from '../../sync/useEnqueueMutation.ts';

/**
 * Queues picked files under their own ids. Call it after enqueuing the record's creation. The function returns
 * false if the app is read-only or cannot store the queue.
 */
export function useEnqueueUploads(): (target: MediaTarget, files: MediaFile[]) => boolean {
  const { uploadQueue } = useAccount();
  const airport = useAirport();
  const isReadOnly = useIsReadOnly();
  return (target, files) => {
    if (isReadOnly) showReadOnlyToast();
    return !isReadOnly && tryToStore(() => uploadQueue.enqueueUploads(airport.id, target, files));
  };
}

/** Removes a queued or uploaded file from its record. */
export function useRemoveMedia(): (target: MediaTarget, file: MediaFile) => boolean {
  const { uploadQueue } = useAccount();
  const airport = useAirport();
  const enqueueMutation = useEnqueueMutation();

  return (target, file) => {
    const { entity, recordId } = target;
    if (uploadQueue.store.getState().uploads.some(({ id }) => id === file.id)) {
      uploadQueue.discardUpload(file);
      return true;
    }
    return enqueueMutation({
      ...target,
      label: `Remove ${file.fileName}`,
      confirmation: 'File removed',
      method: 'DELETE',
      path: getMediaPath(airport.id, file.id),
      isAbsolutePath: true,
      changes: [{ type: 'remove', entity, recordId, fields: { media: [{ id: file.id }] } }],
    });
  };
}

/** Uploads a picked file at once, without a record. It is private to the user, and expires after a day. */
export function useUploadPrivateFile(): (file: MediaFile) => Promise<Media> {
  const { fileStore, createId } = useServices();
  const { fileClient } = useAccount();
  const airport = useAirport();
  // The upload has an id of its own, so the same file can still be attached to a record.
  return (file) =>
    sendMediaFile({ fileClient, fileStore }, { ...file, airportId: airport.id }, { mediaId: createId() });
}
