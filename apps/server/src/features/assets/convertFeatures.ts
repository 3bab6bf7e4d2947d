import { hash } from 'node:crypto';
import { classifyFeature } from '@airfield/domain/assets/classifyFeature';
import { assetFieldsSchema, type AssetFields } from '@airfield/domain/assets/schemas';
import { countBy } from 'es-toolkit/array';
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

interface FeatureReference {
  /** Counts from 1. */
  featureNumber: number;
  name: string;
}

interface FeatureRefusal extends FeatureReference {
  reason: string;
}

interface KeyedAssets {
  assets: ImportedAsset[];
  /** By `importKey`. */
  featureNumbers: Map<string, number>;
  /** The features that repeat an earlier one. */
  copies: FeatureReference[];
}

interface IdentifiedAsset {
  featureNumber: number;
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
  if (isOutOfRange)
    return `has the coordinate ${input}, which is not a longitude or latitude; export the file in WGS 84 (EPSG:4326)`;
  if (path[0] === 'geometry') return 'has an invalid geometry; use a point, a line or a closed outline';
  return `has an invalid ${path.join('.')}: ${message.replace(/\.$/, '')}`;
}

function getIdentity(feature: SourceFeature, { layer, name, attributes }: AssetFields): string | null {
  const givenName = Object.keys(attributes).some((key) => /^(name|ref)$/i.test(key)) ? name : undefined;
  const id = ID_ATTRIBUTE_NAMES.map((key) => attributes[key]).find(Boolean) ?? feature.id ?? givenName;
  return id === undefined ? null : `${layer}:${id}`;
}

/** A feature without an identity of its own is keyed by its content, so exact copies become one asset. */
function assignImportKeys(identifiedAssets: IdentifiedAsset[]): KeyedAssets {
  const identityCounts = countBy(identifiedAssets, ({ identity }) => String(identity));
  const assets: ImportedAsset[] = [];
  const featureNumbers = new Map<string, number>();
  const copies: FeatureReference[] = [];
  for (const { featureNumber, fields, identity } of identifiedAssets) {
    const isUnique = identity !== null && identityCounts[identity] === 1;
    const key = isUnique ? identity : JSON.stringify([fields.layer, fields.name, fields.geometry]);
    const importKey = hash('sha256', key, 'base64url');
    if (featureNumbers.has(importKey)) {
      copies.push({ featureNumber, name: fields.name });
    } else {
      featureNumbers.set(importKey, featureNumber);
      assets.push({ ...fields, importKey });
    }
  }
  return { assets, featureNumbers, copies };
}

/** Converts the features of a file of any format to assets. It writes nothing. */
export function convertFeatures(features: SourceFeature[]): KeyedAssets & { refusals: FeatureRefusal[] } {
  const identifiedAssets: IdentifiedAsset[] = [];
  const refusals: FeatureRefusal[] = [];
  for (const [index, feature] of features.entries()) {
    const featureNumber = index + 1;
    const attributes = getAttributes(feature);
    const { layer, name } = classifyFeature(attributes);
    const result = assetFieldsSchema.safeParse(
      { layer, name, attributes, geometry: feature.geometry },
      { reportInput: true },
    );
    if (result.success)
      identifiedAssets.push({
        featureNumber,
        fields: result.data,
        identity: getIdentity(feature, result.data),
      });
    else
      refusals.push({
        featureNumber,
        name,
        reason: describeIssue(result.error.issues[0] as z.core.$ZodIssue),
      });
  }
  return { ...assignImportKeys(identifiedAssets), refusals };
}
