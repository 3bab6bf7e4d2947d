import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoCredit } from '@airfield/domain/species/schemas';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

export interface ReferencePhoto {
  speciesCode: string;
  filePath: string;
  credit: PhotoCredit;
}

const CATALOG_FILE_NAME = 'catalog.csv';
const CREDITS_FILE_NAME = 'credits.csv';

// `picker_photo` and `file` are relative to the data directory.
type CatalogRow = Record<'faa_code' | 'picker_photo', string>;
type CreditRow = Record<'file' | 'author' | 'licence' | 'source address', string>;

async function readRows<Row>(filePath: string): Promise<Row[]> {
  return existsSync(filePath) ? parse<Row>(await readFile(filePath), { columns: true, bom: true }) : [];
}

/** A photo without a credit is left out, since its license may require one. */
export async function readReferencePhotos(dataDirectory: string): Promise<ReferencePhoto[]> {
  const catalogRows = await readRows<CatalogRow>(path.join(dataDirectory, CATALOG_FILE_NAME));
  const creditRows = await readRows<CreditRow>(path.join(dataDirectory, CREDITS_FILE_NAME));

  return catalogRows.flatMap(({ faa_code: speciesCode, picker_photo: file }) => {
    const row = creditRows.find((candidate) => candidate.file === file);
    if (!row) return [];

    const credit = { author: row.author, license: row.licence, sourceUrl: row['source address'] };
    return [{ speciesCode, filePath: path.resolve(dataDirectory, file), credit }];
  });
}

export async function writeReferencePhotoIndex(
  dataDirectory: string,
  photos: ReferencePhoto[],
): Promise<void> {
  const catalogRows = photos.map(({ speciesCode, filePath }): CatalogRow => ({
    faa_code: speciesCode,
    picker_photo: path.relative(dataDirectory, filePath),
  }));
  const creditRows = photos.map(({ filePath, credit }): CreditRow => ({
    file: path.relative(dataDirectory, filePath),
    author: credit.author,
    licence: credit.license,
    'source address': credit.sourceUrl,
  }));
  await writeFile(path.join(dataDirectory, CATALOG_FILE_NAME), stringify(catalogRows, { header: true }));
  await writeFile(path.join(dataDirectory, CREDITS_FILE_NAME), stringify(creditRows, { header: true }));
}
