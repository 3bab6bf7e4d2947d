import { DomainError } from '@airfield/domain/errors/DomainError';
import { createTextSchema } from '@airfield/domain/records/schemas';
import { z } from 'zod';
import { convertFeatures, type ImportedAsset } from './convertFeatures.ts';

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

function parseFeatureCollection(text: string): z.infer<typeof featureCollectionSchema> {
  try {
    return featureCollectionSchema.parse(JSON.parse(text));
  } catch {
    throw new DomainError('invalid_input', 'the file is not a GeoJSON FeatureCollection');
  }
}

/** Refuses the whole file if any feature is invalid, naming the first one. */
export function parseGeoJsonAssets(text: string): ImportedAsset[] {
  const { features, attribution, copyright } = parseFeatureCollection(text);
  const {
    assets,
    refusals: [refusal],
  } = convertFeatures(features);
  if (refusal)
    throw new DomainError(
      'invalid_input',
      `feature ${refusal.featureNumber} (${refusal.name}) ${refusal.reason}`,
    );
  return assets.map((asset) => ({ ...asset, attribution: attribution ?? copyright ?? undefined }));
}
