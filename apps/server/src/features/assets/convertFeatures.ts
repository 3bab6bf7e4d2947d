import { hash } from 'node:crypto';
import { classifyFeature } from '@airfield/domain/assets/classifyFeature';
import { assetFieldsSchema, type AssetFields } from '@airfield/domain/assets/schemas';
import { countBy, uniqBy } from 'es-toolkit/array';
import type { z } from 'zod';

const ID_ATTRIBUTE_NAMES = ['GLOBAL_ID', 'GlobalID', '@id'];

export interface SourceFeature {
  id?: string | number | null;
  properties?: Record<string, unknown> | null;
  geometry?: unknown;
}

export interface ImportedAsset extends AssetFields {
  importKey: string;
  attribution?: string;
}

export interface FeatureRefusal {
  /** Counts from 1. */
  featureNumber: number;
  name: string;
  reason: string;
}

interface IdentifiedAsset {
  fields: AssetFields;
  /** The feature's id, or else the name that the file gives it. */
  identity: string | null;
}

function getAttributes({ properties }: SourceFeature): AssetFields['attributes'] {
  const entries = Object.entries(properties ?? {}).filter(([, value]) => value !== null);
  return Object.fromEntries(
    entries.map(([key, value]) => [
      key,
      typeof value === 'object' ? JSON.stringify(value) : (value as string | number | boolean),
    ]),
  );
}

function describeIssue({ code, path, message, input }: z.core.$ZodIssue): string {
  const isOutOfRange = (code === 'too_big' || code === 'too_small') && typeof input === 'number';
  return isOutOfRange
    ? `has the coordinate ${input}, which is not a longitude or latitude; export the file in WGS 84 (EPSG:4326)`
    : `has an invalid ${path.join('.')}: ${message}`;
}

function getIdentity(feature: SourceFeature, { layer, name, attributes }: AssetFields): string | null {
  const givenName = Object.keys(attributes).some((key) => /^(name|ref)$/i.test(key)) ? name : undefined;
  const id = ID_ATTRIBUTE_NAMES.map((key) => attributes[key]).find(Boolean) ?? feature.id ?? givenName;
  return id === undefined ? null : `${layer}:${id}`;
}

/** A feature without an identity of its own is keyed by its content, so exact copies become one asset. */
function assignImportKeys(identifiedAssets: IdentifiedAsset[]): ImportedAsset[] {
  const identityCounts = countBy(identifiedAssets, ({ identity }) => String(identity));
  const assets = identifiedAssets.map(({ fields, identity }) => {
    const isUnique = identity !== null && identityCounts[identity] === 1;
    const key = isUnique ? identity : JSON.stringify([fields.layer, fields.name, fields.geometry]);
    return { ...fields, importKey: hash('sha256', key, 'base64url') };
  });
  return uniqBy(assets, (asset) => asset.importKey);
}

/** Converts the features of a file of any format to assets. It writes nothing. */
export function convertFeatures(features: SourceFeature[]): {
  assets: ImportedAsset[];
  refusals: FeatureRefusal[];
} {
  const identifiedAssets: IdentifiedAsset[] = [];
  const refusals: FeatureRefusal[] = [];
  for (const [index, feature] of features.entries()) {
    const attributes = getAttributes(feature);
    const { layer, name } = classifyFeature(attributes);
    const result = assetFieldsSchema.safeParse(
      { layer, name, attributes, geometry: feature.geometry },
      { reportInput: true },
    );
    if (result.success)
      identifiedAssets.push({ fields: result.data, identity: getIdentity(feature, result.data) });
    else
      refusals.push({
        featureNumber: index + 1,
        name,
        reason: describeIssue(result.error.issues[0] as z.core.$ZodIssue),
      });
  }
  return { assets: assignImportKeys(identifiedAssets), refusals };
}
