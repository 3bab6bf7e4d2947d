import { z } from 'zod';
import { geometrySchema } from '../geometry/schemas.ts';
import { pageQuerySchema } from '../records/pagination.ts';
import { nameSchema, recordSchema } from '../records/schemas.ts';

export const assetFieldsSchema = z.object({
  layer: nameSchema,
  name: nameSchema,
  geometry: geometrySchema,
  attributes: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
});
export type AssetFields = z.infer<typeof assetFieldsSchema>;

export const assetSchema = recordSchema.extend(assetFieldsSchema.shape);
export type Asset = z.infer<typeof assetSchema>;

export const assetQuerySchema = pageQuerySchema.extend({ layer: z.string().optional() });
export type AssetQuery = z.infer<typeof assetQuerySchema>;

export const assetLayerSchema = z.object({ name: z.string(), assetCount: z.int() });
export type AssetLayer = z.infer<typeof assetLayerSchema>;
