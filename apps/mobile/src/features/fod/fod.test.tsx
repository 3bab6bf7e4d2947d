import { createAsset } from '@airfield/testing/factories/assets';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { reportFod } from '@airfield/testing/factories/fod';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { tapMap } from '../../../test/testMap.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('takes the surface from the pin', async () => {
  const airport = await createAirport();
  await createAsset(airport, {
    layer: 'Taxiways',
    name: 'Taxiway Q',
    geometry: {
      type: 'LineString',
      coordinates: [
        [-105, 40],
        [-105, 40.01],
      ],
    },
  });
  const phone = await renderApp(airport.supervisor, '/fod-reports/new');

  await fillField('Item', 'Steel bolt');
  await press(/^Location: /);
  await tapMap([-105, 40.005]);
  await press(/^Use this/);
  await press('Save report');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('fod-reports')).toMatchObject([
    { surface: 'taxiway', locationName: 'Taxiway Q' },
  ]);
});

it('keeps the chosen surface when the pin is on no mapped surface', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.supervisor, '/fod-reports/new');

  await fillField('Item', 'Steel bolt');
  await press('Runway');
  await press(/^Location: /);
  await tapMap([-105, 40]);
  await press('Use this pin');
  await press('Save report');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('fod-reports')).toMatchObject([{ surface: 'runway' }]);
});

describe('debris on a runway', () => {
  it('leads Home, ahead of a high discrepancy', async () => {
    const airport = await createAirport();
    await reportFod(airport, { item: 'Item: bolt', surface: 'runway' });
    await reportDiscrepancy(airport, { description: 'Item: hole', severity: 'high' });

    await renderApp(airport.supervisor);

    expect((await screen.findAllByText(/^Item: /))[0]).toHaveTextContent('Item: bolt');
  });

  it('leaves Home once it is removed', async () => {
    const airport = await createAirport();
    const report = await reportFod(airport, { surface: 'runway' });
    await renderApp(airport.supervisor);

    await press(report.item);
    await press('Mark removed');
    await press('Back');

    expect(await screen.findByText('Nothing needs attention.')).toBeOnTheScreen();
  });
});
