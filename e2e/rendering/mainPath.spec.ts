import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures.ts';

async function drawSignature(page: Page) {
  const pad = page.getByLabel('Signature pad');
  await pad.hover({ position: { x: 40, y: 120 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 150, y: 40 } });
  await pad.hover({ position: { x: 300, y: 120 } });
  await page.mouse.up();
}

test('a live discrepancy is carried to a work order that a drawn signature closes', async ({
  app,
  page,
  airport,
}) => {
  await app.openPath('/', airport.supervisor);
  await app.getText('Nothing needs attention.').waitFor();
  await reportDiscrepancy(airport, { description: 'Hole in pavement' });

  await app.press('Hole in pavement');
  await app.press('Convert to work order');
  await app.press('Submit for approval');
  await app.press('WO-1001');
  await app.press('Approve');
  await app.press('Assign');
  await app.press('Sam Reyes');
  await app.press('Submit for review');
  await app.fillField('What was done', 'Patched and swept.');
  await app.press('Submit');
  await app.press('Sign and close');
  await drawSignature(page);
  await app.press('Confirm signature');

  await expect.poll(() => airport.manager.list('work-orders')).toMatchObject([{ status: 'closed' }]);
});
