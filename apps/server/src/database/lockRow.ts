import { sql } from 'kysely';
import type { AirportContext } from './context.ts';
import { isRecord } from './expressions.ts';
import type { RecordTableName } from './tables.ts';

/** Locks a record against other writers until the transaction ends. Rows that refer to it can still be added. */
export async function lockRow(context: AirportContext, table: RecordTableName, id: string): Promise<void> {
  await sql`select from ${sql.table(table)} where ${isRecord(context, id)} for no key update`.execute(
    context.database,
  );
}
