import type {
  ImportKind,
  ImportOptions,
  ImportReport,
  ImportRequest,
} from '@airfield/domain/imports/schemas';
import type { TestAirport } from '../airports.ts';
import { uploadMedia } from './media.ts';

interface ImportFixture extends ImportOptions {
  fileName?: string;
}

/** The lines of a text file, or the bytes of any file. */
type FileContent = string[] | Uint8Array;

export async function uploadImportFile(
  { manager }: TestAirport,
  kind: ImportKind,
  content: FileContent,
  { fileName = `${kind}.csv`, ...options }: ImportFixture = {},
): Promise<ImportRequest> {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  const { id } = await uploadMedia(manager, { fileName, bytes, mime: 'application/octet-stream' });
  return { ...options, kind, mediaId: id };
}

export async function previewImport(
  ...parameters: Parameters<typeof uploadImportFile>
): Promise<ImportReport> {
  const [{ manager }] = parameters;
  return manager.post('imports/preview', await uploadImportFile(...parameters));
}

export async function importFile(...parameters: Parameters<typeof uploadImportFile>): Promise<ImportReport> {
  const [{ manager }] = parameters;
  return manager.post('imports', await uploadImportFile(...parameters));
}
