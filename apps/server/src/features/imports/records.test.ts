import { writeFile } from 'node:fs/promises';
import { importFile, previewImport, uploadImportFile } from '@airfield/testing/factories/imports';
import { it } from '@airfield/testing/server/fixtures';
import { runAdminCommand } from '@airfield/testing/server/runAdminCommand';
import { describe, expect } from 'vitest';

const CONTACT_LINES = ['Name,Company,Phone', 'Kim Lund,Skyline Fuel,555-0101'];
const PART_LINES = ['SKU,Name,Qty,Min,Bin', 'L-1,Lamp,4,10,A-01'];
const LEASE_LINES = ['Lease #,Property,Start,End', 'L-7,Hangar 4,2025-01-01,2027-03-31'];

describe('every import', () => {
  it('writes nothing in a preview', async ({ airport }) => {
    await previewImport(airport, 'contacts', CONTACT_LINES);

    expect(await airport.manager.list('contacts')).toEqual([]);
  });

  it('writes nothing if one row is refused', async ({ airport }) => {
    const result = importFile(airport, 'contacts', [
      'Name,Email',
      'Kim Lund,kim@example.com',
      'Lee Park,lee',
    ]);

    await expect(result).rejects.toMatchObject({ code: 'import_refused' });
    expect(await airport.manager.list('contacts')).toEqual([]);
  });

  it.for([
    ['contacts', CONTACT_LINES],
    ['parts', PART_LINES],
    ['leases', LEASE_LINES],
    ['assets', ['Name,Lat,Lon', 'Drain 7,40.005,-105.001']],
  ])('changes no %s when it is repeated', async ([kind, lines], { airport }) => {
    await importFile(airport, kind, lines);

    const { counts } = await importFile(airport, kind, lines);

    expect(counts).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
  });

  it('creates no duplicates when it is sent twice at once', async ({ airport }) => {
    const request = await uploadImportFile(airport, 'contacts', CONTACT_LINES);

    await Promise.all([airport.manager.post('imports', request), airport.manager.post('imports', request)]);

    expect(await airport.manager.list('contacts')).toHaveLength(1);
  });

  it.for(['insert', 'update'])('audits an %s as the API does', async (operation, { server, airport }) => {
    await importFile(airport, 'contacts', CONTACT_LINES);
    await importFile(airport, 'contacts', [CONTACT_LINES[0], 'Kim Lund,Skyline Fuel,555-0199']);
    const { id } = await airport.manager.post('contacts', {
      name: 'Kim Lund',
      org: 'Skyline Fuel',
      phone: '555-0101',
    });
    await airport.manager.patch(`contacts/${id}`, { version: 1, phone: '555-0199' });

    const { rows } = await server.services.pool.query(
      `select count(*) from audit_events join records on records.id = record_id
       where records.airport_id = $1 and entity = 'contact' and operation = $2
       group by table_name, old_values, new_values - 'id', actor_id, scope, owner_ids`,
      [airport.id, operation],
    );

    expect(rows).toEqual([{ count: 2 }]);
  });

  it('takes a column match and a date order on the command line', async ({ server, airport }) => {
    const filePath = `${server.mediaDirectory}/leases.csv`;
    await writeFile(filePath, 'Objekt,Start,End\nHangar 4,01/02/2026,01/02/2030');
    const options = ['--icao', airport.icao, '--column', 'property=Objekt', '--date-order', 'day_first'];

    await runAdminCommand(server, ['import', 'leases', ...options, filePath]);

    expect(await airport.manager.list('leases')).toMatchObject([
      { propertyName: 'Hangar 4', startDate: '2026-02-01' },
    ]);
  });
});

describe('contacts', () => {
  it('updates the filled cells and keeps the others', async ({ airport }) => {
    await importFile(airport, 'contacts', CONTACT_LINES);

    await importFile(airport, 'contacts', ['Name,Company,Phone,Title', 'Kim Lund,Skyline Fuel,,Dispatcher']);

    expect(await airport.manager.list('contacts')).toMatchObject([{ phone: '555-0101', role: 'Dispatcher' }]);
  });

  it('joins first and last names', async ({ airport }) => {
    await importFile(airport, 'contacts', ['First Name,Last Name', 'Kim,Lund']);

    expect(await airport.manager.list('contacts')).toMatchObject([{ name: 'Kim Lund' }]);
  });
});

