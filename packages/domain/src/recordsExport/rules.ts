import { formatDate } from '../time/format.ts';
import { EXPORT_STEPS, type ExportFormat, type ExportPeriod, type ExportStatus } from './schemas.ts';

/** The CSV files come as one ZIP archive. */
const FILE_TYPES: Record<ExportFormat, { extension: string; mime: string }> = {
  pdf: { extension: 'pdf', mime: 'application/pdf' },
  csv: { extension: 'zip', mime: 'application/zip' },
};

export function describeExportFile(
  { startDate, endDate }: ExportPeriod,
  format: ExportFormat,
): { fileName: string; mime: string } {
  const { extension, mime } = FILE_TYPES[format];
  return { fileName: `part-139-records-${startDate}-to-${endDate}.${extension}`, mime };
}

/** "1 Jan 2026 – 9 Jan 2027" */
export function formatExportPeriod({ startDate, endDate }: ExportPeriod): string {
  return `${formatDate(startDate, 'utc')} – ${formatDate(endDate, 'utc')}`;
}

/** Returns the share of steps that have begun, from 0 to 1. */
export function getExportProgress(status: Exclude<ExportStatus, 'failed'>): number {
  return EXPORT_STEPS.indexOf(status) / (EXPORT_STEPS.length - 1);
}
