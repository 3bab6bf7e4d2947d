import { z } from 'zod';

export const flagsSchema = z.object({
  species_id: z.boolean(),
  warehouse_map_dnd: z.boolean(),
  pm_compliance: z.boolean(),
});
export type Flags = z.infer<typeof flagsSchema>;

/** What a phone uses until it has reached a server. `species_id` needs models that a server may lack. */
export const DEFAULT_FLAGS: Flags = { species_id: false, warehouse_map_dnd: true, pm_compliance: true };

export const MAX_CRASH_TEXT_LENGTH = 10_000;

export const crashReportSchema = z.object({
  message: z.string().max(MAX_CRASH_TEXT_LENGTH),
  stack: z.string().max(MAX_CRASH_TEXT_LENGTH).optional(),
  platform: z.string().max(50),
});
