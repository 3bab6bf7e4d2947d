import { hash, randomBytes } from 'node:crypto';
import {
  ACCESS_TOKEN_LIFETIME_MINUTES,
  REFRESH_TOKEN_LIFETIME_MINUTES,
} from '@airfield/domain/accounts/rules';
import type { SessionTokens } from '@airfield/domain/accounts/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { addMinutes } from '@airfield/domain/time/airportTime';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Services } from '../../services.ts';
import { signAccessToken } from './accessTokens.ts';
import type { AccountTables } from './tables.ts';

function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

function matchesToken(refreshToken: string): RawBuilder<SqlBool> {
  return sql`${hashToken(refreshToken)} in (token_hash, previous_token_hash)`;
}

function getSessionExpiry({ clock }: Services): string {
  return addMinutes(clock.getNow(), REFRESH_TOKEN_LIFETIME_MINUTES);
}

async function buildTokens(
  services: Services,
  session: Selectable<AccountTables['sessions']>,
  refreshToken: string,
): Promise<SessionTokens> {
  const user = await services.database
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow();
  const expiresAt = addMinutes(services.clock.getNow(), ACCESS_TOKEN_LIFETIME_MINUTES);
  const accessToken = await signAccessToken(services, { userId: user.id, sessionId: session.id, expiresAt });
  return { accessToken, refreshToken, expiresAt, refreshExpiresAt: session.expiresAt, user };
}

export async function createSession(services: Services, userId: string): Promise<SessionTokens> {
  const refreshToken = generateRefreshToken();
  const session = await services.database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(refreshToken), expiresAt: getSessionExpiry(services) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return buildTokens(services, session, refreshToken);
}

/** Rotates the refresh token. The presented token stays valid until its successor is first used. */
export async function refreshSession(services: Services, presentedToken: string): Promise<SessionTokens> {
  const refreshToken = generateRefreshToken();
  const session = await services.database
    .updateTable('sessions')
    .set({
      tokenHash: hashToken(refreshToken),
      previousTokenHash: hashToken(presentedToken),
      expiresAt: getSessionExpiry(services),
    })
    .where(matchesToken(presentedToken))
    .where('expiresAt', '>', services.clock.getNow())
    .returningAll()
    .executeTakeFirst();

  if (!session) throw new DomainError('unauthenticated', 'refreshToken is unknown, superseded or expired');
  return buildTokens(services, session, refreshToken);
}

export async function deleteSession({ database }: Services, refreshToken: string): Promise<void> {
  await database.deleteFrom('sessions').where(matchesToken(refreshToken)).execute();
}
