import { z } from 'zod';

export const TILE_SIZE = 256;
export const MAX_TILE_ZOOM = 22;

const tilePackSchema = z.object({
  /** The MD5 of the installed MBTiles file. It identifies the pack on phones and in the app's bundle. */
  checksum: z.string(),
  /** Imagery is opaque and shows the pavement itself. Other packs are translucent shading. */
  isImagery: z.boolean(),
  minZoom: z.int(),
  maxZoom: z.int(),
  attribution: z.string().nullable(),
});
export type TilePack = z.infer<typeof tilePackSchema>;

export const baseMapSchema = z.object({
  tilePack: tilePackSchema.nullable(),
  /** Credits for the tile pack and for imported assets. */
  attributions: z.array(z.string()),
});
export type BaseMap = z.infer<typeof baseMapSchema>;
