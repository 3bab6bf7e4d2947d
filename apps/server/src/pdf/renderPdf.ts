import { fileURLToPath } from 'node:url';
import type { Airport } from '@airfield/domain/airports/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDateTime } from '@airfield/domain/time/format';
import pdfmake, { type Content } from 'pdfmake';
import { PAGE_MARGIN, PDF_COLORS, PDF_STYLES } from './theme.ts';

/** A heading that starts below this share of the page's height moves to the next page with its content. */
const MAX_HEADING_POSITION = 0.9;

interface PdfDocument {
  /** Shown in the header of each page, and stored as the file's title. */
  title: string;
  airport: Pick<Airport, 'name' | 'icao' | 'timezone'>;
  createdAt: string;
  orientation?: 'portrait' | 'landscape';
  content: Content[];
}

function resolveFontPath(face: string): string {
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`));
}

const FONT_PATHS = {
  normal: resolveFontPath('400Regular'),
  bold: resolveFontPath('600SemiBold'),
  italics: resolveFontPath('400Regular_Italic'),
  bolditalics: resolveFontPath('600SemiBold_Italic'),
};

pdfmake.setFonts({ Inter: FONT_PATHS });
// Images are embedded as data URLs, so a document reads nothing but the fonts.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((filePath) => Object.values(FONT_PATHS).includes(filePath));

function buildMarginLine(leftText: string, rightText: string, topMargin: number): Content {
  return {
    columns: [{ text: leftText }, { text: rightText, alignment: 'right' }],
    style: 'caption',
    margin: [PAGE_MARGIN, topMargin, PAGE_MARGIN, 0],
  };
}

/** Renders `content` on Letter pages that name the airport and the document, and are numbered. */
export function renderPdf({ title, airport, createdAt, orientation, content }: PdfDocument): Promise<Buffer> {
  const creationText = `Created ${formatDateTime(createdAt, airport.timezone)}. Times are local to the airport.`;
  return pdfmake
    .createPdf({
      info: { title, author: airport.name },
      pageSize: 'LETTER',
      pageOrientation: orientation,
      pageMargins: [PAGE_MARGIN, 60, PAGE_MARGIN, 56],
      defaultStyle: { font: 'Inter', fontSize: 9.5, lineHeight: 1.15, color: PDF_COLORS.text },
      styles: PDF_STYLES,
      header: () => buildMarginLine(joinDetails(airport.name, airport.icao), title, 28),
      footer: (pageNumber, pageCount) =>
        buildMarginLine(creationText, `Page ${pageNumber} of ${pageCount}`, 18),
      pageBreakBefore: (node) =>
        node.headlineLevel === 1 && node.startPosition.verticalRatio > MAX_HEADING_POSITION,
      content,
    })
    .getBuffer();
}
