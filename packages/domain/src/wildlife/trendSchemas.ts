import { z } from 'zod';
import { dateSchema, nameSchema } from '../records/schemas.ts';
import { eventTypeSchema } from './schemas.ts';

export const MIN_TREND_YEAR = 1970;

export const trendQuerySchema = z.object({
  type: eventTypeSchema.optional(),
  species: nameSchema.optional(),
  year: z.coerce
    .number()
    .int()
    .min(MIN_TREND_YEAR)
    .max(2200)
    .optional()
    .describe('Defaults to the 12 months that end with the current one'),
});
export type TrendQuery = z.infer<typeof trendQuerySchema>;

const speciesTrendSchema = z.object({
  species: z.string().nullable(),
  eventCount: z.int(),
  strikeCount: z.int(),
  damagingStrikeCount: z.int(),
});
export type SpeciesTrend = z.infer<typeof speciesTrendSchema>;

const speciesRiskSchema = z.object({
  species: z.string(),
  strikeCount: z.int(),
  damageRate: z.number(),
  riskScore: z.number().describe('strikeCount × damageRate'),
});
export type SpeciesRisk = z.infer<typeof speciesRiskSchema>;

export const wildlifeTrendsSchema = z.object({
  eventCount: z.int(),
  previousEventCount: z.int().describe('The elapsed part of the period, one year earlier'),
  strikeCount: z.int(),
  damagingStrikeCount: z.int(),
  byMonth: z.array(z.object({ startDate: dateSchema, eventCount: z.int(), previousEventCount: z.int() })),
  byHour: z.array(z.int()).describe('24 counts. Events without a time are left out'),
  bySpecies: z.array(speciesTrendSchema),
  byRisk: z.array(speciesRiskSchema),
});
export type WildlifeTrends = z.infer<typeof wildlifeTrendsSchema>;

export const wildlifeYearsSchema = z.object({ years: z.array(z.int()) });
export type WildlifeYears = z.infer<typeof wildlifeYearsSchema>;

export const heatMapSchema = z.object({
  cells: z.array(z.object({ lat: z.number(), lng: z.number(), eventCount: z.int() })),
});
export type HeatMap = z.infer<typeof heatMapSchema>;
