import type { Entity } from '@airfield/domain/records/entities';
import { sql, type Transaction } from 'kysely';
import { publishEntityChange } from './changeNotifications.ts';
import type { AirportContext } from './context.ts';
import type { Database, Tables } from './tables.ts';

interface TransactionOptions {
  /** Null for jobs and the operator CLI. */
  actorId: string | null;
  now: string;
}

/** Runs `write` in a transaction whose triggers know the actor and the time. */
export function runTransaction<Result>(
  database: Database,
  { actorId, now }: TransactionOptions,
  write: (transaction: Transaction<Tables>) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select set_config('app.actor_id', ${actorId ?? ''}, true), set_config('app.now', ${now}, true)`.execute(
      transaction,
    );
    return write(transaction);
  });
}

/** For the rest of the transaction, rows raise no alerts or notifications; one notification covers `entity`. */
export async function beginBulkWrite(context: AirportContext, entity: Entity): Promise<void> {
  await sql`select set_config('app.is_bulk_write', 'true', true)`.execute(context.database);
  await publishEntityChange(context, entity);
}
