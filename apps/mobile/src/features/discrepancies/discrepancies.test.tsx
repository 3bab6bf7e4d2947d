import { createAsset } from '@airfield/testing/factories/assets';
import { convertDiscrepancy, reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { startInspection } from '@airfield/testing/factories/inspections';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { tapMap } from '../../../test/testMap.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('asks in triage whether air carriers must be told', async () => {
  const airport = await createAirport();
  const { id } = await reportDiscrepancy(airport);
  const phone = await renderApp(airport.supervisor, `/discrepancies/${id}`);

  await press('Triage');
  await press('Yes, it needs a NOTAM');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('discrepancies')).toMatchObject([
    { status: 'triaged', notamRequired: true },
  ]);
});

it('takes a light out of service from its discrepancy', async () => {
  const airport = await createAirport();
  const light = await createAsset(airport, { layer: 'Runway edge lights' });
  const phone = await renderApp(airport.supervisor, `/discrepancies/new?assetId=${light.id}`);

  await fillField('Description', 'Lamp dark');
  await fireEvent(screen.getByLabelText('This light is out'), 'valueChange', true);
  await press('Report discrepancy');
  await waitUntilSynced(phone);

  expect(await airport.manager.get(`assets/${light.id}`)).toMatchObject({ status: 'out_of_service' });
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

it('dismisses with a suggested reason', async () => {
  const airport = await createAirport();
  const { id } = await reportDiscrepancy(airport);
  const phone = await renderApp(airport.supervisor, `/discrepancies/${id}`);

  await press('Dismiss');
  await press('Within limits');
  await press('Dismiss discrepancy');
  await waitUntilSynced(phone);

  expect(await airport.manager.get(`discrepancies/${id}`)).toMatchObject({
    dismissalReason: 'Within limits',
  });
});

it('raises the severity in the edit form', async () => {
  const airport = await createAirport();
  const { id } = await reportDiscrepancy(airport, { severity: 'low' });
  const phone = await renderApp(airport.supervisor, `/discrepancies/${id}`);

  await press('More actions');
  await press('Edit discrepancy');
  await press('High');
  await press('Save discrepancy');
  await waitUntilSynced(phone);

  expect(await airport.manager.get(`discrepancies/${id}`)).toMatchObject({ severity: 'high' });
});

it('saves a pin of which only the longitude changed', async () => {
  const airport = await createAirport();
  const { id } = await reportDiscrepancy(airport, { lat: 40, lng: -105 });
  const phone = await renderApp(airport.supervisor, `/discrepancies/${id}/edit`);

  await press('Location: Change on the map');
  await tapMap([-105.001, 40]);
  await press('Use this pin');
  await press('Save discrepancy');
  await waitUntilSynced(phone);

  expect(await airport.manager.get(`discrepancies/${id}`)).toMatchObject({ lat: 40, lng: -105.001 });
});

it('replaces the conversion form once a colleague has converted the discrepancy', async () => {
  const airport = await createAirport();
  const discrepancy = await reportDiscrepancy(airport);
  await renderApp(airport.manager, `/discrepancies/${discrepancy.id}/convert`);

  await convertDiscrepancy(airport, discrepancy);

  expect(await screen.findByText('Already converted')).toBeOnTheScreen();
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

it('reports a discrepancy with its pin and the nearest asset', async () => {
  const airport = await createAirport();
  const asset = await createAsset(airport, { geometry: { type: 'Point', coordinates: [-105, 40] } });
  const phone = await renderApp(airport.supervisor, '/discrepancies/new');

  await fillField('Description', 'Windsock torn');
  await press('Location: Place on the map');
  await tapMap([-105, 40.0001]);
  await press('Use this pin');
  await press('Report discrepancy');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('discrepancies')).toMatchObject([
    { lat: 40.0001, assetId: asset.id, inspectionId: null },
  ]);
});

it('adds a report to the open discrepancy beside it', async () => {
  const airport = await createAirport();
  const asset = await createAsset(airport, { geometry: { type: 'Point', coordinates: [-105, 40] } });
  await reportDiscrepancy(airport, { lat: 40.0001, lng: -105 });
  const phone = await renderApp(airport.supervisor, `/discrepancies/new?assetId=${asset.id}`);

  await fillField('Description', 'Wider than yesterday');
  await press('Add to that discrepancy');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('discrepancies')).toMatchObject([
    { comments: [{ body: 'Wider than yesterday' }] },
  ]);
});

it('warns while a high discrepancy is unsent', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.supervisor, '/discrepancies/new');
  phone.network.setOnline(false);

  await fillField('Description', 'Hole in the runway');
  await press('High');
  await press('Report discrepancy');

  expect(await screen.findByText('Not sent. Nobody has been alerted yet.')).toBeOnTheScreen();
});
