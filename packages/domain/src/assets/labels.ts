import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { escape } from 'es-toolkit/string';
import { create as createQrCode } from 'qrcode';

export interface Label {
  /** The text that the QR code holds. */
  code: string;
  title: string;
  caption: string;
}

/** Sizes are in inches. */
export interface LabelFormat {
  name: string;
  page: { width: number; height: number };
  label: { width: number; height: number };
  columnCount: number;
  rowCount: number;
  columnGap: number;
}

export const LABEL_FORMATS = {
  roll: {
    name: '3 × 1 in roll',
    page: { width: 3, height: 1 },
    label: { width: 3, height: 1 },
    columnCount: 1,
    rowCount: 1,
    columnGap: 0,
  },
  letter: {
    name: 'Letter sheet',
    page: { width: 8.5, height: 11 },
    label: { width: 2.625, height: 1 },
    columnCount: 3,
    rowCount: 10,
    columnGap: 0.125,
  },
  a4: {
    name: 'A4 sheet',
    page: { width: 8.26, height: 11.68 },
    label: { width: 2.5, height: 1.5 },
    columnCount: 3,
    rowCount: 7,
    columnGap: 0.1,
  },
} satisfies Record<string, LabelFormat>;

// Drawing units are the dots of a 3 × 1 in label at 203 dpi, so that a module covers whole dots.
const WIDTH = 609;
const HEIGHT = 203;
const QUIET_ZONE_MODULE_COUNT = 4;
const TEXT_WIDTH = WIDTH - HEIGHT - 16;
/** A generous average for a bold sans-serif face, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const LARGE_TITLE = { fontSize: 38, maxLineCount: 3 };
const SMALL_TITLE = { fontSize: 24, maxLineCount: 5 };
const CAPTION = { fontSize: 22, maxLineCount: 1 };

type TextStyle = typeof CAPTION;

function renderQrCode(code: string): string {
  const { modules } = createQrCode(code, { errorCorrectionLevel: 'M' });
  const moduleSize = Math.floor(HEIGHT / (modules.size + 2 * QUIET_ZONE_MODULE_COUNT));
  const offset = Math.floor((HEIGHT - moduleSize * modules.size) / 2);
  const squares = range(modules.size).flatMap((row) =>
    range(modules.size).map((column) => (modules.get(row, column) ? `M${column} ${row}h1v1h-1z` : '')),
  );
  return `<path transform="translate(${offset} ${offset}) scale(${moduleSize})" fill="#000" d="${squares.join('')}"/>`;
}

function wrapText(text: string, { fontSize }: TextStyle): string[] {
  const lineLength = Math.floor(TEXT_WIDTH / (fontSize * CHARACTER_WIDTH_RATIO));
  // Matches as many whole words as fit on a line, or else a line's worth of one long word.
  const linePattern = new RegExp(`\\S.{0,${lineLength - 1}}(?=\\s|$)|\\S{${lineLength}}`, 'gu');
  return text.match(linePattern) ?? [];
}

function renderText(text: string, style: TextStyle, top: number, fontWeight: string): string {
  const { fontSize, maxLineCount } = style;
  const lines = wrapText(text, style);
  return lines
    .slice(0, maxLineCount)
    .map((line, index) => {
      const ellipsis = index === maxLineCount - 1 && lines.length > maxLineCount ? '…' : '';
      const baseline = top + Math.round((index + 1) * fontSize * 1.1);
      return `<text x="${HEIGHT}" y="${baseline}" font-size="${fontSize}" font-weight="${fontWeight}">${escape(line)}${ellipsis}</text>`;
    })
    .join('');
}

export function renderLabelSvg({ code, title, caption }: Label): string {
  const titleStyle =
    wrapText(title, LARGE_TITLE).length <= LARGE_TITLE.maxLineCount ? LARGE_TITLE : SMALL_TITLE;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">`,
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="#fff"/>`,
    renderQrCode(code),
    '<g fill="#000" font-family="Helvetica, Arial, sans-serif">',
    renderText(title, titleStyle, 16, 'bold'),
    renderText(caption, CAPTION, 152, 'normal'),
    '</g></svg>',
  ].join('');
}

/** Returns an HTML document that lays `labels` out on pages of `format`. */
export function renderLabelDocument(
  labels: Label[],
  { page, label, columnCount, rowCount, columnGap }: LabelFormat,
): string {
  const pages = chunk(labels, columnCount * rowCount).map(
    (pageLabels) => `<section>${pageLabels.map(renderLabelSvg).join('')}</section>`,
  );
  return `<!doctype html>
<meta charset="utf-8">
<style>
  @page { size: ${page.width}in ${page.height}in; margin: 0 }
  body { margin: 0 }
  section {
    width: ${page.width}in; height: ${page.height}in; overflow: hidden;
    display: grid; place-content: center; column-gap: ${columnGap}in;
    grid-template: repeat(${rowCount}, ${label.height}in) / repeat(${columnCount}, ${label.width}in);
  }
  section + section { break-before: page }
  svg { width: 100%; height: 100% }
</style>
${pages.join('')}`;
}
