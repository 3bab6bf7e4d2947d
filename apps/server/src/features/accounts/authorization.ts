import { DomainError } from '@airfield/domain/errors/DomainError';
import type { MemberContext } from '../../database/context.ts';
import type { Services } from '../../services.ts';
import type { AccessTokenClaims } from './accessTokens.ts';

/** An access token stops working as soon as its session is signed out. */
export async function assertSessionExists(
  { database }: Services,
  { sessionId }: AccessTokenClaims,
): Promise<void> {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new DomainError('unauthenticated', `session ${sessionId} has ended`);
}

export async function loadMemberContext(
  services: Services,
  claims: AccessTokenClaims,
  airportId: string,
): Promise<MemberContext> {
  const { database, clock } = services;
  const { userId, sessionId } = claims;
  const member = await database
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.userId')
    .innerJoin('airports', 'airports.id', 'members.airportId')
    .select(['members.airportId', 'role', 'scopes', 'timezone'])
    .where('sessions.id', '=', sessionId)
    .where('members.airportId', '=', airportId)
    .where('members.isActive', '=', true)
    .executeTakeFirst();

  if (!member) {
    await assertSessionExists(services, claims);
    throw new DomainError('no_access', `userId ${userId} is not an active member of airportId ${airportId}`);
  }
  const membership = { userId, role: member.role, scopes: member.scopes };
  return {
    database,
    airportId: member.airportId,
    timezone: member.timezone,
    now: clock.getNow(),
    userId,
    membership,
  };
}
