import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { startInspection } from '@airfield/testing/factories/inspections';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('triages a discrepancy', async () => {
  const airport = await createAirport();
  const { id } = await reportDiscrepancy(airport);
  const phone = await renderApp(airport.supervisor, `/discrepancies/${id}`);

  await press('Triage');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('discrepancies')).toMatchObject([{ status: 'triaged' }]);
});

it.each([
  ['Dismiss', 'Reason', 'Dismiss discrepancy', { dismissalReason: 'Swept up' }],
  ['Fixed on the spot?', 'What was done', 'Mark corrected', { correctiveAction: 'Swept up' }],
])('"%s" sends its text', async (action, fieldLabel, submitLabel, expected) => {
  const airport = await createAirport();
  const { id } = await reportDiscrepancy(airport);
  const phone = await renderApp(airport.supervisor, `/discrepancies/${id}`);

  await press(action);
  await fillField(fieldLabel, 'Swept up');
  await press(submitLabel);
  await waitUntilSynced(phone);

  expect(await airport.manager.list('discrepancies')).toMatchObject([expected]);
});

it('voids a Part 139 discrepancy with a reason', async () => {
  const airport = await createAirport();
  const inspection = await startInspection(airport, { part139: true });
  const { id } = await reportDiscrepancy(airport, { inspectionId: inspection.id });
  const phone = await renderApp(airport.supervisor, `/discrepancies/${id}`);

  await press('More actions');
  await press('Void discrepancy');
  await fillField('Reason', 'Entered twice');
  await press('Void');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('discrepancies')).toEqual([]);
});
