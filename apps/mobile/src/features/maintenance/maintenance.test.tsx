import { createAsset } from '@airfield/testing/factories/assets';
import { advancePmWorkOrder, createMeter, createPmSchedule } from '@airfield/testing/factories/maintenance';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, openRoute, press } from '../../../test/userActions.ts';

it('creates a schedule', async () => {
  const airport = await createAirport();
  await createAsset(airport, { name: 'Regulator 7' });
  const phone = await renderApp(airport.manager, '/pm-schedules/new');

  await fillField('Title', 'Output test');
  await press(/^Asset:/);
  await fillField('Search assets', 'Regulator');
  await press('Regulator 7');
  await press('Choose a category');
  await press('Electrical');
  await press('Sub-category: None');
  await press('Regulators');
  await fillField('Repeat every', '90');
  await press('Save schedule');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('pm-schedules')).toMatchObject([
    { title: 'Output test', subCategory: 'Regulators', intervalDays: 90 },
  ]);
});

it('lists the next schedules offline, although they were never viewed', async () => {
  const airport = await createAirport();
  await createPmSchedule(airport, { title: 'Output test' });
  const phone = await renderApp(airport.maintenance);

  phone.network.setOnline(false);
  await openRoute('/pm-schedules');

  expect(await screen.findByText('Output test')).toBeOnTheScreen();
});

it('drops the sub-category when the category changes', async () => {
  const airport = await createAirport();
  const { id } = await createPmSchedule(airport, { category: 'Electrical', subCategory: 'Regulators' });
  const phone = await renderApp(airport.manager, `/pm-schedules/${id}/edit`);

  await press('Category: Electrical');
  await press('Signs');
  await press('Save schedule');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('pm-schedules')).toMatchObject([
    { category: 'Signs', subCategory: null },
  ]);
});

it('saves a lower reading offline once the replacement is confirmed', async () => {
  const airport = await createAirport();
  const meter = await createMeter(airport, { reading: 1000 });
  const phone = await renderApp(airport.maintenance, `/meters/${meter.id}`);
  phone.network.setOnline(false);

  await press('Add reading');
  await fillField('Reading', '12');
  await press('Save reading');
  await fireEvent(await screen.findByLabelText('The meter was replaced'), 'valueChange', true);
  await press('Save reading');
  await reconnectPhone(phone);

  expect(await airport.manager.get(`meters/${meter.id}`)).toMatchObject({
    readings: [{ reading: 1000 }, { reading: 12, isReplacement: true }],
  });
});

it('takes back a mistyped reading offline', async () => {
  const airport = await createAirport();
  const meter = await createMeter(airport, { reading: 1000 });
  const phone = await renderApp(airport.maintenance, `/meters/${meter.id}`);
  phone.network.setOnline(false);
  await press('Add reading');
  await fillField('Reading', '10100');
  await press('Save reading');
  await screen.findByText('+9,100');

  await press('Remove latest');
  await press('Remove reading');
  await reconnectPhone(phone);

  expect(await airport.manager.get(`meters/${meter.id}`)).toMatchObject({ readings: [{ reading: 1000 }] });
});

it('skips an occurrence whose work order was rejected', async () => {
  const airport = await createAirport();
  const schedule = await createPmSchedule(airport, { nextDue: '2020-01-01' });
  await advancePmWorkOrder(airport, schedule, 'rejected');
  const phone = await renderApp(airport.manager, `/pm-schedules/${schedule.id}`);

  await press('Skip');
  await fillField('Reason', 'Being replaced');
  await press('Skip this time');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('pm-occurrences')).toMatchObject([{ skipReason: 'Being replaced' }]);
});

it('opens the items behind a compliance row', async () => {
  const airport = await createAirport();
  await createPmSchedule(airport, { nextDue: '2020-01-01', subCategory: 'Regulators' });
  await renderApp(airport.manager, '/pm-schedules');

  await press('Compliance');
  await press('Electrical · Regulators');

  expect(await screen.findByText('Due 1 Jan 2020')).toBeOnTheScreen();
});

it('offers compliance to no supervisor', async () => {
  await renderApp((await createAirport()).supervisor, '/pm-schedules');
  await screen.findByText('Meters');

  expect(screen.queryByText('Compliance')).not.toBeOnTheScreen();
});
