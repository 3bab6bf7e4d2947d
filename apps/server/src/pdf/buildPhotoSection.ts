import { readFile } from 'node:fs/promises';
import { getMarkPath, MARK_COLORS, type Annotation, type Mark } from '@airfield/domain/forms/annotation';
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

/** Covers the photo that precedes it. */
function buildMarkOverlay(photo: Media, marks: Mark[]): Content {
  if (marks.length === 0) return [];
  const aspectRatio = Number(photo.width) / Number(photo.height);
  const width = Math.min(PHOTO_WIDTH, MAX_PHOTO_HEIGHT * aspectRatio);
  const height = width / aspectRatio;
  const paths = marks.map(
    (mark) =>
      `<path d="${getMarkPath(mark, width, height)}" fill="none" stroke="${MARK_COLORS[mark.color]}" stroke-width="2" stroke-linecap="round"/>`,
  );
  return {
    svg: `<svg viewBox="0 0 ${width} ${height}">${paths.join('')}</svg>`,
    width,
    relativePosition: { x: 0, y: -height },
  };
}

/** Lays out the thumbnails of the photos among `media`, with the marks of their `annotations`. */
export async function buildPhotoRows(
  mediaStore: MediaStore,
  media: Media[],
  annotations: Annotation[] = [],
): Promise<Content[]> {
  const cells = [];
  for (const photo of media.filter(({ kind }) => kind === 'photo')) {
    const jpeg = await readFile(mediaStore.getPaths(photo.key).thumbnailPath, 'base64');
    const image: Content = { image: `data:image/jpeg;base64,${jpeg}`, fit: [PHOTO_WIDTH, MAX_PHOTO_HEIGHT] };
    const marks = annotations.flatMap((annotation) =>
      annotation.mediaId === photo.id ? annotation.marks : [],
    );
    const caption = { text: photo.fileName, style: 'caption', marginTop: 3 };
    cells.push({ width: PHOTO_WIDTH, stack: [image, buildMarkOverlay(photo, marks), caption] });
  }
  return chunk(cells, COLUMN_COUNT).map((columns) => ({
    columns,
    columnGap: GAP,
    marginBottom: GAP,
    unbreakable: true,
  }));
}

/** It is empty without photos. */
export async function buildPhotoSection(
  mediaStore: MediaStore,
  heading: string,
  media: Media[],
): Promise<Content> {
  const [firstRow, ...otherRows] = await buildPhotoRows(mediaStore, media);
  return firstRow ? [{ stack: [buildSection(heading, firstRow)], unbreakable: true }, ...otherRows] : [];
}
