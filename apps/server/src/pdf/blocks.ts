import type { Signature } from '@airfield/domain/workOrders/schemas';
import { getSignaturePath, SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@airfield/domain/workOrders/signature';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Content, TableCell } from 'pdfmake';
import { PDF_COLORS, RULED_TABLE_LAYOUT } from './theme.ts';

export interface PdfColumn {
  label: string;
  /** Fixed, because one long word would push an automatically sized column off the page. */
  width: `${number}%`;
  alignment?: 'right';
}

export function buildTitle(title: string, subtitle: string): Content {
  return [
    { text: title, style: 'title' },
    { text: subtitle, style: 'subtitle' },
  ];
}

export function buildSection(heading: string, ...content: Content[]): Content {
  return [{ text: heading, style: 'heading', headlineLevel: 1 }, ...content];
}

/** Lays labelled values out in `columnCount` columns. Those without a value are left out. */
export function buildFacts(facts: Record<string, string | null | undefined>, columnCount = 3): Content {
  const cells = Object.entries(facts).flatMap(([label, value]): TableCell[] =>
    value ? [{ stack: [{ text: label, style: 'caption' }, { text: value }] }] : [],
  );
  if (cells.length === 0) return [];

  const columnIndexes = range(columnCount);
  return {
    layout: RULED_TABLE_LAYOUT,
    table: {
      widths: columnIndexes.map(() => `${100 / columnCount}%`),
      body: chunk(cells, columnCount).map((row) => columnIndexes.map((index) => row[index] ?? '')),
    },
  };
}

/** A table whose header repeats on each page. Each of `rows` has one cell for each of `columns`. */
export function buildTable(columns: PdfColumn[], rows: Content[][]): Content {
  const headerRow = columns.map(({ label, alignment }) => ({ text: label, alignment, style: 'tableHeader' }));
  const bodyRows = rows.map((row) =>
    row.map((cell, index) => ({ stack: [cell], alignment: columns[index]?.alignment })),
  );
  return {
    layout: RULED_TABLE_LAYOUT,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      widths: columns.map(({ width }) => width),
      body: [headerRow, ...bodyRows],
    },
  };
}

export function buildSignature(signature: Signature, width = 84): Content {
  const path = `<path d="${getSignaturePath(signature)}" fill="none" stroke="${PDF_COLORS.text}" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>`;
  return { svg: `<svg viewBox="0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}">${path}</svg>`, width };
}
