import { createAsset } from '@airfield/testing/factories/assets';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { reportFod } from '@airfield/testing/factories/fod';
import {
  createLightedRunway,
  createRunwayLight,
  markOutOfService,
} from '@airfield/testing/factories/lighting';
import { createNotam } from '@airfield/testing/factories/notams';
import { createPart } from '@airfield/testing/factories/warehouse';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, openRoute, press } from '../../../test/userActions.ts';

it('shows a maintenance lead new runway debris that has no pin', async () => {
  const airport = await createAirport();
  await createLightedRunway(airport);
  await renderApp(airport.maintenance);
  await screen.findByLabelText('Runway 9-27: No reports');

  await reportFod(airport, { surface: 'runway' });

  expect(await screen.findByLabelText('Runway 9-27: Debris?')).toBeOnTheScreen();
});

it('shows a closure that was recorded offline, with the age of the status', async () => {
  const airport = await createAirport();
  await createLightedRunway(airport);
  const phone = await renderApp(airport.supervisor);
  await screen.findByLabelText('Runway 9-27: No reports');
  phone.network.setOnline(false);

  await openRoute('/notams/new');
  await fillField('Text', 'RWY 9/27 CLSD');
  await press('Runway 9-27');
  await fireEvent(screen.getByLabelText('Closes these surfaces'), 'valueChange', true);
  await press('Save NOTAM');

  expect(await screen.findByLabelText('Runway 9-27: Closed')).toBeOnTheScreen();
  expect(await screen.findByText(/^Runway status as of/)).toBeOnTheScreen();
});

it("lists only the discrepancies on a runway with that runway's status", async () => {
  const airport = await createAirport();
  await createLightedRunway(airport);
  await reportDiscrepancy(airport, { description: 'Hole in the runway', lat: 40, lng: -104.995 });
  await reportDiscrepancy(airport, { description: 'Hole in the fence', lat: 40.01, lng: -104.995 });

  await renderApp(airport.supervisor, '/runway-status?runwayName=Runway 9-27');

  expect(screen.getByText(/^Hole in/)).toHaveTextContent('Hole in the runway');
});

describe('the NOTAM form', () => {
  it('fills in its fields from the filed text', async () => {
    const airport = await createAirport();
    const { runway } = await createLightedRunway(airport);
    const phone = await renderApp(airport.supervisor, '/notams/new');

    await fillField('Text', '!ZCR 05/014 ZCR RWY 09/27 CLSD 2605011200-2605021200');
    await press('Fill in');
    await press('Save NOTAM');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('notams')).toMatchObject([
      { number: '05/014', assetIds: [runway.id], closesSurfaces: true, endsAt: '2026-05-02T12:00:00.000Z' },
    ]);
  });

  it('does not close the preselected runway with the taxiway in the text', async () => {
    const airport = await createAirport();
    await createAsset(airport, { layer: 'Runways', name: 'Runway 9-27' });
    await createAsset(airport, { layer: 'Taxiways', name: 'Taxiway A' });
    const phone = await renderApp(airport.supervisor, '/notams/new?surfaceName=Runway 9-27');

    await fillField('Text', 'TWY A CLSD');
    await press('Fill in');
    await press('Save NOTAM');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('notams')).toMatchObject([{ surfaceNames: ['Taxiway A'] }]);
  });

  it('does not carry a closure over to the runway in a new text', async () => {
    const airport = await createAirport();
    await createAsset(airport, { layer: 'Runways', name: 'Runway 9-27' });
    await createAsset(airport, { layer: 'Taxiways', name: 'Taxiway A' });
    const phone = await renderApp(airport.supervisor, '/notams/new');
    await fillField('Text', 'TWY A CLSD');
    await press('Fill in');

    await fillField('Text', 'RWY 27 PAPI U/S');
    await press('Fill in');
    await press('Save NOTAM');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('notams')).toMatchObject([{ closesSurfaces: false }]);
  });

  it('unlinks a discrepancy', async () => {
    const airport = await createAirport();
    const { id } = await createNotam(airport, { discrepancyId: (await reportDiscrepancy(airport)).id });
    const phone = await renderApp(airport.supervisor, `/notams/${id}/edit`);

    await press(/^Discrepancy: /);
    await press('None');
    await press('Save NOTAM');
    await waitUntilSynced(phone);

    expect(await airport.manager.get(`notams/${id}`)).toMatchObject({ discrepancyId: null });
  });
});

describe('lighting', () => {
  it('creates the work order with the failed lights and their lamps in one tap', async () => {
    const airport = await createAirport();
    const { lights, system } = await createLightedRunway(airport);
    const part = await createPart(airport, { lots: [{ quantity: 6 }] });
    await airport.manager.patch(`lighting-systems/${system.id}`, {
      version: system.version,
      sparePartId: part.id,
    });
    await markOutOfService(airport, lights[0]);
    const phone = await renderApp(airport.supervisor);
    await press('6 spare lamps in stock');

    await press('Work order for 1 light');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('work-orders')).toMatchObject([
      { assetIds: [lights[0].id], neededParts: [{ partId: part.id, quantityNeeded: 1 }], part139: true },
    ]);
  });

  it('stays off the Home of a maintenance lead without the airfield scope', async () => {
    const airport = await createAirport();
    const { lights } = await createLightedRunway(airport);
    await markOutOfService(airport, lights[0]);

    await renderApp(await airport.addMember({ role: 'maintenance', scopes: ['non_airfield'] }));

    expect(await screen.findByText('Nothing needs attention.')).toBeOnTheScreen();
  });

  it('lets a manager add an ungrouped light to a system', async () => {
    const airport = await createAirport();
    await createLightedRunway(airport);
    const light = await createRunwayLight(airport, { along: 550, right: 200 });
    const phone = await renderApp(airport.manager, '/lighting-systems');

    await press('1 light is in no system');
    await press(light.name);
    await fireEvent.press(await screen.findByRole('radio', { name: 'Edge lights' }));
    await waitUntilSynced(phone);

    expect(await airport.manager.list('lighting-systems')).toMatchObject([{ addedLightIds: [light.id] }]);
  });
});
