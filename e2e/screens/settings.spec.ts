import { getServerUrl, signInAs, test } from '../support/fixtures.ts';

test('settings and members', async ({ app }) => {
  await app.openPath('/settings', await signInAs('manager'));
  await app.captureScreen('settings', 'Review steps');

  await app.press('Airport details');
  await app.captureScreen('settings-airport', 'Save details');

  await app.openPath('/members');
  await app.captureScreen('members', 'Priya Nair');

  await app.press('Priya Nair');
  await app.captureScreen('member', 'Save access');

  await app.press('Deactivate');
  await app.captureScreen('member-deactivate', 'Deactivate member');

  await app.openPath('/members/new');
  await app.fillField('Name', 'Kim Lund');
  await app.fillField('E-mail', 'night@example.com');
  await app.press('Send invitation');
  await app.captureScreen('member-invite-refused', /already a member/);
});

test('account', async ({ app }) => {
  await app.openPath('/account', await signInAs('supervisor'));
  await app.captureScreen('account', 'Urgent alerts');

  await app.press('Change password');
  await app.captureScreen('account-password', 'Save password');
});

test('invitation and reset', async ({ app }) => {
  await app.openPath('/accept-invitation');
  await app.captureScreen('accept-invitation', 'Code');

  await app.openPath('/reset-password');
  await app.fillField('E-mail', 'nobody@example.com');
  await app.fillField('Server address', getServerUrl());
  await app.captureScreen('reset-password', 'Send me a code');

  await app.press('Send me a code');
  await app.fillField('Code', 'AAAA-AAAA');
  await app.fillField('New password', 'a brand new password');
  await app.press('Set password and sign in');
  await app.captureScreen('reset-password-refused', /^This code/);
});
