import { deflateRawSync } from 'node:zlib';
import { createTestAirport } from '@airfield/testing/airports';
import { importFile, previewImport, uploadImportFile } from '@airfield/testing/factories/imports';
import { it } from '@airfield/testing/server/fixtures';
import { Zip, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

const PART_LINES = ['Part number,Name,Unit cost', '00417,Lamp 45° – “long”,1234.5'];
const LEASE_LINES = ['Property,Start,End', 'Hangar 4,01/02/2026,01/02/2030'];

function buildInflatingArchive(megabyteCount) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  // The entry declares a size of 1 byte.
  const entry = { filename: 'xl/worksheets/sheet1.xml', compression: 8, size: 1, crc: 0 };
  zip.add(entry);
  entry.ondata(null, deflateRawSync(Buffer.alloc(megabyteCount * 2 ** 20), { level: 1 }), true);
  zip.end();
  return Buffer.concat(chunks);
}

describe('spelling', () => {
  it.for([
    ['nothing unusual', PART_LINES],
    ['semicolons and decimal commas', ['Part number;Name;Unit cost', '00417;Lamp 45° – “long”;1.234,50']],
    ['other header case', ['PART_NO,name,UNIT COST (USD)', PART_LINES[1]]],
    ['a title and empty rows', ['Stock list, March', '', PART_LINES[0], ',,', PART_LINES[1], '']],
    ['a byte order mark', iconv.encode(PART_LINES.join('\r\n'), 'utf-8', { addBOM: true })],
    ['Windows-1252', iconv.encode(PART_LINES.join('\r\n'), 'windows-1252')],
    ['tabs and UTF-16', iconv.encode(PART_LINES.join('\r\n').replaceAll(',', '\t'), 'utf-16')],
  ])('reads the same part from a file with %s', async ([, content], { airport }) => {
    await importFile(airport, 'parts', content);

    expect(await airport.manager.list('parts')).toMatchObject([
      { sku: '00417', name: 'Lamp 45° – “long”', unitCostCents: 123450 },
    ]);
  });

  it('reads the dates and numbers of the sheet that has the columns', async ({ airport }) => {
    const dateCells = ['2026-02-01', '2030-02-01'].map((date) => ({
      value: new Date(date),
      format: 'dd/mm/yyyy',
    }));
    const workbook = await writeXlsxFile([
      { sheet: 'Cover', data: [['Lease register']] },
      {
        sheet: 'Leases',
        data: [
          ['Property', 'Start', 'End', 'Rent'],
          ['Hangar 4', ...dateCells, 1.255],
        ],
      },
    ]).toBuffer();

    await importFile(airport, 'leases', workbook, { fileName: 'Leases.XLSX' });

    expect(await airport.manager.list('leases')).toMatchObject([{ startDate: '2026-02-01', rentCents: 126 }]);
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

  it('refuses a small workbook that inflates beyond the limit', async ({ airport }) => {
    const preview = previewImport(airport, 'parts', buildInflatingArchive(301), { fileName: 'parts.xlsx' });

    await expect(preview).rejects.toMatchObject({ code: 'import_too_large' });
  });

  it('refuses a workbook whose one value is in the last cell', async ({ airport }) => {
    const workbook = zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from('<c r="XFD1048576"><v>1</v></c>') });

    const preview = previewImport(airport, 'parts', workbook, { fileName: 'parts.xlsx' });

    await expect(preview).rejects.toMatchObject({ code: 'import_too_large' });
  });

  it("refuses another airport's file", async ({ server, airport }) => {
    const request = await uploadImportFile(await createTestAirport(server.url), 'parts', PART_LINES);

    await expect(airport.manager.post('imports/preview', request)).rejects.toMatchObject({ status: 404 });
  });
});
