import type { CellReference } from '@airfield/domain/imports/schemas';

/** What a text means in each notation, such as month first and day first. Null where it is not valid. */
export type Readings<Notation extends string, Value> = Record<Notation, Value | null>;

/** Returns the distinct valid values: none for an invalid text, and two for an ambiguous one. */
export function listValues<Notation extends string, Value>(
  readings: Readings<Notation, Value>,
  notation?: Notation,
): Value[] {
  const values = notation ? [readings[notation]] : Object.values<Value | null>(readings);
  return [...new Set(values)].filter((value) => value !== null);
}

/**
 * Infers a file's notation from the cells that are valid in only one, such as 7/26/16. If there are none, or they
 * disagree, returns the first cell whose value depends on the notation.
 */
export function inferNotation<Notation extends string, Value>(
  cells: CellReference[],
  parseText: (text: string) => Readings<Notation, Value>,
): { notation?: Notation; ambiguousCell: CellReference | null } {
  const provenNotations = new Set<Notation>();
  let ambiguousCell: CellReference | null = null;
  for (const cell of cells) {
    const readings = parseText(cell.text);
    const [notation, otherNotation] = (Object.keys(readings) as Notation[]).filter(
      (candidate) => readings[candidate] !== null,
    );
    if (notation && !otherNotation) provenNotations.add(notation);
    if (!ambiguousCell && listValues(readings).length > 1) ambiguousCell = cell;
  }

  const [notation] = provenNotations;
  return provenNotations.size === 1 ? { notation, ambiguousCell: null } : { ambiguousCell };
}
