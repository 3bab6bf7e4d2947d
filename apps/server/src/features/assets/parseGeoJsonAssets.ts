import { DomainError } from '@airfield/domain/errors/DomainError';
import { createTextSchema } from '@airfield/domain/records/schemas';
import { z } from 'zod';
import { convertFeatures, type ImportedAsset, type SourceFeature } from './convertFeatures.ts';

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

/** Refuses the whole file if any feature is invalid, naming the first one. */
export function parseGeoJsonAssets(text: string): ImportedAsset[] {
  const { features, attribution } = parseFeatureCollection(text);
  const {
    assets,
    refusals: [refusal],
  } = convertFeatures(features);
  if (refusal)
    throw new DomainError(
      'invalid_input',
      `feature ${refusal.featureNumber} (${refusal.name}) ${refusal.reason}`,
    );
  return assets.map((asset) => ({ ...asset, attribution }));
}
