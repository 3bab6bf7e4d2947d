import type { MediaKind } from './schemas.ts';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_MEDIA_COUNT = 20;

/** SVG can hold scripts and the server cannot decode HEIC, so both are plain files. */
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export function getMediaKind(mime: string): MediaKind {
  if (PHOTO_MIME_TYPES.includes(mime)) return 'photo';
  // A subtype that ends in "+xml" would be rendered as a document.
  return /^video\/[\w.-]+$/.test(mime) ? 'video' : 'file';
}

/** Returns the error code that refuses a file of `sizeBytes`, or null. */
export function getFileSizeError(sizeBytes: number): 'file_empty' | 'file_too_large' | null {
  if (sizeBytes === 0) return 'file_empty';
  return sizeBytes > MAX_FILE_BYTES ? 'file_too_large' : null;
}

export function getMediaKey(airportId: string, mediaId: string): string {
  return `airport/${airportId}/${mediaId}`;
}

/** Returns a file's API path. Its thumbnail is at `<path>/thumbnail`. */
export function getMediaPath(airportId: string, mediaId: string): string {
  return `/media/${getMediaKey(airportId, mediaId)}`;
}
