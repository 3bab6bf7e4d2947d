import type { Schedule } from '@airfield/domain/schedules/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface ScheduleTables {
  schedules: RecordTable<Omit<Schedule, 'name' | 'assigneeIds'>, 'isPaused'>;
  scheduleAssignees: { airportId: string; scheduleId: string; assigneeId: string };
  scheduleCursors: { airportId: string; scheduleId: string; createdThrough: string };
}
