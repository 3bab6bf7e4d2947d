import type { Audience } from '@airfield/domain/records/access';
import type { Entity } from '@airfield/domain/records/entities';
import { sql } from 'kysely';
import type { AirportContext } from './context.ts';
import type { Database } from './tables.ts';

export const CHANGE_CHANNEL = 'changes';

/** The NOTIFY payload, which the SQL function `notify_change` also builds. */
export interface ChangeNotification {
  airportId: string;
  entity: Entity;
  id: string | null;
  audiences: Audience[];
}

/** Announces a change that no trigger announces. It is delivered when the transaction commits. */
export async function publishChange(database: Database, notification: ChangeNotification): Promise<void> {
  await sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(notification)})`.execute(database);
}

/** Announces that any record of `entity` may have changed. */
export function publishEntityChange({ database, airportId }: AirportContext, entity: Entity): Promise<void> {
  return publishChange(database, {
    airportId,
    entity,
    id: null,
    audiences: [{ entity, scope: null, ownerIds: [] }],
  });
}
