import { describeRrule } from '@airfield/domain/schedules/describeSchedule';
import type { Schedule } from '@airfield/domain/schedules/schemas';
import { compact, sortBy } from 'es-toolkit/array';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import { preventWrapping } from '../../ui/preventWrapping.ts';
import { useMemberNames } from '../members/queries.ts';

export const scheduleCollection: Collection<Schedule> = {
  entity: 'schedule',
  permission: 'inspection:run',
  activeSet: ALL_RECORDS,
  getTitle: (schedule) => schedule.name,
  hasForm: true,
  fields: {
    rrule: { label: 'Repeats', format: (rrule, { startDate }) => describeRrule(rrule, String(startDate)) },
    startDate: { label: 'Start date', format: 'date' },
    localTime: { label: 'Due at' },
    assigneeIds: { label: 'Assignees' },
    isPaused: { label: 'Paused' },
  },
};

/** Returns the schedules by time of day, with the paused ones last. */
export function useSchedules(): LoadState<Schedule[]> {
  return mapLoadState(useActiveRecords(scheduleCollection), (schedules) =>
    sortBy(schedules, ['isPaused', 'localTime', 'name']),
  );
}

export function useTemplateSchedules(templateId: string): Schedule[] {
  return useSchedules().data?.filter((schedule) => schedule.templateId === templateId) ?? [];
}

export function useAssigneeNames(assigneeIds: string[]): string {
  const getMemberName = useMemberNames();
  return assigneeIds.length === 0
    ? 'Any inspector'
    : compact(assigneeIds.map(getMemberName)).sort().map(preventWrapping).join(', ');
}
