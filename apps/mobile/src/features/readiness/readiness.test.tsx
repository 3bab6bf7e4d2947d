import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createNotam } from '@airfield/testing/factories/notams';
import { createStrike } from '@airfield/testing/factories/wildlife';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('shows a missing NOTAM at once, and clears it when the NOTAM is recorded', async () => {
  const airport = await createAirport();
  await renderApp(airport.supervisor, '/readiness');
  await screen.findByText('No gaps found');
  await reportDiscrepancy(airport, { notamRequired: true });

  await press('NOTAM missing');
  await press('Air carriers must be told');
  await fillField('Text', 'TWY C CLSD');
  await press('Save NOTAM');
  await screen.findByText('In effect');
  await press('Back');

  expect(await screen.findByText('No gaps found')).toBeOnTheScreen();
});

it('clears a NOTAM that outlived its repair when its cancellation is recorded', async () => {
  const airport = await createAirport();
  const { id } = await reportDiscrepancy(airport);
  await createNotam(airport, { discrepancyId: id });
  await airport.supervisor.post(`discrepancies/${id}/correct`, { correctiveAction: 'Patched.' });
  await renderApp(airport.supervisor, '/readiness');

  await press('NOTAM still active after the repair');
  await press('Record cancellation');
  await press('Mark cancelled');
  await press('Back');

  expect(await screen.findByText('No gaps found')).toBeOnTheScreen();
});

it('gives one note to all items of one kind, and to no other', async () => {
  const airport = await createAirport();
  await reportDiscrepancy(airport, { notamRequired: true });
  await createStrike(airport, { species: 'Osprey', count: 2 });
  await createStrike(airport, { species: 'Mallard', count: 2 });
  const phone = await renderApp(airport.supervisor, '/readiness');

  await press(/^Acknowledge: Osprey/);
  await fillField('Note for the inspector', 'Assessed in May.');
  await fireEvent(screen.getByLabelText('Also for 1 similar item'), 'valueChange', true);
  await press('Save note');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('readiness')).toMatchObject([
    { code: 'missing_notam', acknowledgement: null },
    { acknowledgement: { note: 'Assessed in May.' } },
    { acknowledgement: { note: 'Assessed in May.' } },
  ]);
});

it('sends an acknowledgement that was written offline', async () => {
  const airport = await createAirport();
  await reportDiscrepancy(airport, { notamRequired: true });
  const phone = await renderApp(airport.supervisor, '/readiness');
  await press(/^Acknowledge: /);
  phone.network.setOnline(false);

  await fillField('Note for the inspector', 'The tower filed it.');
  await press('Save note');
  await screen.findByText('Acknowledged');
  phone.network.setOnline(true);
  await waitUntilSynced(phone);

  expect(await airport.manager.list('readiness')).toMatchObject([
    { acknowledgement: { note: 'The tower filed it.' } },
  ]);
});
