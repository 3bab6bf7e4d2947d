import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { drawSignature, fillField, press } from '../../../test/userActions.ts';

it('carries a work order from approval to closed offline, which corrects its discrepancy', async () => {
  const airport = await createAirport();
  const workOrder = await convertDiscrepancy(airport, await reportDiscrepancy(airport));
  const phone = await renderApp(airport.supervisor, `/work-orders/${workOrder.id}`);
  phone.network.setOnline(false);

  await press('Approve');
  await press('Assign');
  await press('Sam Reyes');
  await press('Submit for review');
  await fillField('What was done', 'Patched and swept.');
  await press('Submit');
  await press('Sign and close');
  await drawSignature();
  await press('Confirm signature');
  await reconnectPhone(phone);

  expect(await airport.manager.list('discrepancies')).toMatchObject([
    { status: 'corrected', correctiveAction: 'Patched and swept.' },
  ]);
});

it.each([
  ['pending_approval', 'Reject', 'Reason', 'Reject work order', { rejectionReason: 'See me' }],
  ['in_review', 'Send back', 'What still needs doing', 'Send back to assignee', { sendBackReason: 'See me' }],
])('at %s, "%s" sends its reason', async (status, action, fieldLabel, submitLabel, expected) => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport, { status });
  const phone = await renderApp(airport.supervisor, `/work-orders/${workOrder.id}`);

  await press(action);
  await fillField(fieldLabel, 'See me');
  await press(submitLabel);
  await waitUntilSynced(phone);

  expect(await airport.manager.list('work-orders')).toMatchObject([expected]);
});

it('starts from the earlier note when sent-back work is submitted again', async () => {
  const airport = await createAirport();
  const { id, completionNote } = await createWorkOrder(airport, { status: 'in_review' });
  await airport.manager.post(`work-orders/${id}/send-back`, { reason: 'Still dark' });
  await renderApp(airport.maintenance, `/work-orders/${id}`);

  await press('Submit for review');

  expect(screen.getByLabelText('What was done')).toHaveDisplayValue(completionNote);
});

it('closes the rejection sheet when a colleague approves', async () => {
  const airport = await createAirport();
  const { id, version } = await createWorkOrder(airport);
  await renderApp(airport.supervisor, `/work-orders/${id}`);
  await press('Reject');

  await airport.manager.post(`work-orders/${id}/approve`, { version });
  await screen.findByText('Assign');

  expect(screen.queryByText('Reject work order')).not.toBeOnTheScreen();
});

it('leads from a search to the tab that holds its match', async () => {
  const airport = await createAirport();
  await createWorkOrder(airport, { title: 'Replace windsock', status: 'closed' });
  await renderApp(airport.supervisor, '/work-orders');

  await press('Search work orders');
  await fillField('Number, title or location', 'windsock');
  await press('Go to Closed');

  expect(await screen.findByText('Replace windsock')).toBeOnTheScreen();
});

it('offers a maintenance lead no approval', async () => {
  const airport = await createAirport();
  const workOrder = await createWorkOrder(airport);

  await renderApp(airport.maintenance, '/work-orders');
  await screen.findByText(workOrder.title);

  expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
});
