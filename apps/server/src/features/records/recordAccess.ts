import { DomainError } from '@airfield/domain/errors/DomainError';
import { isInAudience, type Audience } from '@airfield/domain/records/access';
import type { Entity } from '@airfield/domain/records/entities';
import { sql } from 'kysely';
import type { AirportContext, MemberContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { requireRow } from '../../database/rows.ts';

export function assertAudienceAccess({ membership }: MemberContext, ...audiences: Audience[]): void {
  if (!audiences.some((audience) => isInAudience(membership, audience))) {
    throw new DomainError('no_access', `userId ${membership.userId} may not read this record`);
  }
}

export function findRecordAudiences(
  context: AirportContext,
  id: string,
): Promise<{ entity: Entity; audiences: Audience[] } | undefined> {
  return context.database
    .selectFrom('records')
    .select(['entity', sql<Audience[]>`get_audiences(airport_id, id)`.as('audiences')])
    .where(isRecord(context, id))
    .where('isVoided', '=', false)
    .executeTakeFirst();
}

/** Checks that a record of any entity exists and that the member may read it. */
export async function assertRecordAccess(context: MemberContext, entity: Entity, id: string): Promise<void> {
  const record = await findRecordAudiences(context, id);
  const { audiences } = requireRow(record?.entity === entity ? record : undefined, entity, id);
  assertAudienceAccess(context, ...audiences);
}
