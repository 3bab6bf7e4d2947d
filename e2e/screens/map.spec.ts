import { signInAs, test } from '../support/fixtures.ts';

test('map', async ({ app }) => {
  await app.openPath('/map', await signInAs('supervisor'));
  await app.captureScreen('map', 'Runway edge lights');

  await app.fillField('Search assets', 'edge light R-014 10L');
  await app.captureScreen('map-search', 'Edge light R-014');

  await app.press('Edge light R-014');
  await app.captureScreen('map-asset', 'Print QR');

  await app.press('Open Edge light R-014');
  await app.captureScreen('asset', 'History');

  await app.getText('Lens coated with deicer').scrollIntoViewIfNeeded();
  await app.captureScreen('asset-history', 'History');

  await app.press('Print QR');
  await app.captureScreen('asset-label', 'Print 1 label');
});

test('a closed runway', async ({ app }) => {
  await app.openPath('/map', await signInAs('maintenance'));
  await app.press('Runway 10R-28L is closed');
  await app.captureScreen('map-closure', 'RWY 10R/28L CLSD');

  await app.press('Open Runway 10R-28L');
  await app.captureScreen('asset-closed', 'History');
});

test('the asset picker', async ({ app }) => {
  await app.openPath('/notams/new', await signInAs('supervisor'));
  await app.press('Add a taxiway or other asset');
  await app.fillField('Search assets', 'taxiway a');
  await app.getText('Taxiway A').click();
  await app.captureScreen('asset-picker', 'Use 1 asset');

  await app.press('Map');
  await app.captureScreen('asset-picker-map', '10L-28R');
});

test('layers and the asset list', async ({ app }) => {
  await app.openPath('/map', await signInAs('supervisor'));
  await app.press('Map layers');
  await app.captureScreen('map-layers', 'Approach lights');

  await app.press('Done');
  await app.press('Runway edge lights');
  await app.captureScreen('assets', 'Edge light R-014');

  await app.press('Edge light R-014');
  await app.press('More actions');
  await app.press('Edit asset');
  await app.captureScreen('asset-edit', 'Save asset');
});

test('a new asset', async ({ app, page }) => {
  await app.openPath('/assets/new', await signInAs('supervisor'));
  await app.press('Save asset');
  await app.captureScreen('asset-new-invalid', 'Place the asset on the map.');

  await app.press('Place on the map');
  await app.press('Zone');
  await app.getText('10L-28R').waitFor();
  await page.mouse.click(150, 300);
  await page.mouse.click(290, 330);
  await page.mouse.click(250, 450);
  await page.mouse.click(130, 420);
  await app.captureScreen('map-draw-zone', /acres/);

  await page.mouse.click(290, 330);
  await app.captureScreen('map-move-point', 'Now tap where this point belongs.');
});

test('an airport without assets', async ({ app, airport }) => {
  await app.openPath('/map', airport.manager);
  await app.press('Current location');
  await app.captureScreen('map-empty', 'No assets yet');

  await app.openPath('/scan');
  await app.fillField('Scanner', 'https://example.com');
  await app.getLabeled('Scanner').press('Enter');
  await app.captureScreen('scan', /not recognised/);
});
