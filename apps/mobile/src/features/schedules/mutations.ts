import type { Schedule, ScheduleFields } from '@airfield/domain/schedules/schemas';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { scheduleCollection } from './queries.ts';

interface ScheduleMutations {
  createSchedule: (id: string, fields: ScheduleFields, name: string) => boolean;
  editSchedule: (schedule: Schedule, fields: ScheduleFields) => boolean;
  setSchedulePaused: (schedule: Schedule, isPaused: boolean) => boolean;
  deleteSchedule: (schedule: Schedule) => boolean;
}

export function useScheduleMutations(): ScheduleMutations {
  const { createRecord, updateRecord, deleteRecord } = useRecordMutations(scheduleCollection);
  return {
    createSchedule: (id, fields, name) =>
      createRecord({ id, ...fields }, { name, isPaused: false }, { dependencyIds: [fields.templateId] }),
    editSchedule: updateRecord,
    setSchedulePaused: (schedule, isPaused) =>
      updateRecord(
        schedule,
        { isPaused },
        { confirmation: isPaused ? 'Schedule paused' : 'Schedule resumed' },
      ),
    deleteSchedule: deleteRecord,
  };
}
