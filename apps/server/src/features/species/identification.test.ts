import { isConfident } from '@airfield/domain/species/rules';
import { createTestAirport } from '@airfield/testing/airports';
import {
  identifyPhotos,
  listAirfieldPhotos,
  listAnimalPhotos,
  SAMPLE_SPECIES_DIRECTORY,
} from '@airfield/testing/server/speciesSamples';
import { startTestServer } from '@airfield/testing/server/startTestServer';
import { beforeAll, describe, expect, it } from 'vitest';

function isCorrect({ species, suggestions }) {
  return suggestions[0]?.species === species;
}

describe.runIf(SAMPLE_SPECIES_DIRECTORY)('with the real models', { timeout: 300_000 }, () => {
  let client;

  beforeAll(async () => {
    const server = await startTestServer({ speciesDataDirectory: SAMPLE_SPECIES_DIRECTORY });
    client = (await createTestAirport(server.url)).field;
    return server.stop;
  });

  it('turns species_id on', async () => {
    expect(await client.get('/config/flags')).toMatchObject({ species_id: true });
  });

  it.for([
    ['bird', 0.9],
    ['mammal', 0.6],
  ])('names a %s first in at least %d of the photos', async ([animalClass, minAccuracy], { annotate }) => {
    const results = await identifyPhotos(client, await listAnimalPhotos(animalClass));

    const correctCount = results.filter(isCorrect).length;
    await annotate(`top-1: ${correctCount} of ${results.length}`);
    expect(correctCount / results.length).toBeGreaterThanOrEqual(minAccuracy);
  });

  it('is not sure about any photo of pavement, debris or signs', async () => {
    const results = await identifyPhotos(client, await listAirfieldPhotos());

    expect(new Set(results.map(({ suggestions }) => isConfident(suggestions)))).toEqual(new Set([false]));
  });
});
