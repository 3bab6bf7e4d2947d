import { DEMO_PASSWORD } from '@airfield/dev/demo/accounts';
import { getServerUrl, signInAs, test } from '../support/fixtures.ts';

test('sign-in', async ({ app }) => {
  await app.openPath('/');
  await app.captureScreen('sign-in', 'Server address');

  await app.fillField('E-mail', 'supervisor@example.com');
  await app.fillField('Password', 'incorrect');
  await app.fillField('Server address', getServerUrl());
  await app.press('Sign in');
  await app.captureScreen('sign-in-refused', 'Invalid credentials.');

  await app.fillField('Password', DEMO_PASSWORD);
  await app.press('Sign in');
  await app.captureScreen('airport-picker', 'High Plains Intl');
});

test('field staff', async ({ app }) => {
  await app.openPath('/', await signInAs('inspector'));
  await app.captureScreen('airport-picker-field-role', 'This app is for supervisors');
});

test('More', async ({ app }) => {
  await app.openPath('/more', await signInAs('manager'));
  await app.captureScreen('more', 'Morgan Hale');

  await app.press('Switch airport');
  await app.captureScreen('airport-switch', 'Current');

  await app.press('Cedar Ridge Regional');
  await app.captureScreen('home-empty', 'Nothing needs attention.');
});
