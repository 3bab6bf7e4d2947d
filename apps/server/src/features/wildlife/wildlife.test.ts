import { createCustomFieldSet } from '@airfield/testing/factories/customFields';
import { createSighting, createStrike } from '@airfield/testing/factories/wildlife';
import { it } from '@airfield/testing/server/fixtures';
import { extractText } from 'unpdf';
import { describe, expect } from 'vitest';
import { runTransaction } from '../../database/runTransaction.ts';
import { importWildlifeEvents } from './importWildlifeEvents.ts';

const PIN = { type: 'Point', coordinates: [-104.67, 39.85] };

describe('events', () => {
  it.for(['J2204', 'canada GOOSE'])("stores the catalog's name for %s", async (species, { airport }) => {
    expect(await createSighting(airport, { species })).toMatchObject({
      species: 'Canada goose',
      speciesCode: 'J2204',
    });
  });

  it('keeps a name outside the catalog', async ({ airport }) => {
    expect(await createSighting(airport, { species: 'Emu' })).toMatchObject({
      species: 'Emu',
      speciesCode: null,
    });
  });

  it('accepts a strike with only its date', async ({ airport }) => {
    const strike = await airport.field.post('wildlife-events', {
      type: 'strike',
      occurredAt: '2026-05-01T12:00:00Z',
    });

    expect(strike).toMatchObject({ species: null, phase: null, assessmentTriggers: [] });
  });

  it.for([
    ['count', 0],
    ['occurredAt', '2199-01-01T00:00:00Z'],
    ['heightFeet', 1.5],
    ['damage', 'S'],
  ])('refuses the %s %s', async ([field, value], { airport }) => {
    await expect(createStrike(airport, { [field]: value })).rejects.toMatchObject({
      status: 400,
      errors: { [field]: expect.any(String) },
    });
  });

  it("requires the airport's required custom fields", async ({ airport }) => {
    const fields = [{ key: 'grass', type: 'number', label: 'Grass height', required: true }];
    await createCustomFieldSet(airport, 'wildlife', fields);

    await expect(createSighting(airport)).rejects.toMatchObject({ status: 400 });
  });

  it('keeps the other fields through an edit', async ({ airport }) => {
    const { id } = await createSighting(airport, { geometry: PIN, activity: 'Feeding' });

    const sighting = await airport.supervisor.patch(`wildlife-events/${id}`, { version: 1, count: 9 });

    expect(sighting).toMatchObject({ count: 9, geometry: PIN, activity: 'Feeding', speciesCode: 'J2204' });
  });

  it('lists the latest occurrence first', async ({ airport }) => {
    const later = await createSighting(airport, { occurredAt: '2026-05-02T12:00:00Z' });
    const earlier = await createSighting(airport, { occurredAt: '2026-05-01T12:00:00Z' });

    expect(await airport.supervisor.list('wildlife-events')).toMatchObject([
      { id: later.id },
      { id: earlier.id },
    ]);
  });

  it.for([
    'type=strike',
    'species=Osprey',
    'from=2021-01-01T00:00:00Z',
    'recentOnly=true',
    'meetsAssessmentTrigger=true',
  ])('filters by %s', async (query, { airport }) => {
    await createSighting(airport, { occurredAt: '2020-05-01T12:00:00Z' });
    const { id } = await createStrike(airport, { species: 'Osprey', count: 2 });

    expect(await airport.supervisor.list(`wildlife-events?${query}`)).toMatchObject([{ id }]);
  });

  it('lists only their own reports to field staff', async ({ airport }) => {
    await createSighting(airport);
    const colleague = await airport.addMember({ role: 'field' });

    expect(await colleague.list('wildlife-events')).toEqual([]);
  });

  it("refuses field staff a colleague's report", async ({ airport }) => {
    const { id } = await createSighting(airport);
    const colleague = await airport.addMember({ role: 'field' });

    await expect(colleague.get(`wildlife-events/${id}`)).rejects.toMatchObject({ status: 403 });
  });

  it("prints a strike's fields and trigger in its PDF", async ({ airport }) => {
    const { id } = await createStrike(airport, {
      registration: 'N512HP',
      phase: 'takeoff_run',
      ingestions: ['engine_2'],
    });

    const response = await airport.supervisor.fetch(`wildlife-events/${id}/pdf`);

    const { text } = await extractText(await response.bytes(), { mergePages: true });
    expect(text).toMatch(/Canada goose strike.*engine ingestion.*J2204.*N512HP.*Take-off run.*Engine 2/s);
  });

  it("prints a strike's custom answers in its PDF", async ({ airport }) => {
    await createCustomFieldSet(airport, 'wildlife', [{ key: 'sample', type: 'text', label: 'Sample bag' }]);
    const { id } = await createStrike(airport, { custom: { sample: 'B-1187' } });

    const response = await airport.supervisor.fetch(`wildlife-events/${id}/pdf`);

    const { text } = await extractText(await response.bytes(), { mergePages: true });
    expect(text).toMatch(/Sample bag\s+B-1187/);
  });

  it('deletes a report', async ({ airport }) => {
    const { id } = await createStrike(airport);

    await airport.supervisor.delete(`wildlife-events/${id}`);

    expect(await airport.supervisor.list('wildlife-events')).toEqual([]);
  });
});

