import type { Annotation } from '@airfield/domain/forms/annotation';
import type { Media } from '@airfield/domain/media/schemas';
import type { Facts } from '@airfield/domain/text/facts';
import { partition } from 'es-toolkit/array';
import type { Content } from 'pdfmake';
import { buildFacts } from '../../../pdf/blocks.ts';
import { buildPhotoRows } from '../../../pdf/buildPhotoSection.ts';
import type { MediaStore } from '../../media/mediaStore.ts';
import type { FactContext } from '../facts/formatValues.ts';
import type { ExportRecords } from '../loadExportRecords.ts';

/** A longer value gets a line of its own instead of a cell of the grid. */
const MAX_CELL_LENGTH = 44;
/** pdfmake drops what overflows a page from an unbreakable block, so a longer title is set as running text. */
const MAX_HEADING_LENGTH = 300;

export interface PdfContext extends ExportRecords, FactContext {
  mediaStore: MediaStore;
}

/** Sets the `Title` fact as a heading that stays on one page with the grid of the others. */
export function buildRecord({ Title: title = '', ...facts }: Facts, style = 'recordTitle'): Content {
  const heading = title?.replace(/\s+/g, ' ') ?? '';
  const isHeadingWhole = heading.length <= MAX_HEADING_LENGTH;
  const [longFacts, shortFacts] = partition(Object.entries(facts), ([, value]) =>
    Boolean(value && (value.length > MAX_CELL_LENGTH || value.includes('\n'))),
  );
  return [
    {
      stack: [
        { text: isHeadingWhole ? heading : `${heading.slice(0, MAX_HEADING_LENGTH)}…`, style },
        buildFacts(Object.fromEntries(shortFacts), 4),
      ],
      unbreakable: true,
    },
    buildFacts({ 'Full text': isHeadingWhole ? null : title, ...Object.fromEntries(longFacts) }, 1),
  ];
}

export async function buildPhotos(
  { mediaStore }: PdfContext,
  media: Media[],
  annotations?: Annotation[],
): Promise<Content> {
  const rows = await buildPhotoRows(mediaStore, media, annotations);
  return rows.length > 0 ? { stack: rows, marginTop: 8 } : [];
}
