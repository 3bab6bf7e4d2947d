import { getAnchorPosition, toLatLng } from '@airfield/domain/geometry/positions';
import type { Geometry } from '@airfield/domain/geometry/schemas';
import type { AirportContext } from '../../database/context.ts';
import { findLocationName } from '../assets/findLocationName.ts';
import type { SpeciesLookup } from '../species/queries.ts';
import type { WildlifeEventRow } from './tables.ts';

export async function buildLocationColumns(
  context: AirportContext,
  geometry: Geometry | null,
): Promise<Pick<WildlifeEventRow, 'lat' | 'lng' | 'locationName'>> {
  if (!geometry) return { lat: null, lng: null, locationName: null };

  const anchor = toLatLng(getAnchorPosition(geometry));
  return { ...anchor, locationName: await findLocationName(context, anchor) };
}

/** A listed species gets the list's spelling, so that its events are counted together. Any other is kept as given. */
export function buildSpeciesColumns(
  findSpecies: SpeciesLookup,
  species: string | null,
  speciesCode: string | null = null,
): Pick<WildlifeEventRow, 'species' | 'speciesCode'> {
  const listedSpecies = (speciesCode && findSpecies(speciesCode)) || (species && findSpecies(species));
  return listedSpecies
    ? { species: listedSpecies.name, speciesCode: listedSpecies.code || speciesCode }
    : { species, speciesCode };
}
