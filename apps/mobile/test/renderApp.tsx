import path from 'node:path';
import { createTestAirport, type AirportFixture, type TestAirport } from '@airfield/testing/airports';
import type { ApiClient } from '@airfield/testing/apiClient';
import { render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppProviders } from '../src/features/shell/AppProviders.tsx';
import { createTestPhone, storeSession, type TestPhone } from './testPhone.tsx';

/** A response can lead to another request a few timer ticks later. */
const REQUIRED_IDLE_POLL_COUNT = 3;
const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');

export function createAirport(fixture?: AirportFixture): Promise<TestAirport> {
  return createTestAirport(String(process.env.SERVER_URL), fixture);
}

/** Starts the app on its real routes. `renderRouter` is not used because it turns on fake timers. */
export async function launchApp(phone: TestPhone, route = '/'): Promise<void> {
  await render(
    <AppProviders services={phone.services}>
      <ExpoRoot context={getMockContext(ROUTE_DIRECTORY)} location={route} />
    </AppProviders>,
  );
}

/** Kills the app and starts it again from the phone's storage. */
export async function restartApp(phone: TestPhone, route = '/'): Promise<void> {
  await screen.unmount();
  await launchApp(phone, route);
}

/** Resolves once the app is live and has no request in flight. */
export async function waitUntilSynced({ network }: TestPhone): Promise<void> {
  let idlePollCount = 0;
  await waitFor(
    () => {
      idlePollCount = network.isIdle() ? idlePollCount + 1 : 0;
      if (idlePollCount < REQUIRED_IDLE_POLL_COUNT)
        throw new Error('the app is not connected, or is still sending requests');
    },
    { interval: 20 },
  );
}

/** Starts the app on a new phone, signed in as `client`, and waits until it has loaded its data. */
export async function renderApp(
  client: ApiClient,
  route = '/',
  phone = createTestPhone(),
): Promise<TestPhone> {
  storeSession(phone, client);
  await launchApp(phone, route);
  await waitUntilSynced(phone);
  return phone;
}

export async function reconnectPhone(phone: TestPhone): Promise<void> {
  phone.network.setOnline(true);
  await waitUntilSynced(phone);
}
