import { z } from 'zod';
import { ratioSchema } from '../geometry/schemas.ts';
import { idSchema } from '../records/schemas.ts';

export const MAX_MARK_COUNT = 50;
const MAX_POINT_COUNT = 400;
const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6;
const ARROWHEAD_LENGTH_RATIO = 0.06;

export const MARK_COLORS = { red: '#FF3B30', yellow: '#FFD60A', blue: '#0A84FF', white: '#FFFFFF' };

const markSchema = z.object({
  tool: z.enum(['pen', 'arrow', 'circle']),
  color: z.enum(['red', 'yellow', 'blue', 'white']),
  /** `[x, y]` from the top left of the upright photo, that is, after EXIF rotation. */
  points: z
    .array(z.tuple([ratioSchema, ratioSchema]))
    .min(2)
    .max(MAX_POINT_COUNT),
});
export type Mark = z.infer<typeof markSchema>;
export type MarkPoint = Mark['points'][number];

/** Marks are stored beside the photo, which is never altered. */
export const annotationSchema = z.object({
  mediaId: idSchema,
  marks: z.array(markSchema).max(MAX_MARK_COUNT),
});
export type Annotation = z.infer<typeof annotationSchema>;

/** A pen stroke gains `point`; an arrow or a circle now ends at it. */
export function extendMark(mark: Mark, point: MarkPoint): Mark {
  const keptPointCount = mark.tool === 'pen' ? MAX_POINT_COUNT - 1 : 1;
  return { ...mark, points: [...mark.points.slice(0, keptPointCount), point] };
}

/** Returns the SVG path of `mark` on a photo that is drawn at `width` by `height`. */
export function getMarkPath({ tool, points }: Mark, width: number, height: number): string {
  const scaledPoints = points.map(([x, y]): MarkPoint => [x * width, y * height]);
  if (tool === 'pen') return `M${scaledPoints.join('L')}`;

  const [startX, startY] = scaledPoints[0] ?? [0, 0];
  const [endX, endY] = scaledPoints.at(-1) ?? [0, 0];
  if (tool === 'circle') {
    const centerY = (startY + endY) / 2;
    const arc = `A${Math.abs(endX - startX) / 2},${Math.abs(endY - startY) / 2} 0 1 0 `;
    return `M${startX},${centerY}${arc}${endX},${centerY}${arc}${startX},${centerY}`;
  }

  const angle = Math.atan2(endY - startY, endX - startX);
  const headLength = ARROWHEAD_LENGTH_RATIO * Math.max(width, height);
  const [leftTip, rightTip] = [-ARROWHEAD_ANGLE_RADIANS, ARROWHEAD_ANGLE_RADIANS].map(
    (offset) =>
      `${endX - headLength * Math.cos(angle + offset)},${endY - headLength * Math.sin(angle + offset)}`,
  );
  return `M${startX},${startY}L${endX},${endY}M${leftTip}L${endX},${endY}L${rightTip}`;
}