describe('parts', () => {
  it('records the lots of a part as one receipt', async ({ airport }) => {
    await importFile(airport, 'parts', ['SKU,Name,Qty,Lot', 'S-1,Sealant,4,A', 's-1,Sealant,3,B']);

    const [part] = await airport.manager.list('parts');

    expect(part.onHandQuantity).toBe(7);
    expect(await airport.manager.list(`parts/${part.id}/movements`)).toMatchObject([
      {
        kind: 'receipt',
        quantity: 7,
        balance: 7,
        allocations: part.lots,
        performedBy: airport.manager.userId,
      },
    ]);
  });

  it('keeps the stock of a part that has movements', async ({ airport }) => {
    await importFile(airport, 'parts', PART_LINES);

    await importFile(airport, 'parts', ['SKU,Name,Qty', 'L-1,Clear lamp,90']);

    expect(await airport.manager.list('parts')).toMatchObject([{ name: 'Clear lamp', onHandQuantity: 4 }]);
  });

  it('gives each new bin a free cell', async ({ airport }) => {
    await importFile(airport, 'parts', [...PART_LINES, 'L-2,Lens,1,0,a-01', 'L-3,Gasket,1,0,A-02']);

    expect(await airport.manager.list('bins')).toMatchObject([
      { name: 'A-01', x: 0 },
      { name: 'A-02', x: 1 },
    ]);
  });

  it('raises no low-stock alert for an expired lot, then or later', async ({ airport }) => {
    await importFile(airport, 'parts', ['SKU,Name,Qty,Min,Expiry', 'S-1,Sealant,4,2,2020-01-31']);

    await airport.applyTimeBasedRules();

    expect(await airport.manager.list('alerts')).toEqual([]);
  });

  it.for([
    ['L-1,Other lamp,1,0,', 'Row 2 has the same part number and lot.'],
    ['L-2,Lens,1.5,0,', 'Qty: Enter a whole number.'],
    ['6.21E+12,Lens,1,0,', 'SKU: “6.21E+12” was shortened by a spreadsheet. Format the column as text.'],
  ])('refuses the row %s', async ([line, reason], { airport }) => {
    const { rows } = await previewImport(airport, 'parts', [...PART_LINES, line]);

    expect(rows[1]).toMatchObject({ outcome: 'refused', reason });
  });
});

describe('leases', () => {
  it('imports a lease without tenant or rent', async ({ airport }) => {
    await importFile(airport, 'leases', LEASE_LINES);

    expect(await airport.manager.list('leases')).toMatchObject([
      { number: 'L-7', propertyName: 'Hangar 4', tenantContactId: null, rentCents: null },
    ]);
  });

  it('extends the lease with the same number and property', async ({ airport }) => {
    await importFile(airport, 'leases', LEASE_LINES);

    await importFile(airport, 'leases', [LEASE_LINES[0], 'L-7,HANGAR 4,2025-01-01,2029-03-31']);

    expect(await airport.manager.list('leases')).toMatchObject([{ endDate: '2029-03-31' }]);
  });

  it('finds a tenant by its organization', async ({ airport }) => {
    const contact = await airport.manager.post('contacts', { name: 'Kim Lund', org: 'Skyline Fuel' });

    await importFile(airport, 'leases', [
      'Property,Start,End,Tenant',
      'Hangar 4,2025-01-01,2027-03-31,Skyline Fuel',
    ]);

    expect(await airport.manager.list('leases')).toMatchObject([{ tenantContactId: contact.id }]);
  });

  it('takes the rent period from the header', async ({ airport }) => {
    await importFile(airport, 'leases', [
      'Property,Start,End,Annual rent',
      'Hangar 4,2025-01-01,2027-03-31,9000',
    ]);

    expect(await airport.manager.list('leases')).toMatchObject([{ rentCents: 900_000, rentPeriod: 'year' }]);
  });

  it('raises no alert for a lease that ends soon, then or later', async ({ airport }) => {
    const endDate = new Date(Date.now() + 10 * 86_400_000).toISOString();
    await importFile(airport, 'leases', ['Property,Start,End', `Hangar 4,2020-01-01,${endDate}`]);

    await airport.applyTimeBasedRules();

    expect(await airport.manager.list('alerts')).toEqual([]);
  });
});

