import {
  getLocationName,
  MAX_SURFACE_DISTANCE_METERS,
  SURFACE_LAYER_NAMES,
} from '@airfield/domain/assets/locationName';
import { sql, type SqlBool } from 'kysely';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';

const METERS_PER_DEGREE = 111_320;
/** The bounds of a centerline exclude the surface's width, so search beyond the naming distance. */
const SEARCH_RADIUS_METERS = MAX_SURFACE_DISTANCE_METERS + 50;

export async function findLocationName(
  { database, airportId }: AirportContext,
  { lat, lng }: { lat: number; lng: number },
): Promise<string | null> {
  const latRadius = SEARCH_RADIUS_METERS / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  const searchBox = sql`box(point(${lng - lngRadius}, ${lat - latRadius}), point(${lng + lngRadius}, ${lat + latRadius}))`;

  const surfaces = await database
    .selectFrom('assets')
    .select(['layer', 'name', 'geometry', 'attributes'])
    .where('airportId', '=', airportId)
    .where(isAnyOf('layer', SURFACE_LAYER_NAMES))
    .where(sql<SqlBool>`bounds && ${searchBox}`)
    .execute();
  return getLocationName([lng, lat], surfaces);
}
