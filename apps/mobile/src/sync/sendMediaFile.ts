import { getMediaPath } from '@airfield/domain/media/rules';
import type { Media, MediaFile } from '@airfield/domain/media/schemas';
import type { FileClient, FileUpload } from '../api/fileClient.ts';
import type { FileStore } from '../platform/mediaServices.ts';
import type { MediaTarget } from './queuedUpload.ts';
import { getStoredFileName, getStoredImageName } from './storedFiles.ts';

/** Uploads a stored file, then a video's frame. Without a target, the file is private to the user. */
export async function sendMediaFile(
  { fileClient, fileStore }: { fileClient: FileClient; fileStore: FileStore },
  upload: MediaFile & Partial<MediaTarget> & { airportId: string },
  {
    mediaId = upload.id,
    signal,
    onProgress,
  }: Pick<FileUpload, 'signal' | 'onProgress'> & { mediaId?: string },
): Promise<Media> {
  const { airportId, id, entity, recordId, fileName, mime, durationMs } = upload;
  const path = getMediaPath(airportId, mediaId);
  const uri = await fileStore.findUri(getStoredFileName(upload));
  if (!uri) throw new Error(`media ${id} is not in the file store`);

  const media = await fileClient.uploadFile<Media>({
    path,
    query: { entity, entityId: recordId, fileName, durationMs },
    file: { uri, mime },
    signal,
    onProgress,
  });
  const frameUri =
    media.kind === 'video' && !media.hasThumbnail && (await fileStore.findUri(getStoredImageName(id)));
  if (!frameUri) return media;
  return fileClient.uploadFile({
    path: `${path}/thumbnail`,
    file: { uri: frameUri, mime: 'image/jpeg' },
    signal,
  });
}
