import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Media } from '@airfield/domain/media/schemas';
import type { Suggestion } from '@airfield/domain/species/schemas';
import { findCatalogSpecies } from '@airfield/server/features/species/catalog';
import type { ApiClient } from '../apiClient.ts';
import { uploadMedia } from '../factories/media.ts';

const { SAMPLE_DATA_DIRECTORY } = process.env;

/** A species data directory whose photos are at `photos/<species name>/*.jpg`. Undefined without sample data. */
export const SAMPLE_SPECIES_DIRECTORY = SAMPLE_DATA_DIRECTORY && path.join(SAMPLE_DATA_DIRECTORY, 'species');

interface SamplePhoto {
  filePath: string;
  species?: string;
}

async function listJpegPaths(relativeDirectory: string): Promise<string[]> {
  const directory = path.join(String(SAMPLE_DATA_DIRECTORY), relativeDirectory);
  const relativePaths = await readdir(directory, { recursive: true });
  return relativePaths.filter((name) => name.endsWith('.jpg')).map((name) => path.join(directory, name));
}

export async function listAnimalPhotos(animalClass: 'bird' | 'mammal'): Promise<SamplePhoto[]> {
  // FAA codes start with a letter for birds, and with 1 for mammals.
  const codePattern = animalClass === 'bird' ? /^[A-Z]/ : /^1/;
  return (await listJpegPaths('species/photos')).flatMap((filePath) => {
    const species = findCatalogSpecies(path.basename(path.dirname(filePath)));
    if (!species) throw new Error(`the directory of ${filePath} names no species of the catalog`);
    return codePattern.test(species.code) ? [{ filePath, species: species.name }] : [];
  });
}

/** Photos of pavement, debris, signs and lights. */
export async function listAirfieldPhotos(): Promise<SamplePhoto[]> {
  return (await listJpegPaths('photos')).map((filePath) => ({ filePath }));
}

export async function uploadSamplePhoto(client: ApiClient, { filePath }: SamplePhoto): Promise<Media> {
  return uploadMedia(client, { mime: 'image/jpeg', bytes: await readFile(filePath) });
}

export function identifyPhotos(
  client: ApiClient,
  photos: SamplePhoto[],
): Promise<(SamplePhoto & { suggestions: Suggestion[] })[]> {
  return Array.fromAsync(photos, async (photo) => {
    const { id: mediaId } = await uploadSamplePhoto(client, photo);
    return { ...photo, suggestions: await client.post<Suggestion[]>('/species/identify', { mediaId }) };
  });
}
