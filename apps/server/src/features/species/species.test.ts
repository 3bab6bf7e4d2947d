import { createTestAirport } from '@airfield/testing/airports';
import { uploadMedia } from '@airfield/testing/factories/media';
import { createSighting, createStrike } from '@airfield/testing/factories/wildlife';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

const PRONGHORN = { name: 'Pronghorn', group: 'deer', code: '1G61' };

describe("an airport's own species", () => {
  it('gives its spelling and code to an event', async ({ airport }) => {
    await airport.supervisor.post('species', PRONGHORN);

    expect(await createSighting(airport, { species: 'pronghorn' })).toMatchObject({
      species: 'Pronghorn',
      speciesCode: '1G61',
    });
  });

  it.for([{ name: 'PRONGHORN' }, { name: 'canada goose' }, { name: 'Honker', code: 'j2204' }])(
    'cannot duplicate %j',
    async (fields, { airport }) => {
      await airport.supervisor.post('species', PRONGHORN);

      await expect(airport.supervisor.post('species', { group: 'goose', ...fields })).rejects.toMatchObject({
        code: 'species_exists',
      });
    },
  );

  it('leaves its events when it is deleted', async ({ airport }) => {
    const { id } = await airport.supervisor.post('species', PRONGHORN);
    await createSighting(airport, { species: 'Pronghorn' });

    await airport.supervisor.delete(`species/${id}`);

    expect(await airport.supervisor.list('wildlife-events')).toMatchObject([{ species: 'Pronghorn' }]);
  });
});

describe('usage', () => {
  it('lists the most reported species first', async ({ airport }) => {
    await Promise.all(['Coyote', 'Osprey', 'Osprey'].map((species) => createSighting(airport, { species })));

    expect(await airport.supervisor.list('species/usage')).toMatchObject([
      { name: 'Osprey', eventCount: 2 },
      { name: 'Coyote', eventCount: 1 },
    ]);
  });

  it("offers a sighting's photo, and not a later strike's", async ({ airport }) => {
    const sighting = await createSighting(airport);
    const photo = await uploadMedia(airport.field, { entity: 'wildlife_event', entityId: sighting.id });
    const strike = await createStrike(airport);
    await uploadMedia(airport.field, { entity: 'wildlife_event', entityId: strike.id });

    expect(await airport.supervisor.list('species/usage')).toMatchObject([{ photoMediaId: photo.id }]);
  });
});

describe('identification', () => {
  const identifyMedia = (client, { id }) => client.post('/species/identify', { mediaId: id });

  it('is unavailable without the models', async ({ airport }) => {
    const photo = await uploadMedia(airport.field);

    await expect(identifyMedia(airport.field, photo)).rejects.toMatchObject({
      code: 'identification_unavailable',
    });
  });

  it('refuses a file that is not an image', async ({ airport }) => {
    const document = await uploadMedia(airport.field, { mime: 'text/plain', bytes: Buffer.from('goose') });

    await expect(identifyMedia(airport.field, document)).rejects.toMatchObject({
      status: 400,
      code: 'not_a_photo',
    });
  });

  it("refuses a colleague's private photo", async ({ airport }) => {
    const photo = await uploadMedia(airport.field);

    await expect(identifyMedia(airport.manager, photo)).rejects.toMatchObject({ status: 403 });
  });

  it('refuses a role that cannot report wildlife', async ({ airport }) => {
    const photo = await uploadMedia(airport.maintenance);

    await expect(identifyMedia(airport.maintenance, photo)).rejects.toMatchObject({ status: 403 });
  });

  it("does not find another airport's photo", async ({ server, airport }) => {
    const photo = await uploadMedia((await createTestAirport(server.url)).field);

    await expect(identifyMedia(airport.manager, photo)).rejects.toMatchObject({ status: 404 });
  });
});
