import { screen } from '@testing-library/react-native';
import {
  createAirport,
  reconnectPhone,
  renderApp,
  restartApp,
  waitUntilSynced,
} from '../../../test/renderApp.tsx';
import { createTestPhone } from '../../../test/testPhone.tsx';
import { fillField, press } from '../../../test/userActions.ts';
import { createServerSpeciesIdentifier } from '../../api/serverSpeciesIdentifier.ts';

async function openPicker(services = {}) {
  const airport = await createAirport();
  const phone = createTestPhone();
  Object.assign(phone.services, services);
  await renderApp(airport.supervisor, '/wildlife-events/new', phone);
  await press(/^Species: Search/);
  return { airport, phone };
}

async function identifyPhoto(phone) {
  phone.media.selectFiles([{ fileName: 'goose.png' }]);
  await press('Identify from a photo');
  await press('Choose from library');
}

it('finds a species by its FAA code after an offline restart', async () => {
  const phone = await renderApp((await createAirport()).supervisor);
  phone.network.setOnline(false);
  await restartApp(phone, '/species');

  await fillField('Search by name or FAA code', 'k2001');

  expect(await screen.findByText('Osprey')).toBeOnTheScreen();
});

it('logs a species that was added offline', async () => {
  const { airport, phone } = await openPicker();
  phone.network.setOnline(false);

  await fillField('Search by name or FAA code', 'Elk');
  await press('Add a species');
  await press('Choose a group');
  await fillField('Search', 'hoofed');
  await press('Hoofed mammals');
  await fillField('FAA code', '1g21');
  await press('Add species');
  await press('Elk');
  await press('Save sighting');
  await reconnectPhone(phone);

  expect(await airport.manager.list('wildlife-events')).toMatchObject([
    { species: 'Elk', speciesCode: '1G21' },
  ]);
});

describe('identification', () => {
  it('saves the confirmed suggestion with its photo', async () => {
    const { airport, phone } = await openPicker();

    await identifyPhoto(phone);
    await press('Confirm Snow goose');
    await press('Save sighting');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('wildlife-events')).toMatchObject([
      { species: 'Snow goose', media: [{ fileName: 'goose.png' }] },
    ]);
  });

  it('chooses no species without a confirmation', async () => {
    const { phone } = await openPicker();
    await identifyPhoto(phone);
    await screen.findByText('Demo suggestions (fixed list)');

    await press('Close');
    await press('Save sighting');

    expect(await screen.findByText('Choose a species.')).toBeOnTheScreen();
  });

  it('reads "Not sure" at low confidence', async () => {
    const identifier = { name: 'Test', identify: async () => [{ species: 'Killdeer', confidence: 0.49 }] };
    const { phone } = await openPicker({ createSpeciesIdentifier: () => identifier });

    await identifyPhoto(phone);

    expect(await screen.findByText('Not sure')).toBeOnTheScreen();
  });

  it('is not offered while species_id is off', async () => {
    await openPicker({ createSpeciesIdentifier: createServerSpeciesIdentifier });

    await screen.findByText('Unknown bird');

    expect(screen.queryByText('Identify from a photo')).toBeNull();
  });

  it("shows the server's refusal if the cached flag is outdated", async () => {
    const { phone } = await openPicker({
      createSpeciesIdentifier: (api) => createServerSpeciesIdentifier(api, { species_id: true }),
    });

    await identifyPhoto(phone);

    expect(await screen.findByText(/^This server cannot identify species/)).toBeOnTheScreen();
  });
});
