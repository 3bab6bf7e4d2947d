import type { FodReport } from '@airfield/domain/fod/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type FodReportRow = Omit<FodReport, 'media'>;

export interface FodTables {
  fodReports: RecordTable<
    FodReportRow,
    'foundAt' | 'removed' | 'size' | 'color' | 'likelySource' | 'finderName' | 'weather'
  >;
}
