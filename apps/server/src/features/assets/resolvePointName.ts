import { toLatLng } from '@airfield/domain/geometry/positions';
import type { Position } from '@airfield/domain/geometry/schemas';
import type { AirportContext } from '../../database/context.ts';
import { findLocationName } from './findLocationName.ts';

/** Returns the `location_name` for a written point: null for a cleared one, and undefined for an unchanged one. */
export async function resolvePointName(
  context: AirportContext,
  point: { coordinates: Position } | null | undefined,
): Promise<string | null | undefined> {
  return point && findLocationName(context, toLatLng(point.coordinates));
}
