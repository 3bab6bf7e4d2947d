import type { Airport, MemberAirport } from '@airfield/domain/airports/schemas';
import type { Database } from '../../database/tables.ts';

export function listMemberAirports(database: Database, userId: string): Promise<MemberAirport[]> {
  return database
    .selectFrom('airports')
    .innerJoin('members', 'members.airportId', 'airports.id')
    .selectAll('airports')
    .select(['role', 'scopes'])
    .where('members.id', '=', userId)
    .where('members.isActive', '=', true)
    .orderBy('airports.name')
    .execute();
}

export function getAirport(database: Database, id: string): Promise<Airport> {
  return database.selectFrom('airports').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findAirportByIcao(database: Database, icao: string): Promise<Airport | undefined> {
  return database.selectFrom('airports').selectAll().where('icao', '=', icao).executeTakeFirst();
}
