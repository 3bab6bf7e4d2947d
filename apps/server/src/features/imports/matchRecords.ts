import { randomUUID } from 'node:crypto';
import type { RowResult } from '@airfield/domain/imports/schemas';
import type { ConvertedRow } from './importPlan.ts';
import type { FieldDefinitions } from './tables/matchColumns.ts';

/** Returns the values that identify a record, or null if this key does not apply to it. */
export type KeySelector<Values> = (values: Values) => (string | number | null | undefined)[] | null;

/** A row's values, or a stored record's. */
type Comparable<Values> = { [Field in keyof Values]: Values[Field] | null };

export interface MatchedRow<Values> extends ConvertedRow<Values> {
  /** The id of the stored record, or a new one. */
  id: string;
  outcome: 'created' | 'updated' | 'unchanged';
  changedFields: string[];
}

function buildKey<Values>(selectKey: KeySelector<Values>, values: Values): string | undefined {
  return selectKey(values)?.join('\0').toLowerCase();
}

function compareRow<Values extends object>(
  row: ConvertedRow<Values>,
  record: (Comparable<Values> & { id: string }) | undefined,
): MatchedRow<Values> {
  if (!record) return { ...row, id: randomUUID(), outcome: 'created', changedFields: [] };

  const changedFields = Object.entries(row.values)
    .filter(([field, value]) => value !== undefined && value !== record[field as keyof Values])
    .map(([field]) => field);
  return {
    ...row,
    id: record.id,
    outcome: changedFields.length > 0 ? 'updated' : 'unchanged',
    changedFields,
  };
}

/**
 * Pairs rows with stored records one to one, trying each of `keySelectors` in turn and ignoring letter case. An
 * undefined value is no change.
 */
export function matchRecords<Values extends object>(
  rows: ConvertedRow<Values>[],
  records: NoInfer<Comparable<Values> & { id: string }>[],
  keySelectors: KeySelector<NoInfer<Comparable<Values>>>[],
): MatchedRow<Values>[] {
  const unmatchedRecords = new Set(records);
  const recordsByRow = new Map<ConvertedRow<Values>, (typeof records)[number]>();
  for (const selectKey of keySelectors) {
    const recordsByKey = Map.groupBy(unmatchedRecords, (record) => buildKey(selectKey, record));
    recordsByKey.delete(undefined);
    for (const row of rows) {
      const record = recordsByRow.has(row)
        ? undefined
        : recordsByKey.get(buildKey(selectKey, row.values))?.pop();
      if (!record) continue;
      recordsByRow.set(row, record);
      unmatchedRecords.delete(record);
    }
  }
  return rows.map((row) => compareRow(row, recordsByRow.get(row)));
}

/** Returns the values of the rows with `outcome`, each with its record's id. */
export function selectValues<Values>(
  rows: MatchedRow<Values>[],
  outcome: MatchedRow<Values>['outcome'],
): (Values & { id: string })[] {
  return rows.filter((row) => row.outcome === outcome).map(({ id, values }) => ({ ...values, id }));
}

export function describeMatch(
  { rowNumber, outcome, changedFields }: MatchedRow<unknown>,
  name: string,
  fields: FieldDefinitions,
): RowResult {
  const labels = changedFields.map((field) => fields[field]?.label?.toLowerCase());
  return {
    rowNumber,
    name,
    outcome,
    reason: labels.length > 0 ? `Changes ${labels.join(', ')}.` : undefined,
  };
}
