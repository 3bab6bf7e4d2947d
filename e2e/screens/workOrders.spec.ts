import { signInAs, test } from '../support/fixtures.ts';

test('the work order list', async ({ app }) => {
  await app.openPath('/work-orders', await signInAs('supervisor'));
  await app.captureScreen('work-orders', 'Replace three edge light lamps');

  await app.press('Need parts');
  await app.captureScreen('work-orders-filtered', /^Need parts: \d+, selected/);

  await app.press('Search work orders');
  await app.fillField('Number, title or location', 'escalator');
  await app.captureScreen('work-orders-no-matches', 'Clear filters');

  await app.fillField('Number, title or location', 'west fence');
  await app.captureScreen('work-orders-other-tab', 'Go to Closed');
});

test('a work order awaiting approval', async ({ app }) => {
  await app.openPath('/work-orders', await signInAs('supervisor'));
  await app.press('Replace three edge light lamps');
  await app.captureScreen('work-order-pending', 'Reject');

  await app.press('Lamp, 6.6 A 120 W');
  await app.captureScreen('work-order-part', 'Issue from stock');

  await app.press('Save note');
  await app.press('More actions');
  await app.press('Edit work order');
  await app.getText('Add part').scrollIntoViewIfNeeded();
  await app.captureScreen('work-order-edit', 'Save work order');
});

test('a work order in progress', async ({ app }) => {
  await app.openPath('/work-orders?status=in_progress', await signInAs('supervisor'));
  await app.press('Grade ruts in the 10R safety area');
  await app.captureScreen('work-order-in-progress', 'Reassign');

  await app.press('Submit for review');
  await app.captureScreen('work-order-submit', 'Work finished');
});

test('a rejected work order', async ({ app }) => {
  await app.openPath('/work-orders?status=rejected', await signInAs('supervisor'));
  await app.press('Repaint the whole west apron');
  await app.captureScreen('work-order-rejected', 'Reason for rejection');
});

test('a work order in review', async ({ app }) => {
  await app.openPath('/work-orders?status=in_review', await signInAs('supervisor'));
  await app.press('Replace torn windsock');
  await app.captureScreen('work-order-in-review', 'Sign and close');

  await app.getText('Add invoice').scrollIntoViewIfNeeded();
  await app.captureScreen('work-order-costs', '$604.00');

  await app.press('Sign and close');
  await app.press('Confirm signature');
  await app.captureScreen('work-order-signature', 'Sign in the box to continue.');
});

test('a closed work order', async ({ app }) => {
  await app.openPath('/work-orders?status=closed', await signInAs('supervisor'));
  await app.press('Search work orders');
  await app.fillField('Number, title or location', 'west fence');
  await app.press('Close the gap under the west fence');
  await app.getText('Submitted for review').scrollIntoViewIfNeeded();
  await app.captureScreen('work-order-timeline', 'Timeline');

  await app.press('Add invoice');
  await app.press('Save invoice');
  await app.captureScreen('invoice-new-invalid', 'Enter the vendor.');

  await app.press('Close');
  await app.press('$1,260.00');
  await app.captureScreen('invoice', 'Close sheet');
});

test('a new work order', async ({ app }) => {
  await app.openPath('/work-orders/new', await signInAs('supervisor'));
  await app.fillField('Title', 'Replace three edge light lamps');
  await app.press('Add part');
  await app.press('Lamp, 6.6 A 120 W');
  await app.press('Submit for approval');
  await app.captureScreen('work-order-new-invalid', 'Choose a category to continue.');

  await app.press('Place on a terminal map');
  await app.press('Floor plan');
  await app.captureScreen('work-order-terminal-pin', 'Tap elsewhere to move the pin.');

  await app.press('Use this pin');
  await app.captureScreen('work-order-new-pinned', 'Terminal map: Arrivals');
});

test('the first work order', async ({ app, airport }) => {
  await app.openPath('/work-orders', airport.maintenance);
  await app.captureScreen('work-orders-empty', 'No work orders here');
});
