import { createSighting, createStrike } from '@airfield/testing/factories/wildlife';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it("counts months in the airport's time zone", async ({ airport }) => {
  await createStrike(airport, { occurredAt: '2026-01-01T06:59:00Z' });

  const { byMonth } = await airport.supervisor.get('wildlife-trends?year=2025');

  expect(byMonth.at(-1)).toMatchObject({ startDate: '2025-12-01', eventCount: 1 });
});

it("counts hours in the airport's time zone, with daylight saving", async ({ airport }) => {
  await createStrike(airport, { occurredAt: '2025-01-15T13:30:00Z' });
  await createStrike(airport, { occurredAt: '2025-07-15T12:30:00Z' });

  const { byHour } = await airport.supervisor.get('wildlife-trends?year=2025');

  expect(byHour[6]).toBe(2);
});

it('leaves an event without a time out of the hours only', async ({ airport }) => {
  await createStrike(airport, { isTimeKnown: false });

  expect(await airport.supervisor.get('wildlife-trends')).toMatchObject({
    eventCount: 1,
    byHour: Array(24).fill(0),
  });
});

it('pairs each month with the same month of the year before', async ({ airport }) => {
  await createStrike(airport, { occurredAt: '2024-03-10T12:00:00Z' });

  const { byMonth } = await airport.supervisor.get('wildlife-trends?year=2025');

  expect(byMonth[2]).toEqual({ startDate: '2025-03-01', eventCount: 0, previousEventCount: 1 });
});

it('compares an unfinished year with the same part of the year before', async ({ server, airport }) => {
  await createStrike(airport, { occurredAt: '2024-03-10T12:00:00Z' });
  await createStrike(airport, { occurredAt: '2024-03-20T12:00:00Z' });
  server.clock.setNow('2025-03-15T12:00:00.000Z');

  expect(await airport.supervisor.get('wildlife-trends?year=2025')).toMatchObject({
    previousEventCount: 1,
  });
});

it('counts strikes that caused damage', async ({ airport }) => {
  await Promise.all([null, 'none', 'extent_unknown'].map((damage) => createStrike(airport, { damage })));

  expect(await airport.supervisor.get('wildlife-trends')).toMatchObject({
    strikeCount: 3,
    damagingStrikeCount: 1,
  });
});

it('ranks one goose strike above three dove strikes', async ({ airport }) => {
  const speciesNames = ['Mourning dove', 'Mourning dove', 'Mourning dove', 'Canada goose'];
  await Promise.all(speciesNames.map((species) => createStrike(airport, { species })));

  const { byRisk } = await airport.supervisor.get('wildlife-trends');

  expect(byRisk).toMatchObject([
    { species: 'Canada goose', riskScore: expect.closeTo(0.38) },
    { species: 'Mourning dove', riskScore: expect.closeTo(0.04) },
  ]);
});

it('lists the years back to the first event', async ({ server, airport }) => {
  await createStrike(airport, { occurredAt: '2023-03-10T12:00:00Z' });
  server.clock.setNow('2025-03-15T12:00:00.000Z');

  expect(await airport.supervisor.get('wildlife-trends/years')).toEqual({ years: [2025, 2024, 2023] });
});

it('counts nearby events in one cell of the heat map', async ({ airport }) => {
  await createSighting(airport, { geometry: { type: 'Point', coordinates: [-104.67, 39.85] } });
  await createSighting(airport, { geometry: { type: 'Point', coordinates: [-104.6701, 39.8501] } });
  await createSighting(airport, { geometry: null });

  expect(await airport.supervisor.get('wildlife-heat-map')).toEqual({
    cells: [{ lat: 39.85, lng: -104.67, eventCount: 2 }],
  });
});
