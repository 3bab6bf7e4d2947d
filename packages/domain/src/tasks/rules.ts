import { compareByPriorityDescending } from '../records/priority.ts';
import { compareInstants, countDaysBetween, getAirportDate } from '../time/airportTime.ts';
import type { AirportClock } from '../time/format.ts';
import { ACTIVE_TASK_STATUSES, type Task } from './schemas.ts';

export function isTaskActive({ status }: Pick<Task, 'status'>): boolean {
  return ACTIVE_TASK_STATUSES.includes(status);
}

export function isTaskOverdue(task: Pick<Task, 'status' | 'dueAt'>, now: string): boolean {
  return isTaskActive(task) && task.dueAt !== null && task.dueAt < now;
}

/** Orders by due time, then by priority. */
export function compareTasks(first: Task, second: Task): number {
  return (
    compareInstants(first.dueAt, second.dueAt) ||
    compareByPriorityDescending(first.priority, second.priority) ||
    compareInstants(first.createdAt, second.createdAt)
  );
}

export function getDuePeriodLabel({ dueAt }: Pick<Task, 'dueAt'>, { now, timezone }: AirportClock): string {
  if (dueAt === null) return 'No due date';
  if (dueAt < now) return 'Overdue';

  const dayCount = countDaysBetween(getAirportDate(now, timezone), getAirportDate(dueAt, timezone));
  if (dayCount === 0) return 'Today';
  return dayCount < 7 ? 'This week' : 'Later';
}
