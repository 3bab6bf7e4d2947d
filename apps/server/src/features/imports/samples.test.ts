import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createTestAirport } from '@airfield/testing/airports';
import { importFile } from '@airfield/testing/factories/imports';
import { startTestServer } from '@airfield/testing/server/startTestServer';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

describe.runIf(process.env.SAMPLE_DATA_DIRECTORY)('sample data', () => {
  // Several tests need an airport with the same ICAO code, so each has its own server.
  let server;
  beforeEach(async () => {
    server = await startTestServer();
  });
  afterEach(() => server.stop());

  async function importSample(kind, fileName, icao) {
    const airport = await createTestAirport(server.url, { icao, timezone: 'America/New_York' });
    const bytes = await readFile(path.join(process.env.SAMPLE_DATA_DIRECTORY, fileName));
    const repeatImport = () => importFile(airport, kind, bytes, { fileName: path.basename(fileName) });
    return { airport, repeatImport, ...(await repeatImport()) };
  }

  async function countRows(source) {
    return (await server.services.pool.query(`select count(*) from ${source}`)).rows[0].count;
  }

  it('gives KJFK 2,502 strikes, of which 106 are damaging', async () => {
    const { counts } = await importSample('strikes', 'wildlife/faa-strikes-KJFK-2016-2026.csv', 'KJFK');

    expect(counts.created).toBe(2502);
    expect(await countRows("wildlife_events where damage <> 'none'")).toBe(106);
  });

  it("charts KJFK's strikes of 2025 by month", async () => {
    const { airport } = await importSample('strikes', 'wildlife/faa-strikes-KJFK-2016-2026.csv', 'KJFK');

    const { byMonth } = await airport.manager.get('wildlife-trends?year=2025');

    expect(byMonth.map((month) => month.eventCount)).toEqual([11, 1, 9, 16, 33, 33, 34, 36, 28, 52, 30, 13]);
  });

  it("keeps KSEA's 217 rows of a web search export", async () => {
    const { counts } = await importSample('strikes', 'wildlife/faa-web-search-export-WA.csv', 'KSEA');

    expect(counts).toMatchObject({ created: 217, skipped: 262 });
  });

  it('restores the ranges that Excel saved as dates', async () => {
    const { counts } = await importSample('strikes', 'wildlife/faa-excel-mangled-JFK-LAX-PHX.csv', 'KJFK');

    expect(counts.created).toBe(663);
    expect(await countRows("wildlife_events where count_range = '2-10'")).toBe(60);
  });

  it('imports 7,512 leases, of which 832 expire in 2027', async () => {
    await importSample('leases', 'imports/leases-gsa-iolp.xlsx');

    expect(await countRows('leases')).toBe(7512);
    expect(await countRows('leases where extract(year from end_date) = 2027')).toBe(832);
  });

  it.each([
    ['imports/leases-gsa-iolp.xlsx', 7512, 'leases'],
    ['airports/KJFK.geojson', 5097, 'assets'],
    ['imports/arcgis-faa-KPHX-taxiways.geojson', 319, 'assets'],
    ['imports/arcgis-faa-KPHX-aprons.geojson', 28, 'assets'],
    ['imports/arcgis-faa-KPHX-runways.geojson', 8, 'assets'],
  ])('repeats %s with %i unchanged %s', async (fileName, recordCount, kind) => {
    const { repeatImport } = await importSample(kind, fileName);

    expect((await repeatImport()).counts).toMatchObject({ created: 0, updated: 0, unchanged: recordCount });
  });
});
