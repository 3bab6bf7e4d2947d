import { signInAs, test } from '../support/fixtures.ts';

test('categories', async ({ app }) => {
  await app.openPath('/categories', await signInAs('manager'));
  await app.captureScreen('categories', 'Electrical');

  await app.press('Electrical');
  await app.captureScreen('category-edit', 'Save category');

  await app.press('Close');
  await app.press('New category');
  await app.fillField('Name', 'signs');
  await app.press('Save category');
  await app.captureScreen('category-new-invalid', 'Another category has this name.');
});

test('review steps', async ({ app }) => {
  await app.openPath('/review-policies', await signInAs('manager'));
  await app.captureScreen('review-policies', 'Airfield work orders');

  await app.press('Airfield work orders');
  await app.captureScreen('review-policy-edit', 'Add step');
});

test('terminal maps', async ({ app }) => {
  await app.openPath('/terminal-maps', await signInAs('manager'));
  await app.captureScreen('terminal-maps', 'Arrivals');

  await app.press('Edit Arrivals');
  await app.captureScreen('terminal-map-edit', 'Save terminal map');
});

test('the first terminal map', async ({ app, airport }) => {
  await app.openPath('/terminal-maps', airport.manager);
  await app.captureScreen('terminal-maps-empty', 'No terminal maps yet');

  await app.press('Add a floor plan');
  await app.press('Save terminal map');
  await app.captureScreen('terminal-map-new-invalid', 'Add a picture of the floor plan.');
});
