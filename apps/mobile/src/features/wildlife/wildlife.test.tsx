import { createHandoverNote, createSighting, createStrike } from '@airfield/testing/factories/wildlife';
import { screen, waitFor } from '@testing-library/react-native';
import { createAirport, reconnectPhone, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { tapMap } from '../../../test/testMap.tsx';
import { fillField, openRoute, press } from '../../../test/userActions.ts';

const POSITION = [-104.67, 39.85];

it('logs a located sighting in five taps', async () => {
  const airport = await createAirport();
  await createSighting(airport, { species: 'Mallard', occurredAt: '2026-05-01T12:00:00Z' });
  const phone = await renderApp(airport.supervisor, '/wildlife-events');
  phone.map.location = POSITION;

  await press('Log sighting');
  await press('Mallard');
  await press('25');
  await press('Use my location');
  await press('Save sighting');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('wildlife-events?recentOnly=true')).toMatchObject([
    { species: 'Mallard', count: 25, geometry: { coordinates: POSITION } },
  ]);
});

it('does not offer an unidentified bird among the most seen species', async () => {
  const airport = await createAirport();
  await createStrike(airport, { species: 'Unknown bird' });
  await createStrike(airport, { species: 'Osprey' });

  await renderApp(airport.supervisor, '/wildlife-events/new');

  expect(screen.getByText(/^(Osprey|Unknown bird)$/)).toHaveTextContent('Osprey');
});

it("saves a sighting's comment with it", async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.supervisor, '/wildlife-events/new?species=Coyote');

  await fillField('Comment', 'Came in under the fence.');
  await press('Save sighting');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('wildlife-events')).toMatchObject([
    { comments: [{ body: 'Came in under the fence.' }] },
  ]);
});

it('filters the log offline without having opened it before', async () => {
  const airport = await createAirport();
  await createSighting(airport, { species: 'Snow goose' });
  await createStrike(airport, { species: 'Canada goose' });
  const phone = await renderApp(airport.supervisor);
  phone.network.setOnline(false);

  await openRoute('/wildlife-events');
  await press('Type: All reports');
  await press('Strikes');

  expect(screen.getByText(/goose$/)).toHaveTextContent('Canada goose');
});

describe('a strike', () => {
  it('says in its form that it meets an assessment trigger', async () => {
    await renderApp((await createAirport()).supervisor, '/wildlife-events/new?type=strike');

    await press('Impact and damage');
    await press('Ingested by: Engine 2');

    expect(screen.getByText('A wildlife hazard assessment is due: engine ingestion.')).toBeOnTheScreen();
  });

  it('cannot have both no effect and an effect', async () => {
    await renderApp((await createAirport()).supervisor, '/wildlife-events/new?type=strike');
    await press('Flight');

    await press('Effect on flight: None');
    await press('Effect on flight: Aborted take-off');

    expect(screen.getByLabelText('Effect on flight: None')).not.toBeChecked();
  });

  it('shows an invalid field of a collapsed section', async () => {
    await renderApp((await createAirport()).supervisor, '/wildlife-events/new?type=strike');
    await press('Flight');
    await fillField('Height', '900000');
    await press('Flight');

    await press('Send report');

    expect(await screen.findByText('This is too large.')).toBeOnTheScreen();
  });

  it('alerts nobody until the phone reconnects, and says so', async () => {
    const airport = await createAirport();
    const phone = await renderApp(airport.supervisor, '/wildlife-events');
    phone.network.setOnline(false);

    await press('Report strike');
    await press('Send report');
    await screen.findAllByText(/Nobody has been alerted yet/);
    await reconnectPhone(phone);

    expect(await airport.manager.list('alerts')).toMatchObject([{ title: 'Wildlife strike' }]);
  });

  it('keeps its other fields through an edit', async () => {
    const airport = await createAirport();
    const { id } = await createStrike(airport, { registration: 'N512HP' });
    const phone = await renderApp(airport.supervisor, `/wildlife-events/${id}/edit`);

    await press('Number struck: 2–10');
    await press('Save strike');
    await waitUntilSynced(phone);

    expect(await airport.manager.get(`wildlife-events/${id}`)).toMatchObject({
      countRange: '2-10',
      registration: 'N512HP',
    });
  });

  it('is shared as a PDF', async () => {
    const airport = await createAirport();
    const { id } = await createStrike(airport, { occurredAt: '2026-05-02T03:00:00Z' });
    const phone = await renderApp(airport.supervisor, `/wildlife-events/${id}`);

    await press('Share PDF');

    await waitFor(() =>
      expect(phone.media.sharedFiles).toMatchObject([{ fileName: 'wildlife-strike-2026-05-01.pdf' }]),
    );
  });
});

