import { hash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestAirport } from '@airfield/testing/airports';
import { PHOTO_BYTES } from '@airfield/testing/factories/media';
import { runAdminCommand } from '@airfield/testing/server/runAdminCommand';
import { SAMPLE_SPECIES_DIRECTORY } from '@airfield/testing/server/speciesSamples';
import { startTestServer } from '@airfield/testing/server/startTestServer';
import fastify from 'fastify';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { downloadModels, downloadPhotos } from './downloadSpeciesData.ts';
import { getModelPath } from './modelFiles.ts';
import { PHOTO_SOURCES } from './photoSources.ts';
import { openSpeciesData } from './speciesData.ts';

const MODEL_FILE = { name: 'model.tflite', sha256: hash('sha256', 'weights') };
const GOOSE_PHOTO = ['J2204', 'Goose_(adult).png', 'Doe, Jane', 'CC BY 4.0'];
const MISSING_PHOTO = ['K2001', 'missing.jpg', 'Roe', 'CC0'];

let directory;
let mirrorUrl;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'airfield-species-'));
  const mirror = fastify();
  mirror.get('/models/:name', () => 'weights');
  mirror.get('/corrupt-models/:name', () => 'other weights');
  mirror.get('/sample-models/:name', ({ params }) =>
    readFile(getModelPath(SAMPLE_SPECIES_DIRECTORY, params)),
  );
  mirror.get('/photos/missing.jpg', (_request, reply) => reply.code(404).send());
  mirror.get('/photos/*', () => PHOTO_BYTES);
  mirrorUrl = await mirror.listen({ host: '127.0.0.1', port: 0 });

  return () => Promise.all([mirror.close(), rm(directory, { recursive: true })]);
});

it('saves a model whose checksum matches', async () => {
  await downloadModels(directory, `${mirrorUrl}/models`, [MODEL_FILE]);

  expect(await readFile(getModelPath(directory, MODEL_FILE), 'utf8')).toBe('weights');
});

it('saves nothing of a model with another checksum', async () => {
  await expect(downloadModels(directory, `${mirrorUrl}/corrupt-models`, [MODEL_FILE])).rejects.toThrow(
    `expected ${MODEL_FILE.sha256}`,
  );

  expect(await readdir(directory)).toEqual([]);
});

it('does not download a verified model again', async () => {
  await downloadModels(directory, `${mirrorUrl}/models`, [MODEL_FILE]);

  await expect(
    downloadModels(directory, `${mirrorUrl}/corrupt-models`, [MODEL_FILE]),
  ).resolves.toBeUndefined();
});

it('reports a missing photo', async () => {
  const failureMessages = await downloadPhotos(directory, `${mirrorUrl}/photos`, [
    MISSING_PHOTO,
    GOOSE_PHOTO,
  ]);

  expect(failureMessages).toEqual([expect.stringMatching(/^K2001: .* 404$/)]);
});

it('continues after a missing photo', async () => {
  await downloadPhotos(directory, `${mirrorUrl}/photos`, [MISSING_PHOTO, GOOSE_PHOTO]);

  expect(await openSpeciesData(directory)).toMatchObject({ referencePhotos: [{ speciesCode: 'J2204' }] });
});

describe('a downloaded photo', () => {
  async function createAirportWithPhoto() {
    await downloadPhotos(directory, `${mirrorUrl}/photos`, [GOOSE_PHOTO]);
    const server = await startTestServer({ speciesDataDirectory: directory });
    onTestFinished(server.stop);
    return createTestAirport(server.url);
  }

  it('is served as a JPEG', async () => {
    const { field } = await createAirportWithPhoto();

    const response = await field.fetch('species/catalog/J2204/photo');

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  it('is credited in the catalog', async () => {
    const { field } = await createAirportWithPhoto();

    expect((await field.list('species/catalog')).filter((species) => species.photoCredit)).toMatchObject([
      { name: 'Canada goose', photoCredit: { author: 'Doe, Jane', license: 'CC BY 4.0' } },
    ]);
  });
});

describe.runIf(SAMPLE_SPECIES_DIRECTORY)('download-species-data', () => {
  it('fills the directory from a mirror', async () => {
    await runAdminCommand({ databaseUrl: '' }, [
      'download-species-data',
      `--directory=${directory}`,
      `--models-url=${mirrorUrl}/sample-models`,
      `--photos-url=${mirrorUrl}/photos`,
    ]);

    const { speciesClassifier, referencePhotos } = await openSpeciesData(directory);
    expect(speciesClassifier).not.toBeNull();
    expect(referencePhotos).toHaveLength(PHOTO_SOURCES.length);
  });
});
