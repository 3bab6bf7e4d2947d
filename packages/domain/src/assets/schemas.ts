import { z } from 'zod';
import { geometrySchema, type Geometry } from '../geometry/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { createListParameterSchema, pageQuerySchema } from '../records/pagination.ts';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  MAX_TITLE_LENGTH,
  nameSchema,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';

const assetStatusSchema = z.enum(['in_service', 'degraded', 'out_of_service']);
export type AssetStatus = z.infer<typeof assetStatusSchema>;

export const ASSET_STATUS_LABELS: Record<AssetStatus, string> = {
  in_service: 'In service',
  degraded: 'Degraded',
  out_of_service: 'Out of service',
};

export const assetFieldsSchema = z.object({
  layer: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Choose a layer, or name a new one.'),
  name: nameSchema,
  geometry: geometrySchema,
  attributes: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
});
export type AssetFields = z.infer<typeof assetFieldsSchema>;

export const assetSchema = recordSchema.extend({
  ...assetFieldsSchema.shape,
  status: assetStatusSchema,
  statusChangedAt: instantSchema.nullable(),
  /** The text that the asset's label encodes. */
  qrCode: z.string(),
  media: z.array(mediaSchema),
});
export type Asset = z.infer<typeof assetSchema>;

/** What a layer's GeoJSON document holds of an asset, and so what a phone knows of it offline. */
export type AssetSummary = Pick<Asset, keyof AssetFields | 'id' | 'version' | 'status' | 'statusChangedAt'>;

export interface AssetFeatureCollection {
  type: 'FeatureCollection';
  features: {
    type: 'Feature';
    id: string;
    geometry: Geometry;
    properties: Omit<AssetSummary, 'id' | 'geometry' | 'layer'>;
  }[];
}

export const newAssetSchema = assetFieldsSchema
  .partial({ attributes: true })
  .extend({ id: idSchema.optional(), status: assetStatusSchema.optional() });
export type NewAsset = z.infer<typeof newAssetSchema>;

export const assetPatchSchema = assetFieldsSchema
  .partial()
  .extend({ version: versionSchema, status: assetStatusSchema.optional() });
export type AssetPatch = z.infer<typeof assetPatchSchema>;

export const assetQuerySchema = pageQuerySchema.extend({
  layer: z.string().optional(),
  status: createListParameterSchema(assetStatusSchema).optional(),
});
export type AssetQuery = z.infer<typeof assetQuerySchema>;

export const assetLayerSchema = z.object({ name: z.string(), assetCount: z.int(), checksum: z.int() });
export type AssetLayer = z.infer<typeof assetLayerSchema>;
