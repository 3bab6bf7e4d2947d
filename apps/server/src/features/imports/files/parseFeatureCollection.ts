import { createTextSchema } from '@airfield/domain/records/schemas';
import { z } from 'zod';
import type { SourceFeature } from '../../assets/convertFeatures.ts';

const attributionSchema = createTextSchema(500).nullish();

const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  attribution: attributionSchema,
  /** Where Overpass exports put their credit. */
  copyright: attributionSchema,
  features: z.array(
    z.object({
      id: z.union([z.string(), z.number()]).nullish(),
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z.unknown().optional(),
    }),
  ),
});

export function parseFeatureCollection(text: string): { features: SourceFeature[]; attribution?: string } {
  const result = featureCollectionSchema.safeParse(JSON.parse(text));
  if (!result.success) throw new TypeError('expected a FeatureCollection', { cause: result.error });

  const { features, attribution, copyright } = result.data;
  return { features, attribution: attribution ?? copyright ?? undefined };
}
