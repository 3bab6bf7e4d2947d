import { chunk } from 'es-toolkit/array';
import { mapKeys } from 'es-toolkit/object';
import { snakeCase } from 'es-toolkit/string';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { AirportContext } from './context.ts';
import type { Tables } from './tables.ts';

// Each batch is one JSON parameter; compiling a parameter for each value is many times slower. All rows of one
// call must have the same keys.

export const BATCH_SIZE = 2000;

export type AirportRow<Table extends keyof Tables> = Omit<Insertable<Tables[Table]>, 'airportId'>;

interface RowSource {
  columns: string[];
  source: RawBuilder<unknown>;
}

function buildRowSource(table: keyof Tables, rows: object[]): RowSource {
  const columnsByField = new Map(Object.keys(rows[0] ?? {}).map((field) => [field, snakeCase(field)]));
  const records = rows.map((row) => mapKeys(row, (_value, field) => columnsByField.get(field) ?? field));
  return {
    columns: [...columnsByField.values()],
    source: sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}) as source`,
  };
}

/** Returns the number of rows inserted. */
export async function insertRows<Table extends keyof Tables>(
  { database, airportId }: AirportContext,
  table: Table,
  rows: AirportRow<Table>[],
  conflictClause: RawBuilder<unknown> = sql``,
): Promise<number> {
  let insertedCount = 0;
  for (const batch of chunk(rows, BATCH_SIZE)) {
    const { columns, source } = buildRowSource(table, batch);
    const columnList = sql.join(columns.map((column) => sql.ref(column)));
    const { numAffectedRows } = await sql`
      insert into ${sql.table(table)} (airport_id, ${columnList})
      select ${airportId}, ${columnList} from ${source} ${conflictClause}
    `.execute(database);
    insertedCount += Number(numAffectedRows);
  }
  return insertedCount;
}

/** Updates records by id. An undefined or null value leaves its column as it is. */
export async function updateRows<Table extends keyof Tables>(
  { database, airportId }: AirportContext,
  table: Table,
  rows: (Partial<AirportRow<Table>> & { id: string })[],
): Promise<void> {
  for (const batch of chunk(rows, BATCH_SIZE)) {
    const { columns, source } = buildRowSource(table, batch);
    const assignments = columns
      .filter((column) => column !== 'id')
      .map((column) => sql.ref(column))
      .map((column) => sql`${column} = coalesce(source.${column}, target.${column})`);
    await sql`
      update ${sql.table(table)} as target set ${sql.join(assignments)} from ${source}
      where target.airport_id = ${airportId} and target.id = source.id
    `.execute(database);
  }
}
