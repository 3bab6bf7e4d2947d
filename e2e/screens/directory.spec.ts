import { signInAs, test } from '../support/fixtures.ts';

test('contacts', async ({ app }) => {
  await app.openPath('/directory', await signInAs('supervisor'));
  await app.captureScreen('contacts', 'Owen Brandt');

  await app.press('Owen Brandt');
  await app.captureScreen('contact', 'Hangar 1');

  await app.press('More actions');
  await app.press('Edit contact');
  await app.captureScreen('contact-edit', 'Save contact');
});

test('properties and leases', async ({ app }) => {
  await app.openPath('/directory', await signInAs('manager'));
  await app.press('Leases');
  await app.captureScreen('leases', 'Hangar 2');

  await app.press('Properties');
  await app.captureScreen('properties', 'Hangar 5');

  await app.press('Hangar 2');
  await app.captureScreen('property', 'Lease history');

  await app.press('More actions');
  await app.press('Edit property');
  await app.captureScreen('property-edit', 'Save property');

  await app.press('Close');
  await app.press('Pawnee Flight School');
  await app.captureScreen('lease', 'Documents');

  await app.press('More actions');
  await app.press('Edit lease');
  await app.captureScreen('lease-edit', 'Save lease');
});

test('an empty directory', async ({ app, airport }) => {
  await app.openPath('/directory', airport.manager);
  await app.captureScreen('directory-empty', 'Add a contact');

  await app.press('Add a contact');
  await app.captureScreen('contact-new', 'Save contact');

  await app.openPath('/properties/new');
  await app.captureScreen('property-new', 'Save property');

  await app.openPath('/leases/new');
  await app.press('Save lease');
  await app.captureScreen('lease-new-invalid', 'Choose a property.');

  await app.press('Choose a property');
  await app.fillField('Search properties', 'Hangar 6');
  await app.captureScreen('lease-new-property', 'Add this property');
});
