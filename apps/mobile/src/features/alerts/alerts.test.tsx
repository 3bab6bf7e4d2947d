import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { press } from '../../../test/userActions.ts';

it("opens a live alert's record from its toast", async () => {
  const airport = await createAirport();
  await renderApp(airport.supervisor, '/more');

  await reportDiscrepancy(airport, { severity: 'high' });
  await press('High discrepancy');

  expect(await screen.findByLabelText('Convert to work order')).toBeOnTheScreen();
});

it('marks an alert read when it is opened', async () => {
  const airport = await createAirport();
  await reportDiscrepancy(airport);
  const phone = await renderApp(airport.supervisor, '/alerts');

  await press('New discrepancy');
  await waitUntilSynced(phone);

  expect(await airport.supervisor.list('alerts')).toMatchObject([{ read: true }]);
});

it('marks all read offline without covering an alert that arrives meanwhile', async () => {
  const airport = await createAirport();
  await reportDiscrepancy(airport, { description: 'Seen' });
  const phone = await renderApp(airport.supervisor, '/alerts');
  phone.network.setOnline(false);

  await press('Mark all read');
  await reportDiscrepancy(airport, { description: 'Not seen' });
  await reconnectPhone(phone);

  expect(await airport.supervisor.list('alerts')).toMatchObject([
    { body: 'Not seen', read: false },
    { body: 'Seen', read: true },
  ]);
});