describe('alerts', () => {
  it('raises an urgent one for a strike', async ({ airport }) => {
    const { id } = await createStrike(airport, { runway: '10L' });

    expect(await airport.supervisor.list('alerts')).toMatchObject([
      { entityId: id, isUrgent: true, title: 'Wildlife strike', body: 'Canada goose · Runway 10L' },
    ]);
  });

  it('raises none for a sighting', async ({ airport }) => {
    await createSighting(airport);

    expect(await airport.supervisor.list('alerts')).toEqual([]);
  });

  it('says that a strike meets an assessment trigger', async ({ airport }) => {
    await createStrike(airport, { ingestions: ['engine_1'] });

    expect(await airport.supervisor.list('alerts')).toMatchObject([
      { title: 'Wildlife strike meets §139.337(b)' },
    ]);
  });

  it('raises another when an edit makes a strike meet a trigger', async ({ airport }) => {
    const { id } = await createStrike(airport);

    await airport.supervisor.patch(`wildlife-events/${id}`, { version: 1, damage: 'substantial' });

    expect(await airport.manager.list('alerts')).toMatchObject([
      { title: 'Wildlife strike meets §139.337(b)' },
      { title: 'Wildlife strike' },
    ]);
  });
});

describe('bulk import', () => {
  function importStrike({ services, clock }, { id: airportId, timezone }, fields = {}) {
    const now = clock.getNow();
    const strike = { importKey: 'faa:1', type: 'strike', occurredAt: '2020-05-01T12:00:00Z', ...fields };
    return runTransaction(services.database, { actorId: null, now }, (database) =>
      importWildlifeEvents({ database, airportId, timezone, now }, [strike]),
    );
  }

  it('skips an import key that exists', async ({ server, airport }) => {
    const insertedCounts = [await importStrike(server, airport), await importStrike(server, airport)];

    expect(insertedCounts).toEqual([1, 0]);
  });

  it('prefers the FAA code to the name', async ({ server, airport }) => {
    await importStrike(server, airport, { species: 'American barn owl', speciesCode: 'R1101' });

    expect(await airport.supervisor.list('wildlife-events')).toMatchObject([{ species: 'Barn owl' }]);
  });

  it('stores assessment triggers', async ({ server, airport }) => {
    await importStrike(server, airport, { countRange: '2-10' });

    expect(await airport.supervisor.list('wildlife-events')).toMatchObject([
      { assessmentTriggers: ['multiple_strikes'] },
    ]);
  });

  it('raises no alert', async ({ server, airport }) => {
    await importStrike(server, airport);

    expect(await airport.supervisor.list('alerts')).toEqual([]);
  });
});
