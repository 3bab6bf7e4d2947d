import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type DiscrepancyRow = Omit<Discrepancy, 'comments' | 'media'>;

export interface DiscrepancyTables {
  discrepancies: RecordTable<DiscrepancyRow, 'status' | 'part139' | 'notamRequired' | 'marksOutOfService'>;
}