describe('assets', () => {
  it('makes a point of a row, with its other columns as attributes', async ({ airport }) => {
    await importFile(airport, 'assets', [
      'Name;Type;Lat;Lon;Material',
      'Drain 7;Drains;40,005;-105,001;Iron',
    ]);

    expect(await airport.manager.list('assets')).toMatchObject([
      { layer: 'Drains', geometry: { coordinates: [-105.001, 40.005] }, attributes: { Material: 'Iron' } },
    ]);
  });

  it('counts the assets of each layer, the largest first', async ({ airport }) => {
    const { layers } = await previewImport(airport, 'assets', [
      'Name,Layer,Lat,Lon',
      'Gate 14,Gates,40,-105',
      'Drain 7,Drains,40,-105',
      'Drain 8,Drains,40,-105',
    ]);

    expect(layers).toEqual([
      { name: 'Drains', assetCount: 2 },
      { name: 'Gates', assetCount: 1 },
    ]);
  });

  it('matches a standard layer in any letter case', async ({ airport }) => {
    await importFile(airport, 'assets', ['Name,Layer,Lat,Lon', 'Light 1,RUNWAY EDGE LIGHTS,40,-105']);

    expect(await airport.manager.list('assets')).toMatchObject([{ layer: 'Runway edge lights' }]);
  });

  it("names a placemark's layer after its folder", async ({ airport }) => {
    const lines = [
      '<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder><name>Drains</name>',
      '<Placemark><name>Drain 7</name><Point><coordinates>-105,40,0</coordinates></Point></Placemark>',
      '</Folder></Document></kml>',
    ];

    await importFile(airport, 'assets', lines, { fileName: 'drains.kml' });

    expect(await airport.manager.list('assets')).toMatchObject([{ layer: 'Drains', name: 'Drain 7' }]);
  });

  it('refuses projected coordinates by row', async ({ airport }) => {
    const { rows } = await previewImport(airport, 'assets', ['Name,X,Y', '', 'Drain 7,512000,4428000']);

    expect(rows).toMatchObject([
      { rowNumber: 3, outcome: 'refused', reason: expect.stringContaining('WGS 84') },
    ]);
  });
});

describe('strikes', () => {
  function importStrikes(airport) {
    return importFile(airport, 'strikes', [
      'INDEX_NR,INCIDENT_DATE,TIME,AIRPORT_ID,RUNWAY,SPECIES,NUM_STRUCK,DAMAGE_LEVEL,STR_NOSE,ING_ENG2,WARNED',
      `1,7/26/16,7:05,${airport.icao},04R,Mallard,10-Feb,M?,1,TRUE,Unknown`,
      '2,4/7/16,,ZZZZZ,9,Killdeer,1,,0,FALSE,No',
    ]);
  }

  it("converts this airport's rows alone", async ({ airport }) => {
    await importStrikes(airport);

    expect(await airport.manager.list('wildlife-events')).toMatchObject([
      {
        occurredAt: '2016-07-26T13:05:00.000Z',
        species: 'Mallard',
        runway: '4R',
        countRange: '2-10',
        damage: 'extent_unknown',
        partsStruck: ['nose'],
        ingestions: ['engine_2'],
        pilotWarned: null,
      },
    ]);
  });

  it('recognizes a report that was imported before', async ({ airport }) => {
    await importStrikes(airport);

    expect((await importStrikes(airport)).counts).toMatchObject({ created: 0, unchanged: 1, skipped: 1 });
  });

  it('raises no alert', async ({ airport }) => {
    await importStrikes(airport);

    expect(await airport.supervisor.list('alerts')).toEqual([]);
  });
});
