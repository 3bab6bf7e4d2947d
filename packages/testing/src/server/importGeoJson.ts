import { writeFile } from 'node:fs/promises';
import { withTemporaryFile } from '@airfield/server/features/map/withTemporaryFile';
import { runAdminCommand } from './runAdminCommand.ts';

export const TAXIWAY_FEATURE = {
  type: 'Feature',
  id: 'way/1',
  properties: { aeroway: 'taxiway', ref: 'Q' },
  geometry: {
    type: 'LineString',
    coordinates: [
      [-105, 40],
      [-105, 40.01],
    ],
  },
};

/** Imports a FeatureCollection with the members of `collection` through the operator CLI. */
export function importGeoJson(
  server: { databaseUrl: string },
  icao: string,
  collection: object,
): Promise<string> {
  return withTemporaryFile(async (basePath) => {
    const filePath = `${basePath}.geojson`;
    await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', ...collection }));
    return runAdminCommand(server, ['import', 'assets', '--icao', icao, filePath]);
  });
}
