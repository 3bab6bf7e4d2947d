import { TEST_PASSWORD } from '@airfield/testing/airports';
import { requestSession } from '@airfield/testing/apiClient';
import { screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('renames the airport offline', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.manager, '/settings/edit');
  phone.network.setOnline(false);

  await fillField('Name', 'Alder Field');
  await press('Save details');
  await screen.findByLabelText('Alder Field. Switch airport');
  await reconnectPhone(phone);

  expect(await airport.supervisor.list('/airports')).toMatchObject([{ name: 'Alder Field' }]);
});

it("shows a manager's change to the airport live", async () => {
  const airport = await createAirport();
  await renderApp(airport.supervisor);

  await airport.manager.patch('settings', { name: 'Alder Field' });

  expect(await screen.findByText('Alder Field')).toBeOnTheScreen();
});

it('lists an invited member', async () => {
  const airport = await createAirport();
  await renderApp(airport.manager, '/members');

  await press('Invite a member');
  await fillField('Name', 'Kim Lund');
  await fillField('E-mail', `kim.${airport.icao}@example.com`);
  await press('Send invitation');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});

it('explains why the last manager cannot step down', async () => {
  const { manager } = await createAirport();
  await renderApp(manager, `/members/${manager.userId}`);

  await press('Supervisor');
  await press('Save access');

  expect(await screen.findByText(/^The airport needs a manager/)).toBeOnTheScreen();
});

it('saves the e-mail preference', async () => {
  const { supervisor } = await createAirport();
  const phone = await renderApp(supervisor, '/account');

  await press('Every alert');
  await waitUntilSynced(phone);

  expect(await supervisor.get('/preferences')).toEqual({ emailPreference: 'all' });
});

it('changes the password', async () => {
  const { supervisor } = await createAirport();
  await renderApp(supervisor, '/account/password');

  await fillField('Current password', TEST_PASSWORD);
  await fillField('New password', 'a brand new password');
  await press('Save password');
  await screen.findByText('Password changed');

  expect(
    await requestSession(supervisor.serverUrl, {
      email: supervisor.tokens.user.email,
      password: 'a brand new password',
    }),
  ).toHaveProperty('accessToken');
});

it('clears the error of an incorrect current password when that field is edited', async () => {
  const { supervisor } = await createAirport();
  await renderApp(supervisor, '/account/password');
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'a brand new password');
  await press('Save password');
  await screen.findByText('That is not your current password.');

  await fillField('Current password', TEST_PASSWORD);

  expect(screen.queryByText('That is not your current password.')).not.toBeOnTheScreen();
});
