import { signInAs, test } from '../support/fixtures.ts';

test('work orders', async ({ app }) => {
  await app.openPath('/work-orders', await signInAs('supervisor'));
  await app.captureScreen('work-orders', 'Replace three edge light lamps');

  await app.press('Replace three edge light lamps');
  await app.captureScreen('work-order-pending', 'Reject');

  await app.openPath('/work-orders?status=in_review');
  await app.press('Replace torn windsock');
  await app.captureScreen('work-order-in-review', 'Sign and close');

  await app.press('Sign and close');
  await app.press('Confirm signature');
  await app.captureScreen('work-order-signature', 'Sign in the box to continue.');

  await app.openPath('/work-orders?status=closed');
  await app.press('Patch spall on Taxiway A');
  await app.captureScreen('work-order-closed', 'Sign-off');
});
