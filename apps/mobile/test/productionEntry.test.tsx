import { createTask } from '@airfield/testing/factories/tasks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { clearDeviceStorage, setInitialUrl, uninstallApp } from './nativeModules.cjs';
import { createAirport } from './renderApp.tsx';
import { fillField, openRoute, press, signIn } from './userActions.ts';

// The entry uses native modules as it loads, so it cannot be a hoisted import.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index.tsx');

/** Renders the component that the entry registered, as the native host does. */
async function launchApp(initialUrl: string | null = null) {
  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const RootComponent = getRootComponent();
  setInitialUrl(initialUrl);
  await render(<RootComponent />);
}

async function launchAndSignIn() {
  const airport = await createAirport();
  await launchApp();
  await fillField('Server address', airport.supervisor.serverUrl);
  await signIn(airport.supervisor);
  await press(airport.name);
  await screen.findByLabelText('Home tab');
  return airport;
}

/** MapLibre mounts its native view after the first layout, which Jest does not compute. */
async function reportLayouts() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  for (const view of screen.container.queryAll(({ props }) => props.onLayout))
    await fireEvent(view, 'layout', { nativeEvent: { layout } });
}

beforeEach(clearDeviceStorage);

it('signs in and shows Home', async () => {
  await launchAndSignIn();

  expect(await screen.findByText('Nothing needs attention.')).toBeOnTheScreen();
});

it('opens a link on a cold start', async () => {
  const task = await createTask(await launchAndSignIn(), { title: 'Escort paint crew' });
  await screen.unmount();

  await launchApp(`airfield://tasks/${task.id}`);

  expect(await screen.findByRole('heading', { name: 'Escort paint crew' })).toBeOnTheScreen();
});

it('opens a link that React Native is slow to report', async () => {
  await launchAndSignIn();
  await screen.unmount();
  jest.mocked(Linking.getInitialURL).mockReturnValueOnce(new Promise(() => undefined));

  await launchApp('airfield://sync');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('ignores a session that the keychain kept through a reinstall', async () => {
  await launchAndSignIn();
  await screen.unmount();
  uninstallApp();

  await launchApp();

  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});

it('restores a draft from SQLite after a restart', async () => {
  await launchAndSignIn();
  await openRoute('/tasks/new');
  await fillField('Title', 'Escort paint crew');
  await screen.unmount();

  await launchApp('airfield://tasks/new');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Escort paint crew');
});

it('renders the native map with its layers', async () => {
  await launchAndSignIn();

  await press('Map tab');
  await reportLayouts();

  expect(screen.container.queryAll(({ type }) => type === 'MLRNLayer')).not.toHaveLength(0);
});
