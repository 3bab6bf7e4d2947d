import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestAirport } from '@airfield/testing/airports';
import { createApiClient, requestSession } from '@airfield/testing/apiClient';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { it } from '@airfield/testing/server/fixtures';
import { runAdminCommand } from '@airfield/testing/server/runAdminCommand';
import { expect } from 'vitest';

const TAXIWAY = {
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

async function importFeatures(server, icao, features) {
  const filePath = path.join(await mkdtemp(path.join(tmpdir(), 'airfield-')), 'airfield.geojson');
  await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
  return runAdminCommand(server, ['import', 'assets', '--icao', icao, filePath]);
}

it('creates an airport whose first manager can sign in', async ({ server }) => {
  await runAdminCommand(server, [
    'create-airport',
    '--icao=kaaa',
    '--name=Alder Field',
    '--timezone=America/Chicago',
  ]);
  await runAdminCommand(
    server,
    [
      'add-member',
      '--icao=KAAA',
      '--email=kim@example.com',
      '--name=Kim',
      '--role=manager',
      '--scopes=airfield',
    ],
    'a long password\n',
  );

  const tokens = await requestSession(server.url, { email: 'kim@example.com', password: 'a long password' });

  expect(await createApiClient(server.url, '', tokens).list('/airports')).toMatchObject([
    { icao: 'KAAA', role: 'manager', scopes: ['airfield'] },
  ]);
});

it('names an invalid option', async ({ server }) => {
  await expect(
    runAdminCommand(server, ['create-airport', '--icao=KBBB', '--name=Birch', '--timezone=Mountain']),
  ).rejects.toThrow('--timezone: Use a time zone name');
});

it('names the location of a discrepancy from imported geometry', async ({ server }) => {
  const airport = await createTestAirport(server.url, { icao: 'KCCC' });
  await importFeatures(server, 'KCCC', [TAXIWAY]);

  expect(await reportDiscrepancy(airport, { lat: 40.005, lng: -105.0001 })).toMatchObject({
    locationName: 'Taxiway Q',
  });
});

it('updates an asset that is imported again', async ({ server }) => {
  const airport = await createTestAirport(server.url, { icao: 'KDDD' });
  await importFeatures(server, 'KDDD', [TAXIWAY]);

  await importFeatures(server, 'KDDD', [{ ...TAXIWAY, properties: { aeroway: 'taxiway', ref: 'R' } }]);

  expect(await airport.manager.list('assets')).toMatchObject([{ layer: 'Taxiways', name: 'Taxiway R' }]);
});
