import type { Airport, NewAirport } from '@airfield/domain/airports/schemas';
import { DEFAULT_CATEGORIES } from '@airfield/domain/categories/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Database } from '../../database/tables.ts';
import { findAirportByIcao } from './queries.ts';

export async function createAirport(database: Database, input: NewAirport): Promise<Airport> {
  if (await findAirportByIcao(database, input.icao)) {
    throw new DomainError('already_exists', `an airport with icao ${input.icao} already exists`);
  }
  return database.transaction().execute(async (transaction) => {
    const airport = await transaction
      .insertInto('airports')
      .values(input)
      .returningAll()
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('categories')
      .values(DEFAULT_CATEGORIES.map((category) => ({ ...category, airportId: airport.id })))
      .execute();
    return airport;
  });
}
