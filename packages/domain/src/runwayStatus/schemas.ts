import { z } from 'zod';
import { idSchema, instantSchema } from '../records/schemas.ts';

/** What every member may know of a FOD report whose debris is still on a runway. */
export const runwayDebrisSchema = z.object({
  id: idSchema,
  locationName: z.string().nullable(),
  foundAt: instantSchema,
});
export type RunwayDebris = z.infer<typeof runwayDebrisSchema>;
