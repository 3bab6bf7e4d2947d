import type { ImportOptions, ImportReport, RowResult } from '@airfield/domain/imports/schemas';
import type { z } from 'zod';
import type { AirportContext } from '../../database/context.ts';
import type { FieldDefinitions } from './tables/matchColumns.ts';
import { RowError, type RowReader } from './tables/RowReader.ts';

/** What an import would do. Planning writes nothing. */
export interface ImportPlan {
  results: RowResult[];
  /** Sentences for users about effects that belong to no single row. */
  notes: string[];
  layers?: ImportReport['layers'];
  /** Must run in the transaction that made the plan. */
  writeRecords: () => Promise<void>;
}

export interface TableImporter {
  fields: FieldDefinitions;
  planRows: (context: AirportContext, rows: RowReader[], options: ImportOptions) => Promise<ImportPlan>;
}

export interface ConvertedRow<Values> {
  rowNumber: number;
  values: Values;
}

/** Converts each row, and turns a RowError into that row's refusal. */
export function convertRows<Field extends string, Values>(
  rows: RowReader<Field>[],
  nameField: NoInfer<Field>,
  convertRow: (row: RowReader<Field>) => Values,
): { convertedRows: ConvertedRow<Values>[]; refusals: RowResult[] } {
  const convertedRows: ConvertedRow<Values>[] = [];
  const refusals: RowResult[] = [];
  for (const row of rows) {
    const { rowNumber } = row;
    try {
      convertedRows.push({ rowNumber, values: convertRow(row) });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      refusals.push({
        rowNumber,
        name: row.getRawText(nameField),
        outcome: 'refused',
        reason: error.message,
      });
    }
  }
  return { convertedRows, refusals };
}

/** Applies the rules that forms and the API use. The keys of `values` are the row's fields. */
export function validateRow<Values>(
  row: RowReader,
  schema: z.ZodType<Values>,
  values: NoInfer<Values>,
): Values {
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new RowError(`${row.getHeader(String(issue?.path[0]))}: ${issue?.message}`);
}
