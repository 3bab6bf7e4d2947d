import { readFile } from 'node:fs/promises';
import type { Media } from '@airfield/domain/media/schemas';
import { chunk } from 'es-toolkit/array';
import type { Content } from 'pdfmake';
import type { MediaStore } from '../features/media/mediaStore.ts';
import { buildSection } from './blocks.ts';
import { CONTENT_WIDTH } from './theme.ts';

const COLUMN_COUNT = 3;
const GAP = 9;
const PHOTO_WIDTH = (CONTENT_WIDTH - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
const MAX_PHOTO_HEIGHT = 140;

/** Lays out the thumbnails of the photos among `media`. It is empty without photos. */
export async function buildPhotoSection(
  mediaStore: MediaStore,
  heading: string,
  media: Media[],
): Promise<Content> {
  const cells = [];
  for (const { key, fileName } of media.filter(({ kind }) => kind === 'photo')) {
    const jpeg = await readFile(mediaStore.getPaths(key).thumbnailPath, 'base64');
    const image: Content = { image: `data:image/jpeg;base64,${jpeg}`, fit: [PHOTO_WIDTH, MAX_PHOTO_HEIGHT] };
    cells.push({ width: PHOTO_WIDTH, stack: [image, { text: fileName, style: 'caption', marginTop: 3 }] });
  }

  return chunk(cells, COLUMN_COUNT).map((columns, rowIndex) => {
    const row = { columns, columnGap: GAP, marginBottom: GAP };
    return { stack: [rowIndex === 0 ? buildSection(heading, row) : row], unbreakable: true };
  });
}
