import { createContact, createLease } from '@airfield/testing/factories/directory';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, openRoute, press } from '../../../test/userActions.ts';

async function chooseTerm(startDate, endDate) {
  await press('First day: Choose a date');
  await fillField('Picker', startDate);
  await press('Last day: Choose a date');
  await fillField('Picker', endDate);
}

it('calls a contact from the list', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const airport = await createAirport();
  await createContact(airport, { name: 'Jo Whitfield', phone: '(303) 555-0142' });
  await renderApp(airport.supervisor, '/directory');

  await press('Call Jo Whitfield');

  expect(openUrl).toHaveBeenCalledWith('tel:3035550142');
});

it('syncs a contact, a property and their lease that were made offline', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.supervisor, '/contacts/new');
  phone.network.setOnline(false);

  await fillField('Name', 'Jo Whitfield');
  await press('Save contact');
  await openRoute('/properties/new');
  await fillField('Name', 'Hangar 6');
  await press('Save property');
  await openRoute('/leases/new');
  await press('Choose a property');
  await press('Hangar 6');
  await press('Tenant: No tenant recorded');
  await press('Jo Whitfield');
  await chooseTerm('2027-01-01', '2027-12-31');
  await fillField('Rent', '1250,50');
  await press('Save lease');
  await reconnectPhone(phone);

  expect(await airport.manager.list('leases?search=Whitfield')).toMatchObject([
    { propertyName: 'Hangar 6', rentCents: 125_050 },
  ]);
});

it('adds a property from the lease form', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.supervisor, '/leases/new');

  await press('Choose a property');
  await fillField('Search properties', 'Hangar 6');
  await press('Add this property');
  await chooseTerm('2027-01-01', '2027-12-31');
  await press('Save lease');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('leases')).toMatchObject([{ propertyName: 'Hangar 6' }]);
});

it('renews a lease on the same conditions', async () => {
  const airport = await createAirport();
  const { id } = await createLease(airport, {
    startDate: '2024-01-01',
    endDate: '2024-12-31',
    rentCents: 900,
  });
  const phone = await renderApp(airport.supervisor, `/leases/${id}`);

  await press('Renew lease');
  await press('Save lease');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('leases')).toContainEqual(
    expect.objectContaining({ startDate: '2025-01-01', endDate: '2025-12-31', rentCents: 900 }),
  );
});

it('warns of an overlap before the lease is saved', async () => {
  const airport = await createAirport();
  const { propertyId } = await createLease(airport, { endDate: '2027-12-31' });
  await renderApp(airport.supervisor, `/leases/new?propertyId=${propertyId}`);

  await chooseTerm('2027-12-01', '2028-11-30');

  expect(await screen.findByText('Overlaps another lease of this property')).toBeOnTheScreen();
});

it('names the lease that keeps a contact from being deleted', async () => {
  const airport = await createAirport();
  const contact = await createContact(airport);
  await createLease(airport, { tenantContactId: contact.id });
  await renderApp(airport.supervisor, `/contacts/${contact.id}`);

  await press('More actions');
  await press('Delete contact');
  await press('Delete');
  await press('1 change needs your decision.');

  expect(await screen.findByText(/used by the lease of Hangar 19/)).toBeOnTheScreen();
});

it('removes a lease from its open screen when a colleague deletes it', async () => {
  const airport = await createAirport();
  const lease = await createLease(airport);
  await renderApp(airport.supervisor, `/leases/${lease.id}`);

  await airport.manager.delete(`leases/${lease.id}`);

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
