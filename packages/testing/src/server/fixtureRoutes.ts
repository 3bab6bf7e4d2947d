import { randomUUID } from 'node:crypto';
import type { SessionTokens } from '@airfield/domain/accounts/schemas';
import { SCOPES } from '@airfield/domain/members/schemas';
import { signAccessToken, verifyAccessToken } from '@airfield/server/features/accounts/accessTokens';
import { hashPassword } from '@airfield/server/features/accounts/passwords';
import { createSession } from '@airfield/server/features/accounts/sessions';
import { createAirport } from '@airfield/server/features/airports/createAirport';
import { getAirport } from '@airfield/server/features/airports/queries';
import { addMember } from '@airfield/server/features/members/addMember';
import { runQueuedExports } from '@airfield/server/features/recordsExport/runQueuedExports';
import type { Server } from '@airfield/server/http/fastifyTypes';
import { applyAirportRules } from '@airfield/server/jobs/timeBasedRules';
import type { Services } from '@airfield/server/services';
import { TEST_PASSWORD, type AirportFixture, type MemberFixture } from '../airports.ts';

/** Creates a session whose access token stays valid wherever an adjustable clock is set. */
export async function createLongLivedSession(services: Services, userId: string): Promise<SessionTokens> {
  const tokens = await createSession(services, userId);
  const claims = await verifyAccessToken(services, tokens.accessToken);
  return {
    ...tokens,
    accessToken: await signAccessToken(services, { ...claims, expiresAt: '2100-01-01T00:00:00Z' }),
  };
}

/** Routes that let tests in other processes do what the operator CLI and the job runner do. */
export async function registerFixtureRoutes(server: Server): Promise<void> {
  const { services } = server;
  const options = { config: { permission: 'public' }, schema: { hide: true } } as const;
  const passwordHash = await hashPassword(TEST_PASSWORD);

  server.post('/fixtures/airports', options, ({ body }) =>
    createAirport(services.database, {
      icao: `K${randomUUID().slice(0, 7).toUpperCase()}`,
      name: 'Cedar Ridge Regional',
      timezone: 'America/Denver',
      ...(body as AirportFixture),
    }),
  );

  server.post('/fixtures/members', options, async ({ body }) => {
    const userId = await addMember(services.database, {
      email: `${randomUUID()}@example.com`,
      name: 'Lee Park',
      scopes: [...SCOPES],
      getPasswordHash: () => Promise.resolve(passwordHash),
      ...(body as MemberFixture & { airportId: string }),
    });
    return createLongLivedSession(services, userId);
  });

  server.post('/fixtures/queued-exports', options, async () => {
    await runQueuedExports(services, server.log);
    return {};
  });

  server.post('/fixtures/time-based-rules', options, async ({ body }) => {
    const airport = await getAirport(services.database, (body as { id: string }).id);
    await applyAirportRules(services, server.log, airport);
    return {};
  });
}
