import { DomainError } from '@airfield/domain/errors/DomainError';
import {
  assertImportRowCount,
  countChanges,
  getImportFormat,
  isImportBlocked,
} from '@airfield/domain/imports/rules';
import type { ImportKind, ImportOptions, ImportReport, RowResult } from '@airfield/domain/imports/schemas';
import { MAX_TITLE_LENGTH } from '@airfield/domain/records/schemas';
import { sql } from 'kysely';
import pg from 'pg';
import type { AirportContext } from '../../database/context.ts';
import { readImportFile } from './files/readImportFile.ts';
import { ASSET_IMPORTER, planFeatures } from './importers/assets.ts';
import { CONTACT_IMPORTER } from './importers/contacts.ts';
import { LEASE_IMPORTER } from './importers/leases.ts';
import { PART_IMPORTER } from './importers/parts.ts';
import { STRIKE_IMPORTER } from './importers/strikes.ts';
import type { ImportPlan, TableImporter } from './importPlan.ts';
import { planTable, type TableAnalysis } from './tables/planTable.ts';
import { buildTable } from './tables/table.ts';

const MAX_LISTED_ROW_COUNT = 100;

const IMPORTERS: Record<ImportKind, TableImporter> = {
  assets: ASSET_IMPORTER,
  parts: PART_IMPORTER,
  contacts: CONTACT_IMPORTER,
  leases: LEASE_IMPORTER,
  strikes: STRIKE_IMPORTER,
};

const EMPTY_ANALYSIS: TableAnalysis = {
  fileColumns: [],
  columnMatches: [],
  ambiguousDate: null,
  ambiguousNumber: null,
};

export interface ImportJob {
  kind: ImportKind;
  filePath: string;
  /** Its extension selects the format. */
  fileName: string;
  options: ImportOptions;
  isPreview: boolean;
}

async function planImport(
  context: AirportContext,
  { kind, filePath, fileName, options }: ImportJob,
): Promise<{ analysis: TableAnalysis; plan?: ImportPlan; fileNotes: string[] }> {
  const importer = IMPORTERS[kind];
  const content = await readImportFile(filePath, getImportFormat(kind, fileName), importer.fields);
  if ('rows' in content) {
    const table = buildTable(content.rows, importer.fields);
    return { ...(await planTable(context, table, importer, options)), fileNotes: content.notes };
  }

  assertImportRowCount(content.features.length);
  const features = content.features.map((feature, index) => ({ rowNumber: index + 1, values: feature }));
  const plan = await planFeatures(context, features, options.attribution ?? content.attribution);
  return { analysis: EMPTY_ANALYSIS, plan, fileNotes: [] };
}

function summarizeResults(results: RowResult[]): Pick<ImportReport, 'counts' | 'rows'> {
  const counts = { refused: 0, created: 0, updated: 0, unchanged: 0, skipped: 0 };
  const rows: RowResult[] = [];
  for (const result of results.toSorted((first, second) => first.rowNumber - second.rowNumber)) {
    counts[result.outcome]++;
    if (counts[result.outcome] <= MAX_LISTED_ROW_COUNT)
      rows.push({ ...result, name: result.name.slice(0, MAX_TITLE_LENGTH) });
  }
  return { counts, rows };
}

/** SQLSTATE class 22 is a data exception. Class 23, a violated constraint, follows a concurrent write. */
function translateDatabaseError(error: unknown): never {
  if (!(error instanceof pg.DatabaseError)) throw error;
  if (error.code?.startsWith('22')) {
    throw new DomainError('import_unreadable', error.message, {
      parameters: { reason: 'It has a character that is not text.' },
    });
  }
  throw error.code?.startsWith('23') ? new DomainError('import_refused', error.message) : error;
}

/**
 * Reports what importing the file does, and writes it unless the job is a preview or the report is blocked.
 * `context.database` must be a transaction.
 */
export async function runImport(context: AirportContext, job: ImportJob): Promise<ImportReport> {
  if (!job.isPreview) {
    // Two concurrent imports of one file would otherwise both create its records.
    await sql`select pg_advisory_xact_lock(hashtext('import'), hashtext(${context.airportId}))`.execute(
      context.database,
    );
  }

  const { analysis, plan, fileNotes } = await planImport(context, job);
  const report = {
    ...analysis,
    ...summarizeResults(plan?.results ?? []),
    notes: [...fileNotes, ...(plan?.notes ?? [])],
    layers: plan?.layers ?? [],
  };
  if (!job.isPreview && !isImportBlocked(report) && countChanges(report) > 0)
    await plan?.writeRecords().catch(translateDatabaseError);
  return report;
}
