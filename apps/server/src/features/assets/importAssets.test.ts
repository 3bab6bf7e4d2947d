import path from 'node:path';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { it } from '@airfield/testing/server/fixtures';
import { importGeoJson, TAXIWAY_FEATURE } from '@airfield/testing/server/importGeoJson';
import { runAdminCommand } from '@airfield/testing/server/runAdminCommand';
import { describe, expect } from 'vitest';
import { convertFeatures } from './convertFeatures.ts';

function createPoint(properties, coordinates = [-105, 40.005]) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

function parseFeatures(...features) {
  return convertFeatures(features).assets;
}

describe('parsing', () => {
  it('refuses projected coordinates, naming the feature', () => {
    const { refusals } = convertFeatures([
      TAXIWAY_FEATURE,
      createPoint({ name: 'Drain 7' }, [512000, 4428000]),
    ]);

    expect(refusals).toEqual([
      {
        featureNumber: 2,
        name: 'Drain 7',
        reason: expect.stringMatching(/has the coordinate 512000.*WGS 84/),
      },
    ]);
  });

  it('refuses a feature without geometry, naming it', () => {
    const { refusals } = convertFeatures([{ ...TAXIWAY_FEATURE, geometry: null }]);

    expect(refusals).toEqual([
      { featureNumber: 1, name: 'Taxiway Q', reason: expect.stringContaining('has an invalid geometry') },
    ]);
  });

  it('recognizes a moved feature without an id by its name', () => {
    const [original] = parseFeatures(createPoint({ name: 'Drain 7' }, [-105, 40]));
    const [moved] = parseFeatures(createPoint({ name: 'Drain 7' }, [-105, 41]));

    expect(moved.importKey).toBe(original.importKey);
  });

  it('keeps two different features that share an id', () => {
    expect(
      parseFeatures(TAXIWAY_FEATURE, { ...TAXIWAY_FEATURE, properties: { aeroway: 'taxiway', ref: 'R' } }),
    ).toHaveLength(2);
  });
});

describe('importing', () => {
  it('names the location of a discrepancy from imported geometry', async ({ server, airport }) => {
    await importGeoJson(server, airport.icao, { features: [TAXIWAY_FEATURE] });

    expect(await reportDiscrepancy(airport, { lat: 40.005, lng: -105.0001 })).toMatchObject({
      locationName: 'Taxiway Q',
    });
  });

  it('updates a changed feature and keeps its status', async ({ server, airport }) => {
    await importGeoJson(server, airport.icao, { features: [TAXIWAY_FEATURE] });
    const [{ id }] = await airport.manager.list('assets');
    await airport.manager.patch(`assets/${id}`, { version: 1, status: 'degraded' });

    await importGeoJson(server, airport.icao, {
      features: [{ ...TAXIWAY_FEATURE, properties: { aeroway: 'taxiway', ref: 'R' } }],
    });

    expect(await airport.manager.list('assets')).toMatchObject([
      { id, name: 'Taxiway R', status: 'degraded' },
    ]);
  });

  it('keeps an edit made in the app while the feature is unchanged', async ({ server, airport }) => {
    await importGeoJson(server, airport.icao, { features: [TAXIWAY_FEATURE] });
    const [{ id }] = await airport.manager.list('assets');
    await airport.manager.patch(`assets/${id}`, { version: 1, name: 'Taxiway Q1' });

    await importGeoJson(server, airport.icao, { features: [TAXIWAY_FEATURE] });

    expect(await airport.manager.list('assets')).toMatchObject([{ name: 'Taxiway Q1' }]);
  });

  it('names a light after a surface from an earlier file', async ({ server, airport }) => {
    await importGeoJson(server, airport.icao, { features: [TAXIWAY_FEATURE] });

    await importGeoJson(server, airport.icao, { features: [createPoint({ navigationaid: 'txc' })] });

    expect(await airport.manager.list('assets?layer=Taxiway centerline lights')).toMatchObject([
      { name: 'Taxiway centerline light Q-001' },
    ]);
  });

  it("credits the file's source", async ({ server, airport }) => {
    await importGeoJson(server, airport.icao, { attribution: '© County GIS', features: [TAXIWAY_FEATURE] });

    expect(await airport.field.get('base-map')).toEqual({ tilePack: null, attributions: ['© County GIS'] });
  });
});

describe.runIf(process.env.SAMPLE_DATA_DIRECTORY)('sample data', () => {
  function importSample(server, airport, fileName) {
    return runAdminCommand(server, [
      'import',
      'assets',
      '--icao',
      airport.icao,
      path.join(process.env.SAMPLE_DATA_DIRECTORY, fileName),
    ]);
  }

  it.for([
    ['KJFK', '5,097', 4],
    ['KPHX', '1,236', 3],
  ])('gives %s %s assets and %i runways', async ([icao, assetCount, runwayCount], { server, airport }) => {
    const output = await importSample(server, airport, `airports/${icao}.geojson`);

    const runways = await airport.field.list('assets?layer=Runways');
    expect(output).toContain(`Imported ${assetCount} assets`);
    expect(new Set(runways.map((runway) => runway.name)).size).toBe(runwayCount);
  });

  it("names each of KJFK's 898 runway edge lights", async ({ server, airport }) => {
    await importSample(server, airport, 'airports/KJFK.geojson');

    const { features } = await airport.field.get('asset-layers/features?layer=Runway edge lights');

    expect(features.filter(({ properties }) => /^Edge light [LR]-\d{3}$/.test(properties.name))).toHaveLength(
      898,
    );
  });

  it.for([
    ['runways', { lat: 33.4409, lng: -112.01 }, 'Runway 8-26'],
    ['taxiways', { lat: 33.43975, lng: -112.0123 }, 'Taxiway B'],
  ])(
    "names a location from the FAA's KPHX %s",
    async ([kind, position, locationName], { server, airport }) => {
      await importSample(server, airport, `imports/arcgis-faa-KPHX-${kind}.geojson`);

      expect(await reportDiscrepancy(airport, position)).toMatchObject({ locationName });
    },
  );
});
