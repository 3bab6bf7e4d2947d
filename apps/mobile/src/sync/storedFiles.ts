import { getMediaKind } from '@airfield/domain/media/rules';
import type { MediaFile } from '@airfield/domain/media/schemas';
import type { FileStore, PickedFile } from '../platform/mediaServices.ts';
import type { Services } from '../platform/services.ts';

// A picked file stays in the file store until it is uploaded. Each name starts with "<media id>.".

/** Names a photo, or a video's frame. */
export function getStoredImageName(mediaId: string): string {
  return `${mediaId}.jpg`;
}

export function getStoredFileName({ id, kind, fileName }: MediaFile): string {
  // iOS chooses the video decoder and the document viewer by the extension.
  const [extension = ''] = /\.\w{1,10}$/.exec(fileName) ?? [];
  return kind === 'photo' ? getStoredImageName(id) : `${id}.original${extension}`;
}

export async function storePickedFile(
  { fileStore, createId }: Services,
  pickedFile: PickedFile,
): Promise<MediaFile> {
  const { uri, thumbnailUri, fileName, mime, sizeBytes, durationMs = null } = pickedFile;
  const kind = getMediaKind(mime);
  const hasThumbnail = kind === 'photo' || thumbnailUri !== undefined;
  const file = { id: createId(), kind, fileName, mime, sizeBytes, durationMs, hasThumbnail };

  await fileStore.saveFile(getStoredFileName(file), uri);
  if (thumbnailUri) await fileStore.saveFile(getStoredImageName(file.id), thumbnailUri);
  return file;
}

export async function deleteStoredFile(fileStore: FileStore, file: MediaFile): Promise<void> {
  await fileStore.deleteFile(getStoredFileName(file));
  await fileStore.deleteFile(getStoredImageName(file.id));
}

/** Deletes the files that no user's queue or draft refers to, such as those of a discarded draft. */
export async function deleteUnreferencedFiles({ fileStore, durableStorage }: Services): Promise<void> {
  const names = await fileStore.listNames();
  if (names.length === 0) return;

  const storedText = durableStorage
    .getAllKeys()
    .map((key) => durableStorage.getItem(key))
    .join();
  for (const name of names) {
    const [mediaId = name] = name.split('.');
    if (!storedText.includes(mediaId)) await fileStore.deleteFile(name);
  }
}
