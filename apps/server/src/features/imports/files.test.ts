import { createTestAirport } from '@airfield/testing/airports';
import { importFile, previewImport, uploadImportFile } from '@airfield/testing/factories/imports';
import { it } from '@airfield/testing/server/fixtures';
import iconv from 'iconv-lite';
import { describe, expect } from 'vitest';

const PART_LINES = ['Part number,Name,Unit cost', '00417,Lamp 45° – “long”,1234.5'];
const LEASE_LINES = ['Property,Start,End', 'Hangar 4,01/02/2026,01/02/2030'];

describe('spelling', () => {
  it.for([
    ['nothing unusual', PART_LINES],
    ['semicolons and decimal commas', ['Part number;Name;Unit cost', '00417;Lamp 45° – “long”;1.234,50']],
    ['other header case', ['PART_NO,name,UNIT COST (USD)', PART_LINES[1]]],
    ['a title and empty rows', ['Stock list, March', '', PART_LINES[0], ',,', PART_LINES[1], '']],
    ['a row of totals', [...PART_LINES, 'Total,,"$1,234.50"']],
    ['a byte order mark', iconv.encode(PART_LINES.join('\r\n'), 'utf-8', { addBOM: true })],
    ['Windows-1252', iconv.encode(PART_LINES.join('\r\n'), 'windows-1252')],
    ['tabs and UTF-16', iconv.encode(PART_LINES.join('\r\n').replaceAll(',', '\t'), 'utf-16')],
  ])('reads the same part from a file with %s', async ([, content], { airport }) => {
    await importFile(airport, 'parts', content);

    expect(await airport.manager.list('parts')).toMatchObject([
      { sku: '00417', name: 'Lamp 45° – “long”', unitCostCents: 123450 },
    ]);
  });
});

describe('ambiguity', () => {
  it('names an ambiguous date and refuses its row', async ({ airport }) => {
    expect(await previewImport(airport, 'leases', LEASE_LINES)).toMatchObject({
      ambiguousDate: { rowNumber: 2, header: 'Start', text: '01/02/2026' },
      counts: { refused: 1, created: 0 },
    });
  });

  it('reads an ambiguous date in the stated order', async ({ airport }) => {
    await importFile(airport, 'leases', LEASE_LINES, { dateOrder: 'day_first' });

    expect(await airport.manager.list('leases')).toMatchObject([{ startDate: '2026-02-01' }]);
  });

  it('names an ambiguous number', async ({ airport }) => {
    const { rows } = await previewImport(airport, 'parts', ['SKU;Name;Qty', 'L-1;Lamp;1.200']);

    expect(rows).toMatchObject([{ outcome: 'refused', reason: 'Qty: “1.200” could be 1.2 or 1200.' }]);
  });
});

describe('columns', () => {
  it('reports a required field without a column', async ({ airport }) => {
    const { columnMatches } = await previewImport(airport, 'parts', ['Artikel,Name', 'L-1,Lamp']);

    expect(columnMatches[0]).toMatchObject({ field: 'sku', isRequired: true, header: null });
  });

  it('uses a corrected match', async ({ airport }) => {
    await importFile(airport, 'parts', ['Artikel,Name', 'L-1,Lamp'], { columns: { sku: 'Artikel' } });

    expect(await airport.manager.list('parts')).toMatchObject([{ sku: 'L-1' }]);
  });

  it('numbers rows as a spreadsheet does', async ({ airport }) => {
    const { rows } = await previewImport(airport, 'parts', [
      'Stock',
      '',
      'SKU,Name',
      'L-1,"Two\nlines"',
      ',',
      ',Lens',
    ]);

    expect(rows[1]).toEqual({ rowNumber: 6, name: 'Lens', outcome: 'refused', reason: 'SKU is empty.' });
  });

  it("refuses a formula's error in a text column", async ({ airport }) => {
    const { rows } = await previewImport(airport, 'parts', ['SKU,Name', 'L-1,#REF!']);

    expect(rows).toMatchObject([
      { outcome: 'refused', reason: expect.stringMatching(/^Name has a formula/) },
    ]);
  });

  it('reads a failed lookup as an empty cell', async ({ airport }) => {
    await importFile(airport, 'parts', ['SKU,Name,Bin', 'L-1,Lamp,#N/A']);

    expect(await airport.manager.list('parts')).toMatchObject([{ binId: null }]);
  });

  it('refuses a row that an unquoted comma has shifted', async ({ airport }) => {
    const { rows } = await previewImport(airport, 'parts', ['SKU,Name', 'L-1,Lamp, clear']);

    expect(rows).toMatchObject([{ outcome: 'refused', reason: 'It has more cells than the header row.' }]);
  });
});

describe('refused files', () => {
  it.for(
    [
      ['parts.pdf', 'import_format_unsupported', PART_LINES],
      ['not-a-workbook.xlsx', 'import_unreadable', PART_LINES],
      ['open-quote.csv', 'import_unreadable', ['SKU,Name', 'L-1,"Lamp']],
      ['header-only.csv', 'import_empty', ['SKU,Name']],
      ['many-rows.csv', 'import_too_large', ['SKU,Name', ...Array(100_001).fill('1,a')]],
      ['many-bytes.csv', 'import_too_large', new Uint8Array(50 * 2 ** 20 + 1)],
    ].map(([fileName, code, content]) => ({ fileName, code, content })),
  )('answers $fileName with $code', async ({ fileName, code, content }, { airport }) => {
    await expect(previewImport(airport, 'parts', content, { fileName })).rejects.toMatchObject({ code });
  });

  it("refuses another airport's file", async ({ server, airport }) => {
    const request = await uploadImportFile(await createTestAirport(server.url), 'parts', PART_LINES);

    await expect(airport.manager.post('imports/preview', request)).rejects.toMatchObject({ status: 404 });
  });
});
