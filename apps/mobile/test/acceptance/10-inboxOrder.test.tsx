import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp } from '../renderApp.tsx';

it('acceptance check 10: one unread alert is listed before two newer read ones', async () => {
  const airport = await createAirport();
  await reportDiscrepancy(airport, { description: 'Finding 1' });
  await reportDiscrepancy(airport, { description: 'Finding 2' });
  await reportDiscrepancy(airport, { description: 'Finding 3' });
  const [third, second] = await airport.supervisor.list('alerts');
  await airport.supervisor.post(`alerts/${third.id}/read`);
  await airport.supervisor.post(`alerts/${second.id}/read`);

  await renderApp(airport.supervisor, '/alerts');

  const rows = await screen.findAllByText(/^Finding \d$/);
  expect(rows.map((row) => row.props.children)).toEqual(['Finding 1', 'Finding 3', 'Finding 2']);
});
