import { postJson } from '@airfield/testing/apiClient';
import { createTask } from '@airfield/testing/factories/tasks';
import { screen } from '@testing-library/react-native';
import {
  createAirport,
  launchApp,
  renderApp,
  restartApp,
  waitUntilSynced,
} from '../../../test/renderApp.tsx';
import { createTestPhone, storeSession } from '../../../test/testPhone.tsx';
import { fillField, press, signIn, signOut } from '../../../test/userActions.ts';
import { parseServerAddress } from './serverAddress.ts';

const WEEK_MS = 7 * 24 * 60 * 60_000;

describe('sign-in', () => {
  it('leads through the airport picker to Home, on the server that the user names', async () => {
    const airport = await createAirport();
    const phone = createTestPhone();
    phone.services.defaultServerUrl = '';
    await launchApp(phone);

    await fillField('Server address', `${airport.supervisor.serverUrl}/`);
    await signIn(airport.supervisor);
    await press(airport.name);

    expect(await screen.findByText('Nothing needs attention.')).toBeOnTheScreen();
  });

  it('shows a refusal', async () => {
    const airport = await createAirport();
    await launchApp(createTestPhone());

    await signIn(airport.supervisor, 'incorrect');

    expect(await screen.findByText('Invalid credentials.')).toBeOnTheScreen();
  });

  it('tells field staff that the app is for supervisors', async () => {
    const airport = await createAirport();
    await launchApp(createTestPhone());

    await signIn(airport.field);

    expect(await screen.findByText('This app is for supervisors')).toBeOnTheScreen();
  });

  it.each([
    ['Ops.Airport.org/', 'https://ops.airport.org'],
    [' http://localhost:3000 ', 'http://localhost:3000'],
    ['not an address', null],
  ])('reads the server address "%s" as %s', (address, expectedUrl) => {
    expect(parseServerAddress(address)).toBe(expectedUrl);
  });
});

describe('a stored session', () => {
  it('is refreshed before its access token expires', async () => {
    const airport = await createAirport();
    const phone = createTestPhone();
    storeSession(phone, airport.supervisor, { receivedAtMs: Date.now() - 14 * 60_000 });

    await launchApp(phone);
    await waitUntilSynced(phone);

    expect(phone.network.requests.filter((request) => request.endsWith('/auth/refresh'))).toHaveLength(1);
  });

  it('opens a record that was never viewed, offline and a week later', async () => {
    const airport = await createAirport();
    const task = await createTask(airport, { description: 'Key is in the truck.' });
    const phone = await renderApp(airport.supervisor);
    phone.network.setOnline(false);
    storeSession(phone, airport.supervisor, { receivedAtMs: Date.now() - WEEK_MS });

    await restartApp(phone, `/tasks/${task.id}`);

    expect(await screen.findByText('Key is in the truck.')).toBeOnTheScreen();
  });

  it('is read-only once it has expired offline', async () => {
    const airport = await createAirport();
    const task = await createTask(airport);
    const phone = await renderApp(airport.supervisor);
    phone.network.setOnline(false);
    storeSession(phone, airport.supervisor, { refreshExpiresAt: '2020-01-01T00:00:00Z' });

    await restartApp(phone, `/tasks/${task.id}`);

    expect(await screen.findByText('Read-only')).toBeOnTheScreen();
    expect(screen.queryByText('Mark done')).not.toBeOnTheScreen();
  });

  it('ends when the server refuses it', async () => {
    const { supervisor } = await createAirport();
    const phone = await renderApp(supervisor);
    await postJson(`${supervisor.serverUrl}/auth/logout`, { refreshToken: supervisor.tokens.refreshToken });

    await restartApp(phone);

    expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  });
});

it('leaves nothing cached for the next user after a sign-out', async () => {
  const airport = await createAirport();
  await createTask(airport);
  const phone = await renderApp(airport.supervisor);

  await signOut();
  await screen.findByLabelText('E-mail');

  expect(phone.services.cacheStorage.getAllKeys()).toEqual([]);
});
