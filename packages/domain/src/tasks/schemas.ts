import { z } from 'zod';
import { commentSchema } from '../comments/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { createListParameterSchema, pageQuerySchema } from '../records/pagination.ts';
import { prioritySchema } from '../records/priority.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  MAX_TITLE_LENGTH,
  recordSchema,
  titleSchema,
  versionSchema,
} from '../records/schemas.ts';

const taskStatusSchema = z.enum(['open', 'in_progress', 'done', 'cancelled']);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const ACTIVE_TASK_STATUSES: TaskStatus[] = ['open', 'in_progress'];

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const taskFieldsSchema = z.object({
  title: titleSchema,
  description: longTextSchema,
  assigneeId: idSchema.nullable(),
  dueAt: instantSchema.nullable(),
  priority: prioritySchema,
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskSchema = recordSchema.extend({
  ...taskFieldsSchema.shape,
  status: taskStatusSchema,
  comments: z.array(commentSchema),
  media: z.array(mediaSchema),
});
export type Task = z.infer<typeof taskSchema>;

export const newTaskSchema = taskFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), title: titleSchema });
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskPatchSchema = taskFieldsSchema
  .partial()
  .extend({ version: versionSchema, status: taskStatusSchema.optional() });
export type TaskPatch = z.infer<typeof taskPatchSchema>;

export const taskQuerySchema = pageQuerySchema.extend({
  status: createListParameterSchema(taskStatusSchema).optional(),
  assigneeId: idSchema.optional(),
  updatedSince: instantSchema.optional(),
  search: createTextSchema(MAX_TITLE_LENGTH).optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;