it("updates the trends with a colleague's strike", async () => {
  const airport = await createAirport();
  await renderApp(airport.supervisor, '/wildlife-events');
  await press('Trends');
  await screen.findByText('No strikes in this period');

  await createStrike(airport, { damage: 'minor' });

  expect(await screen.findByText('1 caused damage')).toBeOnTheScreen();
});

describe('the map', () => {
  async function drawPath() {
    await press('Map');
    await press('Draw path or zone');
    await tapMap(POSITION);
    await tapMap([10, 10]);
    await press('Use this path');
  }

  it('discards a drawn path after confirming', async () => {
    const airport = await createAirport();
    await renderApp(airport.supervisor, '/wildlife-events');
    await press('Map');
    await press('Draw path or zone');
    await tapMap(POSITION);
    await tapMap([10, 10]);

    await press('Close');
    await press('Discard');

    expect(screen.queryByText('Use this path', { includeHiddenElements: true })).toBeNull();
  });

  it('starts a sighting from a drawn path', async () => {
    const airport = await createAirport();
    const phone = await renderApp(airport.supervisor, '/wildlife-events');

    await drawPath();
    await press('Search or use a photo');
    await press('Unknown bird');
    await press('Save sighting');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('wildlife-events')).toMatchObject([
      { geometry: { type: 'LineString', coordinates: [POSITION, [10, 10]] } },
    ]);
  });

  it('keeps a drawn shape as a draft when the form is closed', async () => {
    await renderApp((await createAirport()).supervisor, '/wildlife-events');
    await drawPath();

    await press('Close');
    await press('Log sighting');

    expect(await screen.findByLabelText('Location: Change on the map')).toBeOnTheScreen();
  });

  it("moves a report's pin", async () => {
    const airport = await createAirport();
    await createSighting(airport, { geometry: { type: 'Point', coordinates: POSITION } });
    const phone = await renderApp(airport.supervisor, '/wildlife-events');

    await press('Map');
    await press(/^Canada goose sighting/);
    await press('Edit on map');
    await tapMap([-104.6, 39.8]);
    await press('Use this pin');
    await waitUntilSynced(phone);

    expect(await airport.manager.list('wildlife-events')).toMatchObject([
      { geometry: { coordinates: [-104.6, 39.8] } },
    ]);
  });
});

describe('a handover note', () => {
  it("lists only its shift's events", async () => {
    const airport = await createAirport();
    await createSighting(airport, { species: 'Snow goose', occurredAt: '2026-05-01T05:00:00Z' });
    await createSighting(airport, { species: 'Canada goose', occurredAt: '2026-05-01T07:00:00Z' });
    const note = await createHandoverNote(airport, {
      shiftStart: '2026-05-01T06:00:00Z',
      shiftEnd: '2026-05-01T14:00:00Z',
    });

    await renderApp(airport.supervisor, `/handover-notes/${note.id}`);

    expect(await screen.findByText(/goose$/)).toHaveTextContent('Canada goose');
  });

  it('starts where the previous shift ended', async () => {
    const airport = await createAirport();
    const previousNote = await createHandoverNote(airport);
    const phone = await renderApp(airport.supervisor, '/wildlife-events');

    await press('Handover');
    await press('Write handover');
    await fillField('Note', 'All quiet.');
    await press('Save handover');
    await waitUntilSynced(phone);

    expect((await airport.field.list('handover-notes'))[0]).toMatchObject({
      body: 'All quiet.',
      shiftStart: previousNote.shiftEnd,
    });
  });

  it("is offered on the next person's log", async () => {
    const airport = await createAirport();
    await createHandoverNote(airport, { body: 'Geese on the pond.' });
    await renderApp(airport.supervisor, '/wildlife-events');

    await press('Handover from Dana Ortiz');

    expect(await screen.findByText('Geese on the pond.')).toBeOnTheScreen();
  });

  it('is acknowledged by the next person', async () => {
    const airport = await createAirport();
    const { id } = await createHandoverNote(airport);
    const phone = await renderApp(airport.supervisor, `/handover-notes/${id}`);

    await press('Acknowledge');
    await waitUntilSynced(phone);

    expect(await airport.field.get(`handover-notes/${id}`)).toMatchObject({
      acknowledgedBy: airport.supervisor.userId,
    });
  });
});

it('refuses a maintenance lead', async () => {
  await renderApp((await createAirport()).maintenance, '/wildlife-events');

  expect(screen.getByText('No access.')).toBeOnTheScreen();
});
