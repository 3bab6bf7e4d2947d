import {
  getLocationName,
  getSearchBounds,
  MAX_SURFACE_DISTANCE_METERS,
  SURFACE_LAYER_NAMES,
} from '@airfield/domain/assets/locationName';
import type { LatLng } from '@airfield/domain/geometry/positions';
import { sql, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { formatBox } from './formatBox.ts';

export async function findLocationName(
  { database, airportId }: AirportContext,
  { lat, lng }: LatLng,
): Promise<string | null> {
  const searchBox = formatBox(getSearchBounds([lng, lat], MAX_SURFACE_DISTANCE_METERS));
  const surfaces = await database
    .selectFrom('assets')
    .select(['layer', 'name', 'geometry', 'attributes'])
    .where('airportId', '=', airportId)
    .where(isAnyOf('layer', SURFACE_LAYER_NAMES))
    .where(sql<SqlBool>`bounds && ${searchBox}::box`)
    .execute();
  return getLocationName([lng, lat], surfaces);
}
