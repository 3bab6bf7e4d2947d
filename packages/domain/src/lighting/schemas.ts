import { z } from 'zod';
import { idSchema, recordSchema, versionSchema } from '../records/schemas.ts';

const MAX_CORRECTED_LIGHT_COUNT = 1000;
const PERCENT_MESSAGE = 'Enter a whole number from 1 to 100.';
const ADJACENT_COUNT_MESSAGE = 'Enter a whole number from 2 to 20.';

const lightRowSchema = z.object({
  side: z.enum(['left', 'center', 'right']),
  lightIds: z.array(idSchema).describe('In order of position, so consecutive lights are adjacent'),
});
export type LightRow = z.infer<typeof lightRowSchema>;

export const lightingSettingsSchema = z.object({
  minWorkingPercent: z.int(PERCENT_MESSAGE).min(1, PERCENT_MESSAGE).max(100, PERCENT_MESSAGE),
  adjacentWarningCount: z
    .int(ADJACENT_COUNT_MESSAGE)
    .min(2, ADJACENT_COUNT_MESSAGE)
    .max(20, ADJACENT_COUNT_MESSAGE),
  sparePartId: idSchema.nullable(),
  addedLightIds: z.array(idSchema).max(MAX_CORRECTED_LIGHT_COUNT),
  excludedLightIds: z.array(idSchema).max(MAX_CORRECTED_LIGHT_COUNT),
});

export const lightingSystemSchema = recordSchema.extend({
  ...lightingSettingsSchema.shape,
  runwayName: z.string(),
  layer: z.string(),
  runwayEndIndex: z.int().nullable().describe('0 or 1 in the order of runwayName; null for the whole runway'),
  rows: z.array(lightRowSchema),
});
export type LightingSystem = z.infer<typeof lightingSystemSchema>;

/** The fields that identify a system within an airport. */
export type LightingSystemKey = Pick<LightingSystem, 'runwayName' | 'layer' | 'runwayEndIndex'>;

export const lightingSystemPatchSchema = lightingSettingsSchema.partial().extend({ version: versionSchema });
export type LightingSystemPatch = z.infer<typeof lightingSystemPatchSchema>;
