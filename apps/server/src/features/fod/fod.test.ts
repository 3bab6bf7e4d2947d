import { reportFod } from '@airfield/testing/factories/fod';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it.for([
  [{ surface: 'runway' }, 1],
  [{ surface: 'runway', removed: true }, 0],
  [{ surface: 'taxiway' }, 0],
])('a report of %o raises %i alert', async ([fields, alertCount], { airport }) => {
  await reportFod(airport, fields);

  expect(await airport.supervisor.list('alerts')).toHaveLength(alertCount);
});

it('alerts once when a report is corrected to a runway', async ({ airport }) => {
  const { id } = await reportFod(airport, { surface: 'taxiway' });

  await airport.manager.patch(`fod-reports/${id}`, { version: 1, surface: 'runway' });
  await airport.manager.patch(`fod-reports/${id}`, { version: 2, color: 'Silver' });

  expect(await airport.supervisor.list('alerts')).toHaveLength(1);
});

it('records when debris is removed', async ({ server, airport }) => {
  const { id } = await reportFod(airport);
  server.clock.setNow('2099-03-01T12:00:00Z');

  expect(await airport.supervisor.patch(`fod-reports/${id}`, { version: 1, removed: true })).toMatchObject({
    removedAt: '2099-03-01T12:00:00.000Z',
  });
});

it('counts the reports of a period by type and surface', async ({ airport }) => {
  await reportFod(airport, { type: 'tool', surface: 'apron' });
  await reportFod(airport, { type: 'tool', surface: 'apron' });
  await reportFod(airport, { type: 'plastic', surface: 'runway', foundAt: '2020-01-01T00:00:00Z' });

  expect(await airport.supervisor.get('fod-summary?dayCount=30')).toMatchObject({
    byType: [{ type: 'tool', reportCount: 2 }],
    bySurface: [{ surface: 'apron', reportCount: 2 }],
  });
});

it('lists only their own reports for field staff', async ({ airport }) => {
  await airport.supervisor.post('fod-reports', { item: 'Luggage tag', surface: 'apron' });
  const { id } = await reportFod(airport);

  expect(await airport.field.list('fod-reports')).toMatchObject([{ id }]);
});
