import { createTestAirport } from '@airfield/testing/airports';
import { createAsset } from '@airfield/testing/factories/assets';
import { createNotam } from '@airfield/testing/factories/notams';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it('replaces the surfaces in an edit', async ({ airport }) => {
  const oldSurface = await createAsset(airport, { name: 'Taxiway A' });
  const newSurface = await createAsset(airport, { name: 'Taxiway B' });
  const { id } = await createNotam(airport, { assetIds: [oldSurface.id] });

  const notam = await airport.supervisor.patch(`notams/${id}`, { version: 1, assetIds: [newSurface.id] });

  expect(notam).toMatchObject({ surfaceNames: ['Taxiway B'] });
});

it.for([
  [{ endsAt: '2019-12-31T00:00:00Z' }, 'notam_period_invalid'],
  [{ closesSurfaces: true }, 'notam_surface_required'],
])('refuses %o with %s', async ([fields, code], { airport }) => {
  await expect(createNotam(airport, fields)).rejects.toMatchObject({ code });
});

it("refuses another airport's surface", async ({ server, airport }) => {
  const surface = await createAsset(await createTestAirport(server.url));

  await expect(createNotam(airport, { assetIds: [surface.id] })).rejects.toMatchObject({
    code: 'invalid_reference',
  });
});

it('lists as current those that have neither expired nor been cancelled', async ({ airport }) => {
  await createNotam(airport, { number: 'active' });
  await createNotam(airport, { number: 'scheduled', startsAt: '2099-01-01T00:00:00Z' });
  await createNotam(airport, { number: 'expired', endsAt: '2020-01-02T00:00:00Z' });
  const { id } = await createNotam(airport, { number: 'cancelled' });
  await airport.supervisor.post(`notams/${id}/cancel`);

  expect(await airport.field.list('notams?isCurrent=true')).toMatchObject([
    { number: 'scheduled' },
    { number: 'active' },
  ]);
});

it('accepts a cancellation that was made offline before the NOTAM expired', async ({ airport }) => {
  const { id } = await createNotam(airport, { endsAt: '2020-01-02T00:00:00Z' });

  const notam = await airport.supervisor.post(`notams/${id}/cancel`, { performedAt: '2020-01-01T12:00:00Z' });

  expect(notam).toMatchObject({ cancelledAt: '2020-01-01T12:00:00.000Z' });
});

it('requires a reason to delete a retained NOTAM', async ({ airport }) => {
  const { id } = await createNotam(airport);

  await expect(airport.supervisor.delete(`notams/${id}`)).rejects.toMatchObject({ code: 'reason_required' });
});

it('refuses a cancellation by a maintenance lead', async ({ airport }) => {
  const { id } = await createNotam(airport);

  await expect(airport.maintenance.post(`notams/${id}/cancel`)).rejects.toMatchObject({ status: 403 });
});
