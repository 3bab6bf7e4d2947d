import type { Scope } from '@airfield/domain/members/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface MaintenanceTables {
  pmSchedules: RecordTable<{ scope: Scope; title: string; nextDue: string | null }>;
}
