import { importFile } from '@airfield/testing/factories/imports';
import type { Page } from '@playwright/test';
import { test } from '../support/fixtures.ts';

const PART_LINES = [
  'Part No.,Description,On hand,Unit cost,Bin',
  '00417,"Edge light lamp, 45 W",48,12.40,A-01',
  '00418,Frangible coupling,22,18.75,A-02',
  '00502,Isolation transformer,6,96.00,A-02',
  '00731,Windsock,4,139.00,B-01',
  '00802,Crack sealant,15,64.50,C-04',
  '00803,Glass beads,9,41.00,C-04',
];

async function chooseFile(page: Page, name: string, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByLabel('Choose file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

test('importing parts', async ({ app, page, airport }) => {
  await importFile(airport, 'parts', ['SKU,Name,Cost', '00731,Windsock,120']);
  await app.openPath('/imports?kind=parts', airport.manager);
  await app.captureScreen('import', 'Choose file');

  await chooseFile(page, 'Stock list.csv', PART_LINES);
  await app.captureScreen('import-preview', 'Import 6 parts');

  await app.press('Unit cost');
  await app.captureScreen('import-column', '“12.40”');
  await app.getLabeled('Unit cost').click();

  await app.press('Import 6 parts');
  await app.captureScreen('import-done', '6 parts imported');
});

test('importing assets', async ({ app, page, airport }) => {
  await app.openPath('/imports?kind=assets', airport.manager);
  await chooseFile(page, 'Survey.csv', [
    'Name,Layer,Latitude,Longitude',
    'Edge light 1,Runway edge lights,40.001,-105',
    'Edge light 2,Runway edge lights,40.002,-105',
    'Windsock 1,Windsocks,40.003,-105',
    'Drain 7,Drains,40.004,-105',
  ]);
  await app.captureScreen('import-layers', 'Layers');
});

test('files that need attention', async ({ app, page, airport }) => {
  await app.openPath('/imports?kind=leases', airport.manager);
  await chooseFile(page, 'Lease register.csv', [
    'Site;Tenant;Start;End;Monthly rent',
    'Hangar 4;Skyline Aviation;01/02/2026;01/02/2031;4.200,00',
    'Fuel farm;Summit Fuel;01/06/2024;to be agreed;1.850,00',
  ]);
  await app.captureScreen('import-questions', 'Match the columns');

  await app.press('Day first');
  await app.press('Choose a column');
  await app.press('Site');
  await app.getText('Fuel farm').scrollIntoViewIfNeeded();
  await app.captureScreen('import-refused', 'Correct 1 row first');

  await app.press('Change file');
  await chooseFile(page, 'Leases.xlsx', ['Not a workbook']);
  await app.captureScreen('import-unreadable', 'Choose another file');

  await app.press('Choose another file');
  await app.setOnline(false);
  await app.captureScreen('import-offline', 'Connect to import');
});
