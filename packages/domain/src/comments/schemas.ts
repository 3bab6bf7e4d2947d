import { z } from 'zod';
import { entitySchema } from '../records/entities.ts';
import { createRequiredTextSchema, idSchema, instantSchema, MAX_TEXT_LENGTH } from '../records/schemas.ts';

export const commentSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  body: z.string(),
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;

/** The entities whose records list their `comments`. */
const commentEntitySchema = entitySchema.extract([
  'task',
  'work_order',
  'discrepancy',
  'wildlife_event',
  'hazard',
]);
export type CommentEntity = z.infer<typeof commentEntitySchema>;

export const newCommentSchema = z.object({
  id: idSchema.optional(),
  entity: commentEntitySchema,
  entityId: idSchema,
  body: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Write a comment.'),
  performedAt: instantSchema.optional(),
});
export type NewComment = z.infer<typeof newCommentSchema>;
