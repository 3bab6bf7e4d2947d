import { hash } from 'node:crypto';
import { classifyFeature } from '@airfield/domain/assets/classifyFeature';
import { assetFieldsSchema, type AssetFields } from '@airfield/domain/assets/schemas';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { z } from 'zod';

export interface ImportedAsset extends AssetFields {
  importKey: string;
}

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown(),
});
type Feature = z.infer<typeof featureSchema>;

const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema),
});

function parseFeatures(text: string): Feature[] {
  try {
    return featureCollectionSchema.parse(JSON.parse(text)).features;
  } catch {
    throw new DomainError('invalid_input', 'the file is not a GeoJSON FeatureCollection');
  }
}

function getAttributes({ properties }: Feature): AssetFields['attributes'] {
  const entries = Object.entries(properties ?? {}).filter(([, value]) => value !== null);
  return Object.fromEntries(
    entries.map(([key, value]) => [
      key,
      typeof value === 'object' ? JSON.stringify(value) : (value as string | number | boolean),
    ]),
  );
}

function convertFeature(feature: Feature, index: number): ImportedAsset {
  const attributes = getAttributes(feature);
  const { layer, name } = classifyFeature(attributes);
  const result = assetFieldsSchema.safeParse({ layer, name, attributes, geometry: feature.geometry });
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new DomainError(
      'invalid_input',
      `feature ${index + 1} (${name}) has an invalid ${issue?.path.join('.')}: ${issue?.message}`,
    );
  }
  const identity = feature.id ?? hash('sha256', JSON.stringify([name, result.data.geometry]));
  return { ...result.data, importKey: `${layer}:${identity}` };
}

export function parseGeoJsonAssets(text: string): ImportedAsset[] {
  return parseFeatures(text).map(convertFeature);
}
