import { createAsset } from '@airfield/testing/factories/assets';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { reportFod } from '@airfield/testing/factories/fod';
import { reportHazard } from '@airfield/testing/factories/hazards';
import { createNotam } from '@airfield/testing/factories/notams';
import { createSighting } from '@airfield/testing/factories/wildlife';
import { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import {
  createAirport,
  reconnectPhone,
  renderApp,
  restartApp,
  waitUntilSynced,
} from '../../../test/renderApp.tsx';
import { scanCode, tapMap } from '../../../test/testMap.tsx';
import { fillField, press } from '../../../test/userActions.ts';
import { listDesignatorCandidates } from '../map/signCandidates.ts';
import { syncLayers } from './layerCache.ts';
import { searchAssets } from './searchAssets.ts';
import { listFormattedAttributes } from './shownAttributes.ts';

const PIN = { type: 'Point', coordinates: [-105, 40] };

async function renderWithAsset(route) {
  const airport = await createAirport();
  const asset = await createAsset(airport);
  const phone = await renderApp(airport.supervisor, route.replace(':id', asset.id));
  return { airport, asset, phone };
}

it('shows a discrepancy on the map as it is reported', async () => {
  const { airport } = await renderWithAsset('/map');

  await reportDiscrepancy(airport, { description: 'Ruts in the grass', lat: 40, lng: -105 });

  expect(await screen.findByLabelText('Ruts in the grass')).toBeOnTheScreen();
});

it('shows recent wildlife on the map on request', async () => {
  const { airport } = await renderWithAsset('/map');
  await createSighting(airport, { geometry: PIN });

  await press('Wildlife');

  expect(await screen.findByLabelText('Canada goose sighting')).toBeOnTheScreen();
});

it('shows debris on the map as it is reported', async () => {
  const { airport } = await renderWithAsset('/map');

  await reportFod(airport, { item: 'Steel bolt', location: PIN });

  expect(await screen.findByLabelText('Steel bolt')).toBeOnTheScreen();
});

it('shows open hazards on the map on request', async () => {
  const { airport } = await renderWithAsset('/map');
  await reportHazard(airport, { title: 'Blind road crossing', location: PIN });

  await press('Hazards');

  expect(await screen.findByLabelText('Blind road crossing')).toBeOnTheScreen();
});

describe('a closed runway', () => {
  async function createClosedRunway(airport) {
    const geometry = {
      type: 'LineString',
      coordinates: [
        [-105.01, 40],
        [-104.99, 40],
      ],
    };
    const runway = await createAsset(airport, { layer: 'Runways', name: 'Runway 9-27', geometry });
    await createNotam(airport, { text: 'RWY 9/27 CLSD', assetIds: [runway.id], closesSurfaces: true });
  }

  it('keeps its cross beside a marker at its middle', async () => {
    const airport = await createAirport();
    await createClosedRunway(airport);
    await reportDiscrepancy(airport, { severity: 'high', lat: 40, lng: -105 });

    await renderApp(airport.supervisor, '/map');

    expect(await screen.findByLabelText('Runway 9-27 is closed')).toBeOnTheScreen();
  });

  it('shows its NOTAM when its cross is pressed', async () => {
    const airport = await createAirport();
    await createClosedRunway(airport);
    await renderApp(airport.maintenance, '/map');

    await press('Runway 9-27 is closed');

    expect(screen.getByText('RWY 9/27 CLSD')).toBeOnTheScreen();
  });

  it('reads "Closed" in place of "In service"', async () => {
    const airport = await createAirport();
    await createClosedRunway(airport);
    await renderApp(airport.supervisor, '/map');

    await tapMap([-105.005, 40]);

    expect(screen.getByText(/^(Closed|In service)$/)).toHaveTextContent('Closed');
  });
});

it("keeps a taxiway's sign off the runway that it crosses", () => {
  const buildLayer = (layer, name, ...coordinates) => ({
    name: layer,
    assets: [{ name, layer, attributes: {}, geometry: { type: 'LineString', coordinates } }],
  });
  const layers = [
    buildLayer('Runways', 'Runway 9-27', [-105.01, 40], [-104.99, 40]),
    buildLayer('Taxiways', 'Taxiway A', [-105, 39.998], [-105, 40.002]),
  ];
  const viewport = { center: [-105, 40], zoom: 15, width: 390, height: 800, topInset: 0, bottomInset: 0 };

  const [, taxiwaySign] = listDesignatorCandidates(layers, viewport);

  expect(taxiwaySign.positions[0][1]).not.toBeCloseTo(40, 3);
});

it('finds only the light on the side that its number names', () => {
  const layer = 'Runway edge lights';
  const assets = ['Edge light L-014', 'Edge light R-014'].map((name) => ({ name, layer, attributes: {} }));

  expect(searchAssets([{ name: layer, assets }], { search: 'R-014' })).toEqual([assets[1]]);
});

it.each([
  [{ aeroway: 'runway', width: '61' }, '200 ft'],
  [{ aeroway: 'runway', runway: 'displaced_threshold' }, 'Displaced threshold'],
  [{ width: '61' }, '61'],
])('shows the attributes %j as "%s"', (attributes, expectedText) => {
  expect(listFormattedAttributes(attributes, 'us')).toMatchObject([{ text: expectedText }]);
});

it("shows a colleague's change to an asset without downloading its layer again", async () => {
  const { airport, asset, phone } = await renderWithAsset('/map');
  const fetchSpy = jest.spyOn(phone.services, 'fetch');

  await airport.manager.patch(`assets/${asset.id}`, { version: 1, status: 'out_of_service' });
  await screen.findByText('1 out');
  await waitUntilSynced(phone);

  const layerUrls = fetchSpy.mock.calls.map(([url]) => url).filter((url) => url.includes('asset-layers'));
  expect(layerUrls).toEqual([expect.stringMatching(/asset-layers$/)]);
});

it('downloads a layer once for two overlapping syncs', async () => {
  const downloadLayer = jest.fn(async () => ({ features: [] }));
  const layerPage = { items: [{ name: 'Signs', checksum: 'new' }] };
  const account = {
    api: { request: async ({ path }) => (path.endsWith('/features') ? downloadLayer() : layerPage) },
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  };
  const { signal } = new AbortController();

  await Promise.all([syncLayers(account, 'airport', signal), syncLayers(account, 'airport', signal)]);

  expect(downloadLayer).toHaveBeenCalledTimes(1);
});

it('opens a scanned asset after an offline restart, and queues a change of its status', async () => {
  const { airport, asset, phone } = await renderWithAsset('/');
  phone.network.setOnline(false);
  await restartApp(phone, '/scan');

  await scanCode(asset.id);
  await press('Degraded');
  await reconnectPhone(phone);

  expect(await airport.field.get(`assets/${asset.id}`)).toMatchObject({ status: 'degraded' });
});

it('says that any other code is not recognised', async () => {
  await renderWithAsset('/scan');

  await scanCode('https://example.com');

  expect(await screen.findByText(/not recognised/)).toBeOnTheScreen();
});

it('places a new asset by hand when location access is denied', async () => {
  const { airport, phone } = await renderWithAsset('/assets/new?layer=Drains');
  phone.map.location = 'denied';
  await fillField('Name', 'Drain 7');
  await press('Place on the map');
  await press('Current location');
  await screen.findByText('Location access is off');

  await tapMap([-105.001, 40.001]);
  await press('Use this pin');
  await press('Save asset');
  await waitUntilSynced(phone);

  expect(await airport.field.list('assets?layer=Drains')).toMatchObject([
    { name: 'Drain 7', geometry: { coordinates: [-105.001, 40.001] } },
  ]);
});

it('keeps a pin placed by hand when the location arrives later', async () => {
  const { airport, phone } = await renderWithAsset('/assets/new?layer=Drains');
  const location = Promise.withResolvers();
  phone.map.location = location.promise;
  await fillField('Name', 'Drain 7');
  await press('Use my location');
  await press('Place on the map');
  await tapMap([-105.001, 40.001]);
  await press('Use this pin');

  await act(() => location.resolve([-105.5, 40.5]));
  await press('Save asset');
  await waitUntilSynced(phone);

  expect(await airport.field.list('assets?layer=Drains')).toMatchObject([
    { geometry: { coordinates: [-105.001, 40.001] } },
  ]);
});

it('undoes the last tap while moving an asset', async () => {
  const { airport, asset, phone } = await renderWithAsset('/assets/:id');
  await press('Move asset');
  await tapMap([-105.001, 40]);
  await tapMap([-105.002, 40]);

  await press('Undo');
  await press('Use this pin');
  await waitUntilSynced(phone);

  expect(await airport.field.get(`assets/${asset.id}`)).toMatchObject({
    geometry: { coordinates: [-105.001, 40] },
  });
});

it('prints a label for each asset of a layer', async () => {
  const { airport, phone } = await renderWithAsset('/assets?layer=Windsocks');
  await createAsset(airport, { name: 'Windsock 21' });

  await press('Print labels for this layer');
  await press('Print 2 labels');

  expect(phone.map.printJobs[0].html.match(/Windsock \d+/g)).toEqual(['Windsock 3', 'Windsock 21']);
});
