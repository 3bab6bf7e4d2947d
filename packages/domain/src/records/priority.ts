import { z } from 'zod';

/** In ascending order. */
const PRIORITIES = ['low', 'medium', 'high', 'urgent'] as const;
export const prioritySchema = z.enum(PRIORITIES);
export type Priority = z.infer<typeof prioritySchema>;

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  urgent: 'Urgent',
};

export function compareByPriorityDescending(first: Priority, second: Priority): number {
  return PRIORITIES.indexOf(second) - PRIORITIES.indexOf(first);
}
