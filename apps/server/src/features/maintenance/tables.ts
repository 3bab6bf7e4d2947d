import type { Meter, MeterReading } from '@airfield/domain/maintenance/meterSchemas';
import type { PmOccurrence, PmSchedule } from '@airfield/domain/maintenance/schemas';
import type { Generated } from 'kysely';
import type { RecordTable } from '../../database/columns.ts';
import type { WithCategoryId } from '../categories/tables.ts';

export type MeterRow = Omit<Meter, 'readings'>;
export type PmScheduleRow = Omit<PmSchedule, 'neededParts' | 'dueOccurrence'>;

export interface MaintenanceTables {
  meters: RecordTable<WithCategoryId<MeterRow>, 'totalUsage'>;
  meterReadings: Pick<MeterReading, 'reading' | 'readAt' | 'readBy'> & {
    airportId: string;
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    meterId: string;
    isReplacement: Generated<boolean>;
  };
  pmSchedules: RecordTable<
    WithCategoryId<PmScheduleRow> & { sortDate: string },
    'scope' | 'intervalBasis' | 'leadDays' | 'instructions' | 'isPaused' | 'sortDate'
  >;
  pmScheduleParts: PmSchedule['neededParts'][number] & { airportId: string; scheduleId: string };
  pmOccurrences: RecordTable<
    WithCategoryId<PmOccurrence> & { isOverdueAlerted: boolean },
    'status' | 'isOverdueAlerted'
  >;
}
