import { createTask } from '@airfield/testing/factories/tasks';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen } from '@testing-library/react-native';
import {
  createAirport,
  launchApp,
  renderApp,
  restartApp,
  waitUntilSynced,
} from '../../../test/renderApp.tsx';
import { press } from '../../../test/userActions.ts';

async function createTasks(airport, taskCount) {
  for (let createdCount = 0; createdCount < taskCount; createdCount += 50) {
    await Promise.all(Array.from({ length: 50 }, () => createTask(airport)));
  }
}

it('starts cold and opens a cached screen while no request is answered', async () => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport);
  const phone = await renderApp(airport.supervisor);
  phone.services.fetch = () => new Promise(() => undefined);

  await restartApp(phone);
  await press('Awaiting approval: 1');

  expect(await screen.findByLabelText(`Approve ${workOrder.title}`)).toBeOnTheScreen();
});

describe('a start with a cache that is an hour old', () => {
  async function stopAppForAnHour({ services: { cacheStorage } }) {
    await screen.unmount();
    const updatedAtMs = Date.now() - 60 * 60_000;
    for (const key of cacheStorage.getAllKeys())
      cacheStorage.setItem(key, cacheStorage.getItem(key).replace(/(?<="dataUpdatedAt":)\d+/, updatedAtMs));
  }

  it('downloads an active set once', async () => {
    const airport = await createAirport();
    const phone = await renderApp(airport.supervisor);
    await stopAppForAnHour(phone);
    phone.network.requests.length = 0;

    await launchApp(phone);
    await waitUntilSynced(phone);

    expect(phone.network.requests.filter((request) => request.includes('/work-orders?'))).toHaveLength(1);
  });

  it('catches up on a network that blocks WebSockets', async () => {
    const airport = await createAirport();
    const phone = await renderApp(airport.supervisor);
    await stopAppForAnHour(phone);
    await createTask(airport);
    phone.services.createWebSocket = (url) => phone.network.services.createWebSocket(`${url}/blocked`);

    await launchApp(phone);

    expect(await screen.findByLabelText('Open tasks: 1')).toBeOnTheScreen();
  });
});

describe('one live change with a long list open', () => {
  async function openLongList() {
    const airport = await createAirport();
    await Promise.all(Array.from({ length: 40 }, () => createWorkOrder(airport, { priority: 'low' })));
    await createWorkOrder(airport, { title: 'Unchanged row', priority: 'urgent' });
    const { id, version } = await createWorkOrder(airport, { priority: 'urgent' });
    const phone = await renderApp(airport.supervisor, '/work-orders');

    async function changeOneRow() {
      await airport.manager.patch(`work-orders/${id}`, { version, title: 'Changed row' });
      await screen.findByText('Changed row');
      await waitUntilSynced(phone);
    }
    return { phone, changeOneRow };
  }

  it('takes at most 3 requests', async () => {
    const { phone, changeOneRow } = await openLongList();
    const previousRequestCount = phone.network.requests.length;

    await changeOneRow();

    expect(phone.network.requests.length - previousRequestCount).toBeLessThanOrEqual(3);
  });

  it('renders no other row again', async () => {
    const { changeOneRow } = await openLongList();
    // Each render of a Text builds a new style array.
    const previousStyle = screen.getByText('Unchanged row').props.style;

    await changeOneRow();

    expect(screen.getByText('Unchanged row').props.style).toBe(previousStyle);
  });
});

it('takes at most 20 requests for a burst of 500 changes', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.supervisor);
  const previousRequestCount = phone.network.requests.length;

  await createTasks(airport, 500);
  await screen.findByLabelText('Open tasks: 500');

  expect(phone.network.requests.length - previousRequestCount).toBeLessThanOrEqual(20);
});
