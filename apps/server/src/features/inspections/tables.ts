import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type InspectionRow = Omit<Inspection, 'discrepancyIds' | 'media'>;

export interface InspectionTables {
  inspections: RecordTable<InspectionRow, 'answers' | 'assigneeIds'>;
  overdueInspections: { airportId: string; id: string };
}
