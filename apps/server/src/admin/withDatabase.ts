import { readDatabaseConfig } from '../config.ts';
import { connectDatabase } from '../database/connectDatabase.ts';
import type { AirportContext } from '../database/context.ts';
import { migrateDatabase } from '../database/migrateDatabase.ts';
import { runTransaction } from '../database/runTransaction.ts';
import type { Database } from '../database/tables.ts';
import { findAirportByIcao } from '../features/airports/queries.ts';
import { systemClock } from '../services.ts';

/** Runs `command` on the migrated database, and closes the connections afterwards. */
export async function withDatabase<Result>(
  command: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { database } = connectDatabase(readDatabaseConfig(process.env).DATABASE_URL);
  try {
    await migrateDatabase(database);
    return await command(database);
  } finally {
    await database.destroy();
  }
}

/** Runs `command` in one transaction at the airport with code `icao`. */
export function withAirport<Result>(
  icao: string,
  command: (context: AirportContext) => Promise<Result>,
): Promise<Result> {
  return withDatabase(async (database) => {
    const airport = await findAirportByIcao(database, icao.toUpperCase());
    if (!airport) throw new Error(`no airport has --icao ${icao}; add it with create-airport`);

    const now = systemClock.getNow();
    return runTransaction(database, { actorId: null, now }, (transaction) =>
      command({ database: transaction, airportId: airport.id, timezone: airport.timezone, now }),
    );
  });
}
