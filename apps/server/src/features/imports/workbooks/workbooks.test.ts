import { deflateRawSync } from 'node:zlib';
import { importFile, previewImport } from '@airfield/testing/factories/imports';
import { it } from '@airfield/testing/server/fixtures';
import { unzipSync, Zip, zipSync } from 'fflate';
import { describe, expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

const OPTIONS = { fileName: 'Register.XLSX' };
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const LEASE_HEADER = ['Property', 'Start', 'End', 'Tenant', 'Rent'];

function buildWorkbook(rowsOrSheets) {
  return writeXlsxFile(rowsOrSheets).toBuffer();
}

/** For markup that write-excel-file cannot produce. */
function replaceXml(workbook, entryPath, pattern, replacement) {
  const entries = unzipSync(workbook);
  const xml = Buffer.from(entries[entryPath]).toString().replace(pattern, replacement);
  return zipSync({ ...entries, [entryPath]: Buffer.from(xml) });
}

async function buildPartWithCostCell(cellXml) {
  const workbook = await buildWorkbook([
    ['SKU', 'Name', 'Cost'],
    ['L-1', 'Lamp', 1],
  ]);
  return replaceXml(workbook, SHEET_PATH, /<c r="C2".*?<\/c>/, cellXml);
}

function buildInflatingArchive(megabyteCount) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  // The entry declares a size of 1 byte.
  const entry = { filename: SHEET_PATH, compression: 8, size: 1, crc: 0 };
  zip.add(entry);
  entry.ondata(null, deflateRawSync(Buffer.alloc(megabyteCount * 2 ** 20), { level: 1 }), true);
  zip.end();
  return Buffer.concat(chunks);
}

describe('sheets', () => {
  it('reads the dates and numbers of the sheet that has the columns', async ({ airport }) => {
    const dateCells = ['2026-02-01', '2030-02-01'].map((date) => ({
      value: new Date(date),
      format: 'dd/mm/yyyy',
    }));
    const workbook = await buildWorkbook([
      { sheet: 'Cover', data: [['Lease register']] },
      { sheet: 'Leases & rents', data: [LEASE_HEADER, ['Hangar 4', ...dateCells, null, 1.255]] },
    ]);

    await importFile(airport, 'leases', workbook, OPTIONS);

    expect(await airport.manager.list('leases')).toMatchObject([{ startDate: '2026-02-01', rentCents: 126 }]);
  });

  it('ignores a hidden sheet', async ({ airport }) => {
    const workbook = await buildWorkbook([
      { sheet: 'Old', data: [['Name'], ['Lee Park']] },
      { sheet: 'Current', data: [['Name'], ['Kim Lund']] },
    ]);
    const bytes = replaceXml(workbook, 'xl/workbook.xml', 'name="Old"', 'name="Old" state="hidden"');

    expect((await previewImport(airport, 'contacts', bytes, OPTIONS)).rows).toMatchObject([
      { name: 'Kim Lund' },
    ]);
  });
});

describe('cells', () => {
  it.for([
    [123, '00000', '00123'],
    [123456, '00000', '123456'],
    [10417, '000\\-0000', '001-0417'],
    [42, '\\P\\-0000', 'P-0042'],
    [123, '0.00', '123'],
  ])('reads the part number %i in the format %s as %s', async ([value, format, sku], { airport }) => {
    const workbook = await buildWorkbook([
      ['SKU', 'Name'],
      [{ value, format }, 'Lamp'],
    ]);

    await importFile(airport, 'parts', workbook, OPTIONS);

    expect(await airport.manager.list('parts')).toMatchObject([{ sku }]);
  });

  it("reads a formula's saved result", async ({ airport }) => {
    const workbook = await buildPartWithCostCell('<c r="C2"><f>25/2</f><v>12.5</v></c>');

    await importFile(airport, 'parts', workbook, OPTIONS);

    expect(await airport.manager.list('parts')).toMatchObject([{ unitCostCents: 1250 }]);
  });

  it.for([
    ['failed', '<c r="C2" t="e"><f>1/0</f><v>#DIV/0!</v></c>'],
    ['was never calculated', '<c r="C2"><f>25/2</f><v></v></c>'],
  ])('refuses a row whose formula %s', async ([, cellXml], { airport }) => {
    const { rows } = await previewImport(airport, 'parts', await buildPartWithCostCell(cellXml), OPTIONS);

    expect(rows).toMatchObject([
      { outcome: 'refused', reason: expect.stringMatching(/^Cost has a formula/) },
    ]);
  });
});

describe('cells that are merged over two rows', () => {
  async function importMergedLeases(airport) {
    const workbook = await buildWorkbook([
      LEASE_HEADER,
      ['Hangar 4', '2026-01-01', '2030-01-01', { value: 'Skyline', rowSpan: 2 }, { value: 900, rowSpan: 2 }],
      ['Hangar 5', '2026-01-01', '2031-01-01', null, null],
    ]);
    await importFile(airport, 'leases', workbook, OPTIONS);
  }

  it('give their text to both', async ({ airport }) => {
    await importMergedLeases(airport);

    expect(await airport.manager.list('leases?search=Skyline')).toHaveLength(2);
  });

  it('count their number once', async ({ airport }) => {
    await importMergedLeases(airport);

    expect(await airport.manager.list('leases')).toMatchObject([{ rentCents: 90_000 }, { rentCents: null }]);
  });
});

describe('limits', () => {
  it('refuses a small workbook that inflates beyond the limit', async ({ airport }) => {
    const preview = previewImport(airport, 'parts', buildInflatingArchive(301), OPTIONS);

    await expect(preview).rejects.toMatchObject({ code: 'import_too_large' });
  });

  it('refuses a workbook whose one value is in the last cell', async ({ airport }) => {
    const workbook = zipSync({ [SHEET_PATH]: Buffer.from('<c r="XFD1048576"><v>1</v></c>') });
    const preview = previewImport(airport, 'parts', workbook, OPTIONS);

    await expect(preview).rejects.toMatchObject({ code: 'import_too_large' });
  });
});
