import type { Airport } from '@airfield/domain/airports/schemas';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { runTransaction } from '../database/runTransaction.ts';
import { AIRPORT_RULES, SERVER_RULES } from '../features/timeBasedRules.ts';
import type { Services } from '../services.ts';

/** Applies one airport's rules at the clock's time. A rule that fails is logged and does not stop the rest. */
export async function applyAirportRules(
  services: Services,
  logger: FastifyBaseLogger,
  airport: Pick<Airport, 'id' | 'timezone'>,
): Promise<void> {
  for (const rule of AIRPORT_RULES) {
    const now = services.clock.getNow();
    await runTransaction(services.database, { actorId: null, now }, async (database) => {
      // Concurrent runners apply one rule to one airport in turn.
      await sql`select pg_advisory_xact_lock(hashtext(${airport.id}), hashtext(${rule.name}))`.execute(
        database,
      );
      await rule({ database, airportId: airport.id, timezone: airport.timezone, now });
    }).catch((error: unknown) =>
      logger.error({ err: error }, `${rule.name} failed for airportId ${airport.id}`),
    );
  }
}

export async function applyTimeBasedRules(services: Services, logger: FastifyBaseLogger): Promise<void> {
  const airports = await services.database.selectFrom('airports').select(['id', 'timezone']).execute();
  for (const airport of airports) await applyAirportRules(services, logger, airport);
  for (const rule of SERVER_RULES) {
    await rule(services).catch((error: unknown) => logger.error({ err: error }, `${rule.name} failed`));
  }
}
