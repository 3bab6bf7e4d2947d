import { DomainError } from '@airfield/domain/errors/DomainError';
import type { ImportOptions } from '@airfield/domain/imports/schemas';

export interface FieldDefinition {
  /** A field without a label is matched by name alone, and is not offered for correction. */
  label?: string;
  /** The usual headers, most specific first. */
  names: string[];
  isRequired?: boolean;
  /** All date columns of a file share one order, and all number columns one decimal separator. */
  type?: 'date' | 'number';
}

export type FieldDefinitions<Field extends string = string> = Record<Field, FieldDefinition>;

/** Column indexes by field. An unmatched field has no entry. */
export type ColumnIndexes = Map<string, number>;

/** Gives "Part No.", "PART_NO" and "Part #" one spelling, and drops a unit in parentheses. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/#|number/g, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function assertKnownColumn(
  field: string,
  header: string | null,
  fields: FieldDefinitions,
  headers: string[],
): void {
  if (!Object.hasOwn(fields, field))
    throw new DomainError(
      'invalid_input',
      `unknown field ${field}; expected one of ${Object.keys(fields).join(', ')}`,
    );
  if (header !== null && !headers.includes(header))
    throw new DomainError('invalid_input', `unknown header ${header}; expected one of ${headers.join(', ')}`);
}

/** Applies `overrides`, then gives each other field the first unused column with one of its usual names. */
export function matchColumns(
  headers: string[],
  fields: FieldDefinitions,
  overrides: ImportOptions['columns'] = {},
): ColumnIndexes {
  const columnIndexes: ColumnIndexes = new Map();
  for (const [field, header] of Object.entries(overrides)) {
    assertKnownColumn(field, header, fields, headers);
    if (header !== null) columnIndexes.set(field, headers.indexOf(header));
  }

  const normalizedHeaders = headers.map(normalizeName);
  for (const [field, { names }] of Object.entries(fields)) {
    if (Object.hasOwn(overrides, field)) continue;
    const usedIndexes = new Set(columnIndexes.values());
    const columnIndex = names
      .map((name) => normalizedHeaders.indexOf(normalizeName(name)))
      .find((index) => index >= 0 && !usedIndexes.has(index));
    if (columnIndex !== undefined) columnIndexes.set(field, columnIndex);
  }
  return columnIndexes;
}
