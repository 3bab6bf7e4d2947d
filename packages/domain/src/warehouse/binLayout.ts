import { sortBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { BIN_COLUMN_COUNT, MAX_BIN_ROW_COUNT, type Bin } from './binSchemas.ts';

export type BinCell = Pick<Bin, 'x' | 'y'>;

/** Bins by cell index. Cells are numbered row by row. */
export type BinLayout = Map<number, Bin>;

/** Returns the index of the cell nearest to a position, which may be fractional or outside the map. */
export function getCellIndex({ x, y }: BinCell): number {
  const column = clamp(Math.round(x), 0, BIN_COLUMN_COUNT - 1);
  const row = clamp(Math.round(y), 0, MAX_BIN_ROW_COUNT - 1);
  return row * BIN_COLUMN_COUNT + column;
}

export function getCell(cellIndex: number): BinCell {
  return { x: cellIndex % BIN_COLUMN_COUNT, y: Math.floor(cellIndex / BIN_COLUMN_COUNT) };
}

export function findFreeCellIndex(layout: BinLayout, startIndex = 0): number {
  let cellIndex = startIndex;
  while (layout.has(cellIndex)) cellIndex++;
  return cellIndex;
}

/** Gives each bin its own cell. Where offline edits put two bins in one cell, the newer takes the next free one. */
export function arrangeBins(bins: Bin[]): BinLayout {
  const layout: BinLayout = new Map();
  const displacedBins: Bin[] = [];
  for (const bin of sortBy(bins, ['createdAt', 'name'])) {
    if (layout.has(getCellIndex(bin))) displacedBins.push(bin);
    else layout.set(getCellIndex(bin), bin);
  }
  for (const bin of displacedBins) layout.set(findFreeCellIndex(layout, getCellIndex(bin)), bin);
  return layout;
}
