import { z } from 'zod';

export const longitudeSchema = z.number().min(-180).max(180);
export const latitudeSchema = z.number().min(-90).max(90);

/** A coordinate on a picture, as a fraction of its width or height. */
export const ratioSchema = z.number().min(0).max(1);

/** `[longitude, latitude]` in WGS 84 degrees; an altitude may follow. */
const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number());
export type Position = z.infer<typeof positionSchema>;

function isClosedRing(ring: Position[]): boolean {
  return ring[0]?.[0] === ring.at(-1)?.[0] && ring[0]?.[1] === ring.at(-1)?.[1];
}

const lineCoordinatesSchema = z.array(positionSchema).min(2);
const polygonCoordinatesSchema = z
  .array(z.array(positionSchema).min(4).refine(isClosedRing, 'An outline must end where it starts.'))
  .min(1);

export const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });
export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: lineCoordinatesSchema,
});
export const polygonSchema = z.object({ type: z.literal('Polygon'), coordinates: polygonCoordinatesSchema });

export const geometrySchema = z.discriminatedUnion('type', [
  pointSchema,
  lineStringSchema,
  polygonSchema,
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineCoordinatesSchema).min(1) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonCoordinatesSchema).min(1) }),
]);
export type Geometry = z.infer<typeof geometrySchema>;
