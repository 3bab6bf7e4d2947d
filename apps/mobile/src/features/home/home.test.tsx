import { createAsset } from '@airfield/testing/factories/assets';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createSchedule } from '@airfield/testing/factories/schedules';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen, waitFor } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { press } from '../../../test/userActions.ts';

it('counts a finding as it arrives', async () => {
  const airport = await createAirport();
  await renderApp(airport.supervisor);

  await reportDiscrepancy(airport);

  expect(await screen.findByLabelText('New discrepancies: 1')).toBeOnTheScreen();
});

it('approves a work order in 2 taps', async () => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport);
  const phone = await renderApp(airport.supervisor);

  await press('Awaiting approval: 1');
  await press(`Approve ${workOrder.title}`);
  await waitUntilSynced(phone);

  expect(await airport.manager.list('work-orders')).toMatchObject([{ status: 'open' }]);
});

it('converts a new finding in 3 taps', async () => {
  const airport = await createAirport();
  await reportDiscrepancy(airport, { description: 'Hole in pavement', severity: 'high' });
  const phone = await renderApp(airport.supervisor);

  await press('Hole in pavement');
  await press('Convert to work order');
  await press('Submit for approval');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('work-orders')).toMatchObject([
    { title: 'Hole in pavement', category: 'Pavement', priority: 'high' },
  ]);
});

describe('the set-up steps', () => {
  it('leave Home once the airport has a map and a schedule', async () => {
    const airport = await createAirport();
    await createAsset(airport);
    await renderApp(airport.manager);
    await screen.findByText('Set up this airport');

    await createSchedule(airport);

    await waitFor(() => expect(screen.queryByText('Set up this airport')).toBeNull());
  });

  it('are hidden from a supervisor', async () => {
    const airport = await createAirport();

    await renderApp(airport.supervisor);

    expect(screen.queryByText('Set up this airport')).toBeNull();
  });
});
