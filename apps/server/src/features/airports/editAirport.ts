import type { Airport, AirportSettings } from '@airfield/domain/airports/schemas';
import { publishChange } from '../../database/changeNotifications.ts';
import type { WriteContext } from '../../database/context.ts';

export async function editAirport(
  { database, airportId }: WriteContext,
  settings: Partial<AirportSettings>,
): Promise<Airport> {
  await publishChange(database, {
    airportId,
    entity: 'airport',
    id: airportId,
    audiences: [{ entity: 'airport', scope: null, ownerIds: [] }],
  });
  return database
    .updateTable('airports')
    .set({ id: airportId, ...settings })
    .where('id', '=', airportId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
