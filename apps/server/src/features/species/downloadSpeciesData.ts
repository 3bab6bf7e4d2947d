import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { getModelPath, type ModelFile } from './modelFiles.ts';
import type { PhotoSource } from './photoSources.ts';
import { writeReferencePhotoIndex, type ReferencePhoto } from './referencePhotos.ts';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const MAX_PHOTO_SIZE = 640;
/** Wikimedia refuses requests without a descriptive User-Agent. */
const USER_AGENT = 'AirfieldOperations/1.0 (download-species-data)';

async function fetchBytes(baseUrl: string, relativeUrl: string): Promise<Uint8Array> {
  const url = `${baseUrl.replace(/\/$/, '')}/${relativeUrl}`;
  const response = await fetch(url, {
    headers: { 'user-agent': USER_AGENT },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  }).catch((cause: Error) => {
    throw new Error(`GET ${url} got no response: ${cause.message}`, { cause });
  });
  if (!response.ok) throw new Error(`GET ${url} answered status ${response.status}`);
  return response.bytes();
}

async function writeFileAtomically(filePath: string, bytes: Uint8Array): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(`${filePath}.partial`, bytes);
  await rename(`${filePath}.partial`, filePath);
}

/** Keeps each file that already has its checksum. A download with another checksum is not saved. */
export async function downloadModels(
  dataDirectory: string,
  baseUrl: string,
  files: ModelFile[],
): Promise<void> {
  for (const file of files) {
    const filePath = getModelPath(dataDirectory, file);
    if (existsSync(filePath) && hash('sha256', await readFile(filePath)) === file.sha256) continue;

    const bytes = await fetchBytes(baseUrl, file.name);
    const checksum = hash('sha256', bytes);
    if (checksum !== file.sha256)
      throw new Error(`${file.name} has SHA-256 ${checksum}; expected ${file.sha256}`);
    await writeFileAtomically(filePath, bytes);
  }
}

async function downloadPhoto(baseUrl: string, fileName: string, filePath: string): Promise<void> {
  const original = await fetchBytes(baseUrl, `${encodeURIComponent(fileName)}?width=960`);
  const jpeg = await sharp(original, { autoOrient: true })
    .resize(MAX_PHOTO_SIZE, MAX_PHOTO_SIZE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  await writeFileAtomically(filePath, jpeg);
}

/** Downloads the photos that are absent, and indexes those that are then present. Returns a message for each failure. */
export async function downloadPhotos(
  dataDirectory: string,
  baseUrl: string,
  sources: PhotoSource[],
): Promise<string[]> {
  const photos: ReferencePhoto[] = [];
  const failureMessages: string[] = [];
  for (const [speciesCode, fileName, author, license] of sources) {
    const filePath = path.resolve(dataDirectory, 'photos', `${speciesCode}.jpg`);
    const sourceUrl = `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(fileName)}`;
    try {
      if (!existsSync(filePath)) await downloadPhoto(baseUrl, fileName, filePath);
      photos.push({ speciesCode, filePath, credit: { author, license, sourceUrl } });
    } catch (error) {
      failureMessages.push(`${speciesCode}: ${(error as Error).message}`);
    }
  }
  await writeReferencePhotoIndex(dataDirectory, photos);
  return failureMessages;
}
