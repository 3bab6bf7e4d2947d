import type { Membership } from '@airfield/domain/members/schemas';
import { isInAudience } from '@airfield/domain/records/access';
import { entitySchema } from '@airfield/domain/records/entities';
import { sql, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';

/** An alert quotes its record, so it must not outlast the role that could read the record. */
export async function deleteUnreadableAlerts(
  { database, airportId }: Pick<AirportContext, 'database' | 'airportId'>,
  membership: Membership,
): Promise<void> {
  const unreadableEntities = entitySchema.options.filter(
    (entity) => !isInAudience(membership, { entity, scope: null, ownerIds: [] }),
  );
  await database
    .deleteFrom('alerts')
    .where('airportId', '=', airportId)
    .where('userId', '=', membership.userId)
    .where(isAnyOf('entity', unreadableEntities))
    .where(
      sql<SqlBool>`not exists (select from records where airport_id = ${airportId} and id = entity_id and user_id = any(owner_ids))`,
    )
    .execute();
}
