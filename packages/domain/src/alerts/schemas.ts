import { z } from 'zod';
import { entitySchema } from '../records/entities.ts';
import { idSchema, instantSchema, recordSchema } from '../records/schemas.ts';

export const alertSchema = recordSchema.extend({
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  entity: entitySchema,
  entityId: idSchema,
  isUrgent: z.boolean(),
  read: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const readAllAlertsSchema = z.object({
  createdThrough: instantSchema.optional().describe('Alerts created after this instant stay unread'),
});
export type ReadAllAlertsInput = z.infer<typeof readAllAlertsSchema>;
