import { z } from 'zod';
import { instantSchema } from '../records/schemas.ts';

const timelineEventSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'created',
    'edited',
    'approved',
    'rejected',
    'assigned',
    'submitted',
    'sent_back',
    'signed',
    'closed',
    'part',
    'invoice',
    'file',
    'comment',
  ]),
  title: z.string(),
  detail: z.string().nullable(),
  actorName: z.string().nullable().describe('Null for what the server did by itself'),
  occurredAt: instantSchema,
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

/** Oldest first. */
export const timelineSchema = z.object({ items: z.array(timelineEventSchema) });
export type Timeline = z.infer<typeof timelineSchema>;
