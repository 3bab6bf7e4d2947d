/** Matches a reference such as "B7". */
export const CELL_REFERENCE = '[A-Z]{1,3}\\d{1,10}';

/** Both indexes count from 0. */
export function parseCellReference(reference: string): { rowIndex: number; columnIndex: number } {
  const letterCount = reference.search(/\d/);
  const columnNumber = [...reference.slice(0, letterCount)].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );
  return { rowIndex: Number(reference.slice(letterCount)) - 1, columnIndex: columnNumber - 1 };
}
