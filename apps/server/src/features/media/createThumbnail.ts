import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { MediaPaths } from './mediaStore.ts';

const THUMBNAIL_SIZE = 640;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

// sharp's cache keeps each file mapped, so a deleted upload would go on taking space on the volume.
sharp.cache(false);

interface ImageSize {
  width: number;
  height: number;
}

async function renderThumbnail(filePath: string): Promise<{ size: ImageSize; bytes: Buffer } | null> {
  const image = sharp(filePath, { autoOrient: true, failOn: 'error' });
  const { format, autoOrient: size } = await image.metadata();
  if (!PHOTO_FORMATS.includes(format)) return null;

  const bytes = await image
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { size, bytes };
}

/** Writes an upright thumbnail and returns the photo's size, or returns null if the file is not a photo. */
export async function createThumbnail({ filePath, thumbnailPath }: MediaPaths): Promise<ImageSize | null> {
  // sharp rejects whatever it cannot decode.
  const thumbnail = await renderThumbnail(filePath).catch(() => null);
  if (!thumbnail) return null;

  await writeFile(thumbnailPath, thumbnail.bytes, { flush: true });
  return thumbnail.size;
}
