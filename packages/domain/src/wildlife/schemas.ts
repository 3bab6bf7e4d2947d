import { z } from 'zod';
import { commentSchema } from '../comments/schemas.ts';
import { customInputShape, customRecordShape } from '../customFields/schemas.ts';
import { lineStringSchema, pointSchema, polygonSchema } from '../geometry/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { pageQuerySchema } from '../records/pagination.ts';
import {
  createEnumSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  MAX_TITLE_LENGTH,
  nameSchema,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';
import { countRangeSchema, DEFAULT_STRIKE_FIELDS, strikeFieldsSchema } from './strikeSchemas.ts';

export const MAX_ANIMAL_COUNT = 1_000_000;

export const EVENT_TYPE_LABELS = { sighting: 'Sighting', strike: 'Strike' };
export const eventTypeSchema = createEnumSchema(EVENT_TYPE_LABELS);
export type WildlifeEventType = z.infer<typeof eventTypeSchema>;

/** What the form offers. The API accepts any text. */
export const COMMON_ACTIVITIES = ['feeding', 'flying', 'loafing', 'perching', 'crossing', 'nesting'];

export const CONTROL_ACTION_LABELS = {
  vehicle: 'Vehicle or horn',
  pyrotechnics: 'Pyrotechnics',
  distress_calls: 'Distress calls',
  propane_cannon: 'Propane cannon',
  laser: 'Laser',
  trapping: 'Trapping',
  lethal: 'Lethal control',
  other: 'Other',
};

export const CONTROL_RESULT_LABELS = {
  dispersed: 'Left the airfield',
  moved: 'Moved nearby',
  no_effect: 'No effect',
  removed: 'Removed',
};

/** 14 CFR 139.337(b)(1) to (3). */
export const ASSESSMENT_TRIGGER_LABELS = {
  multiple_strikes: 'multiple strikes',
  substantial_damage: 'substantial damage',
  engine_ingestion: 'engine ingestion',
};
export type AssessmentTrigger = keyof typeof ASSESSMENT_TRIGGER_LABELS;

export const eventGeometrySchema = z.discriminatedUnion('type', [
  pointSchema,
  lineStringSchema,
  polygonSchema,
]);

export const wildlifeEventFieldsSchema = z.object({
  type: eventTypeSchema,
  occurredAt: instantSchema,
  isTimeKnown: z.boolean().describe("If false, only occurredAt's date at the airport is meaningful"),
  species: nameSchema.nullable().describe('A name, or an FAA code of the catalog'),
  count: z
    .int('Enter a whole number.')
    .min(1, 'Enter 1 or more.')
    .max(MAX_ANIMAL_COUNT, 'This is too large.')
    .nullable(),
  countRange: countRangeSchema.nullable().describe('The number struck or seen, where count is not known'),
  activity: createTextSchema(MAX_TITLE_LENGTH).nullable(),
  geometry: eventGeometrySchema.nullable(),
  controlAction: createEnumSchema(CONTROL_ACTION_LABELS).nullable(),
  controlResult: createEnumSchema(CONTROL_RESULT_LABELS).nullable(),
  remarks: longTextSchema,
  ...strikeFieldsSchema.shape,
});
export type WildlifeEventFields = z.infer<typeof wildlifeEventFieldsSchema>;

export const DEFAULT_EVENT_FIELDS: Omit<WildlifeEventFields, 'type' | 'occurredAt'> = {
  isTimeKnown: true,
  species: null,
  count: null,
  countRange: null,
  activity: null,
  geometry: null,
  controlAction: null,
  controlResult: null,
  remarks: '',
  ...DEFAULT_STRIKE_FIELDS,
};

export const wildlifeEventSchema = recordSchema.extend({
  ...wildlifeEventFieldsSchema.shape,
  ...customRecordShape,
  speciesCode: z.string().nullable(),
  locationName: z.string().nullable(),
  assessmentTriggers: z.array(createEnumSchema(ASSESSMENT_TRIGGER_LABELS)),
  comments: z.array(commentSchema),
  media: z.array(mediaSchema),
});
export type WildlifeEvent = z.infer<typeof wildlifeEventSchema>;

const optionalFieldsSchema = wildlifeEventFieldsSchema
  .omit({ type: true })
  .partial()
  .extend(customInputShape);

export const newWildlifeEventSchema = optionalFieldsSchema.extend({
  id: idSchema.optional(),
  type: eventTypeSchema,
  occurredAt: instantSchema,
});
export type NewWildlifeEvent = z.infer<typeof newWildlifeEventSchema>;

export const wildlifeEventPatchSchema = optionalFieldsSchema.extend({ version: versionSchema });
export type WildlifeEventPatch = z.infer<typeof wildlifeEventPatchSchema>;

export const RECENT_DAY_COUNT = 7;

export const recentPageQuerySchema = pageQuerySchema.extend({
  recentOnly: z.stringbool().optional().describe(`Selects the last ${RECENT_DAY_COUNT} days`),
});
export type RecentPageQuery = z.infer<typeof recentPageQuerySchema>;

export const wildlifeFiltersSchema = z.object({
  type: eventTypeSchema.optional(),
  species: nameSchema.optional(),
  from: instantSchema.optional().describe('Inclusive'),
  to: instantSchema.optional().describe('Inclusive'),
  meetsAssessmentTrigger: z.stringbool().optional(),
});
export type WildlifeFilters = z.infer<typeof wildlifeFiltersSchema>;

export const wildlifeEventQuerySchema = recentPageQuerySchema.extend(wildlifeFiltersSchema.shape);
export type WildlifeEventQuery = z.infer<typeof wildlifeEventQuerySchema>;
