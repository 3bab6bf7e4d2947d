import { signInAs, test } from '../support/fixtures.ts';

test('parts', async ({ app }) => {
  await app.openPath('/warehouse', await signInAs('maintenance'));
  await app.captureScreen('warehouse', 'Joint sealant, 5 gal');

  await app.press('Joint sealant, 5 gal');
  await app.captureScreen('part', 'Movements');

  await app.press('Issue');
  await app.captureScreen('counter-work-order', 'Choose work order');

  await app.press('Back');
  await app.press('Bin C2');
  await app.captureScreen('bin-map', 'Joint sealant, 5 gal is in bin C2.');

  await app.press(/^Bin A4/);
  await app.captureScreen('bin', 'Regulator control board');

  await app.press('Regulator control board');
  await app.getText('Received').scrollIntoViewIfNeeded();
  await app.captureScreen('part-serialized', 'Serial units');

  await app.press('More actions');
  await app.press('Edit part');
  await app.captureScreen('part-edit', 'Save part');
});

test('the parts counter', async ({ app }) => {
  await app.openPath('/parts/counter', await signInAs('maintenance'));
  await app.captureScreen('counter-waiting', 'Work is waiting for');
  await app.press('Choose a work order');
  await app.press('Seal joints on Taxiway B');
  await app.captureScreen('counter-start', 'Choose a part');

  await app.press('Choose a part');
  await app.press('Joint sealant, 5 gal');
  await app.captureScreen('counter-issue', 'Issue 5 pails');

  await app.fillField('Quantity', '12');
  await app.captureScreen('counter-issue-blocked', /^Only 11 usable/);

  await app.press('Count');
  await app.captureScreen('counter-count', 'Record 2 pails');
  await app.press('Write off');
  await app.captureScreen('counter-write-off', 'Write off 2 pails');

  await app.press('Receive');
  await app.press('Joint sealant, 5 gal');
  await app.press('Regulator control board');
  await app.fillField('Serial number', 'CB-40233');
  await app.press('Add serial number');
  await app.captureScreen('counter-receive', 'Receive 1 unit');

  await app.setOnline(false);
  await app.press('Issue');
  await app.press('CB-40117');
  await app.captureScreen('counter-offline', /^Issuing and counting need a connection/);
});

test('the first part and bin', async ({ app, airport }) => {
  await app.openPath('/parts', airport.manager);
  await app.captureScreen('parts-empty', 'No parts yet');

  await app.press('Low stock');
  await app.captureScreen('parts-no-matches', 'Clear filters');

  await app.press('New part');
  await app.press('Save part');
  await app.captureScreen('part-new-invalid', 'Enter a part number.');

  await app.openPath('/bins');
  await app.captureScreen('bins-empty', 'No bins yet');

  await app.press('Add a bin');
  await app.fillField('Name', 'A1');
  await app.captureScreen('bin-new', 'Save bin');

  await app.press('Save bin');
  await app.press(/^Bin A1/);
  await app.press('More actions');
  await app.press('Rename bin');
  await app.captureScreen('bin-edit', 'Save bin');
});

test('a receipt and a return', async ({ app }) => {
  await app.openPath('/parts/counter?mode=receive', await signInAs('maintenance'));
  await app.captureScreen('counter-receive-start', 'Running low');

  await app.press('Return');
  await app.press('Choose a work order');
  await app.press('Patch spall on Taxiway A');
  await app.press('Rapid-set patching mix, 50 lb');
  await app.captureScreen('counter-return', 'Return 1 bag');
});

test('bins without the map flag', async ({ app, page }) => {
  await page.route('**/config/flags', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { warehouse_map_dnd: false } }),
  );
  await app.openPath('/bins', await signInAs('manager'));
  await app.captureScreen('bin-list', 'Bin A3');
});
