import { readFile, stat } from 'node:fs/promises';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertImportSize, type ImportFormat } from '@airfield/domain/imports/rules';
import { getErrorMessage } from '../../../exitWithError.ts';
import type { SourceFeature } from '../../assets/convertFeatures.ts';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import type { SheetRow } from '../tables/table.ts';
import { readXlsx } from '../workbooks/readXlsx.ts';
import { decodeText } from './decodeText.ts';
import { parseFeatureCollection } from './parseFeatureCollection.ts';
import { readCsv } from './readCsv.ts';
import { readKml } from './readKml.ts';

type FileContent =
  { features: SourceFeature[]; attribution?: string } | { rows: SheetRow[]; notes: string[] };

async function parseContent(
  bytes: Buffer,
  format: ImportFormat,
  fields: FieldDefinitions,
): Promise<FileContent> {
  switch (format) {
    case 'GeoJSON':
      return parseFeatureCollection(decodeText(bytes));
    case 'KML':
      return { features: readKml(bytes) };
    case 'CSV':
      return { rows: readCsv(bytes, fields), notes: [] };
    case 'XLSX':
      return readXlsx(bytes, fields);
  }
}

export async function readImportFile(
  filePath: string,
  format: ImportFormat,
  fields: FieldDefinitions,
): Promise<FileContent> {
  assertImportSize((await stat(filePath)).size);
  const bytes = await readFile(filePath);
  try {
    return await parseContent(bytes, format, fields);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('import_unreadable', `the file is not valid ${format}: ${getErrorMessage(error)}`, {
      parameters: { reason: `It is damaged, or it is not ${format}. Save or export it again.` },
    });
  }
}
