import { postJson } from '@airfield/testing/apiClient';
import { createAsset } from '@airfield/testing/factories/assets';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createTask } from '@airfield/testing/factories/tasks';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createAirport,
  reconnectPhone,
  renderApp,
  restartApp,
  waitUntilSynced,
} from '../../../test/renderApp.tsx';
import { drawSignature, fillField, openRoute, press, signIn, signOut } from '../../../test/userActions.ts';

async function renameTask(task, title) {
  await openRoute(`/tasks/${task.id}/edit`);
  await fillField('Title', title);
  await press('Save task');
}

async function renameTaskOffline(title) {
  const airport = await createAirport();
  const task = await createTask(airport, { title: 'Original title' });
  const phone = await renderApp(airport.supervisor, '/tasks');
  phone.network.setOnline(false);
  await renameTask(task, title);
  return { airport, task, phone };
}

it('lands an edit once when the app is killed while its request is in flight', async () => {
  const airport = await createAirport();
  const task = await createTask(airport);
  const phone = await renderApp(airport.supervisor);
  const requestHandled = phone.network.withholdNextResponse(/^PATCH/);
  await renameTask(task, 'My title');
  await requestHandled;

  await restartApp(phone, '/sync');
  await screen.findByText('Everything is sent');

  expect(await airport.manager.list('tasks')).toMatchObject([{ title: 'My title', version: 2 }]);
});

it('lands two offline edits of one record without a conflict', async () => {
  const { airport, task, phone } = await renameTaskOffline('First title');
  await renameTask(task, 'Second title');

  await reconnectPhone(phone);

  expect(await airport.manager.list('tasks')).toMatchObject([{ title: 'Second title' }]);
});

it('warns that an unsent urgent change has alerted nobody', async () => {
  const phone = await renderApp((await createAirport()).supervisor, '/tasks/new');
  phone.network.setOnline(false);

  await fillField('Title', 'Close Taxiway C');
  await press('Urgent');
  await press('Save task');

  expect(await screen.findByText('Not sent. Nobody has been alerted yet.')).toBeOnTheScreen();
});

describe('a conflict', () => {
  async function openConflict() {
    const { airport, task, phone } = await renameTaskOffline('My title');
    await airport.manager.patch(`tasks/${task.id}`, { version: 1, title: 'Their title', priority: 'high' });
    await reconnectPhone(phone);
    await press('Conflict');
    return { airport, phone };
  }

  it('leaves a colleague\'s change to another field in place on "Keep my version"', async () => {
    const { airport, phone } = await openConflict();

    await press('Keep my version');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('tasks')).toMatchObject([{ title: 'My title', priority: 'high' }]);
  });

  it("drops the edit when the user picks the colleague's value", async () => {
    await openConflict();

    await press('Their title');
    await press('Keep their version');

    expect(await screen.findByRole('heading', { name: 'Their title' })).toBeOnTheScreen();
  });
});

it('names the surface that a colleague moved a pin to', async () => {
  const airport = await createAirport();
  const geometry = {
    type: 'LineString',
    coordinates: [
      [-105, 40],
      [-105, 40.01],
    ],
  };
  await createAsset(airport, { layer: 'Taxiways', name: 'Taxiway Q', geometry });
  const { id, version } = await reportDiscrepancy(airport);
  const phone = await renderApp(airport.supervisor, `/discrepancies/${id}/edit`);
  phone.network.setOnline(false);
  await fillField('Description', 'Deeper than reported');
  await press('Save discrepancy');
  await airport.manager.patch(`discrepancies/${id}`, { version, lat: 40.005, lng: -105 });

  await reconnectPhone(phone);
  await openRoute(`/discrepancies/${id}`);

  expect(await screen.findByText(/Pin on the map to “Taxiway Q”/)).toBeOnTheScreen();
});

it("keeps a form open and says why when the phone's storage is full", async () => {
  const phone = await renderApp((await createAirport()).supervisor, '/tasks/new');
  await fillField('Title', 'Close Taxiway C');
  phone.services.durableStorage.setItem = () => {
    throw new Error('database or disk is full');
  };

  await press('Save task');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Close Taxiway C');
});

it('shows an edit to a record deleted meanwhile as rejected, with its text', async () => {
  const { airport, task, phone } = await renameTaskOffline('My title');
  await airport.manager.delete(`tasks/${task.id}`);

  await reconnectPhone(phone);
  await press('1 change needs your decision.');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('Title: My title')).toBeOnTheScreen();
});

it('does not close a resubmitted work order with an offline signature', async () => {
  const airport = await createAirport();
  const { id } = await createWorkOrder(airport, { status: 'in_review' });
  const phone = await renderApp(airport.supervisor, `/work-orders/${id}`);
  phone.network.setOnline(false);
  await press('Sign and close');
  await drawSignature();
  await press('Confirm signature');
  await airport.manager.post(`work-orders/${id}/send-back`, { reason: 'Lamp still flickers' });
  await airport.field.post(`work-orders/${id}/submit`, { completionNote: 'Replaced the transformer.' });

  await reconnectPhone(phone);
  await screen.findByText('Conflict');

  expect(await airport.manager.get(`work-orders/${id}`)).toMatchObject({ status: 'in_review' });
});

describe('the queue', () => {
  it('survives an airport switch', async () => {
    const { airport, task, phone } = await renameTaskOffline('My title');
    const otherAirport = await createAirport({ name: 'Heron Bay' });
    await otherAirport.addMember({ role: 'supervisor', email: airport.supervisor.tokens.user.email });
    await airport.manager.patch(`tasks/${task.id}`, { version: 1, priority: 'high' });
    await reconnectPhone(phone);

    await openRoute('/airports');
    await press('Heron Bay');
    await screen.findByLabelText('Heron Bay. Switch airport');
    await press('1 change needs your decision.');
    await press('Compare');
    await press('Keep my version');
    await screen.findByText('Everything is sent');

    expect(await airport.manager.list('tasks')).toMatchObject([{ title: 'My title' }]);
  });

  it('survives an expired session', async () => {
    const { airport, phone } = await renameTaskOffline('My title');
    const { serverUrl, tokens } = airport.supervisor;
    await postJson(`${serverUrl}/auth/logout`, { refreshToken: tokens.refreshToken });

    phone.network.setOnline(true);
    await signIn(airport.supervisor);

    await waitFor(async () =>
      expect(await airport.manager.list('tasks')).toMatchObject([{ title: 'My title' }]),
    );
  });

  it("never goes out under another user's token", async () => {
    const { airport, phone } = await renameTaskOffline('My title');
    await signOut();

    phone.network.setOnline(true);
    await signIn(airport.manager);
    await press(airport.name);
    await waitUntilSynced(phone);

    expect(await airport.manager.list('tasks')).toMatchObject([{ title: 'Original title' }]);
  });

  it('is named in the sign-out warning', async () => {
    await renameTaskOffline('My title');

    await openRoute('/more');
    await press('Sign out');

    expect(await screen.findByText('Sign out with 1 unsent change?')).toBeOnTheScreen();
  });
});
