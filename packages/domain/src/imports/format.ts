import { formatCount, formatNumber } from '../text/format.ts';
import { importOutcomeSchema, type ImportKind, type ImportOutcome, type ImportReport } from './schemas.ts';

const RECORD_NOUNS: Record<ImportKind, string> = {
  assets: 'asset',
  parts: 'part',
  contacts: 'contact',
  leases: 'lease',
  strikes: 'strike',
};

export const OUTCOME_LABELS: Record<ImportOutcome, string> = {
  refused: 'Refused',
  created: 'New',
  updated: 'Updated',
  unchanged: 'Unchanged',
  skipped: 'Left out',
};

/** "7,512 leases" */
export function formatRecordCount(kind: ImportKind, count: number): string {
  return formatCount(count, RECORD_NOUNS[kind]);
}

/** Returns the outcomes that at least one row has, with refusals first. */
export function listOutcomes({ counts }: ImportReport): ImportOutcome[] {
  return importOutcomeSchema.options.filter((outcome) => counts[outcome] > 0);
}

/** "217 new, 262 left out" */
export function formatOutcomeCounts(report: ImportReport): string {
  return listOutcomes(report)
    .map((outcome) => `${formatNumber(report.counts[outcome])} ${OUTCOME_LABELS[outcome].toLowerCase()}`)
    .join(', ');
}

/** "Row 4", or "Feature 4" for a file without columns. */
export function formatRowNumber({ fileColumns }: ImportReport, rowNumber: number): string {
  return `${fileColumns.length > 0 ? 'Row' : 'Feature'} ${rowNumber}`;
}
