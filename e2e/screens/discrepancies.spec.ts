import { createAsset } from '@airfield/testing/factories/assets';
import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { signInAs, test } from '../support/fixtures.ts';

test('an open discrepancy', async ({ app, page }) => {
  await app.openPath('/discrepancies', await signInAs('supervisor'));
  // The thumbnails load after the rows.
  await page.getByRole('button', { name: 'Hole in pavement, loose stone' }).locator('img').waitFor();
  await page.getByRole('button', { name: 'Lead-in line worn at gate 7' }).locator('img').waitFor();
  await app.captureScreen('discrepancies', 'Hole in pavement, loose stone');

  await app.press('Hole in pavement, loose stone');
  await app.captureScreen('discrepancy', 'Triage');

  await app.press('Dismiss');
  await app.captureScreen('discrepancy-dismiss', 'Dismiss discrepancy');

  await page.keyboard.press('Escape');
  await app.press('Triage');
  await app.captureScreen('discrepancy-triage', 'No NOTAM needed');

  await page.keyboard.press('Escape');
  await app.press('More actions');
  await app.press('Edit discrepancy');
  await app.captureScreen('discrepancy-edit', 'Save discrepancy');

  await app.press('Close');
  await app.press('Convert to work order');
  await app.captureScreen('discrepancy-convert', 'Submit for approval');
});

test('a corrected discrepancy', async ({ app }) => {
  await app.openPath('/discrepancies', await signInAs('supervisor'));
  await app.press('Corrected');
  await app.press('Edge light knocked over by a plow');
  await app.captureScreen('discrepancy-corrected', 'Corrective action');

  await app.press('More actions');
  await app.press('Void discrepancy');
  await app.captureScreen('discrepancy-void', 'Void');
});

test('a discrepancy that a colleague has converted', async ({ app, airport }) => {
  const discrepancy = await reportDiscrepancy(airport);
  await convertDiscrepancy(airport, discrepancy);
  await app.openPath(`/discrepancies/${discrepancy.id}/convert`, airport.manager);
  await app.captureScreen('discrepancy-locked', 'Already converted');
});

test('a report beside an open discrepancy', async ({ app, airport }) => {
  const { id } = await createAsset(airport);
  await reportDiscrepancy(airport, { assetId: id, description: 'Windsock frayed' });
  await app.openPath(`/discrepancies/new?assetId=${id}`, airport.supervisor);
  await app.getText('Add to that discrepancy').scrollIntoViewIfNeeded();
  await app.captureScreen('discrepancy-nearby', 'Add to that discrepancy');
});
