import { hasOverlap, type Bounds } from '@airfield/domain/geometry/bounds';
import type { Pixel } from '@airfield/domain/geometry/mercator';
import type { Position } from '@airfield/domain/geometry/schemas';
import { estimateHalfWidth, SIGN_HALF_HEIGHT, type MapSign, type SignCandidates } from './signCandidates.ts';
import { toScreenPixel, type Viewport } from './viewport.ts';

const MAX_SIGN_COUNT = 24;
const MARKER_HALF_SIZE = 19;
const CROSS_HALF_WIDTH = 6;

function getBox([x, y]: Pixel, halfWidth: number, halfHeight: number): Bounds {
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

/**
 * Places each sign once, in view and clear of the markers, `coveredBoxes` and the earlier signs. A sign
 * without a free position is left out, unless it marks a closure.
 */
export function placeSigns(
  candidates: SignCandidates[],
  viewport: Viewport,
  markerPixels: Pixel[],
  coveredBoxes: Bounds[],
): MapSign[] {
  const { width, height, topInset, bottomInset } = viewport;
  const occupiedBoxes = [
    ...coveredBoxes,
    ...markerPixels.map((pixel) => getBox(pixel, MARKER_HALF_SIZE, MARKER_HALF_SIZE)),
  ];
  const isInView = ([left, top, right, bottom]: Bounds): boolean =>
    left >= 0 && right <= width && top >= topInset && bottom <= height - bottomInset;
  const isFree = (box: Bounds): boolean =>
    isInView(box) && !occupiedBoxes.some((occupiedBox) => hasOverlap(box, occupiedBox));

  const signs: MapSign[] = [];
  for (const { positions, ...sign } of candidates) {
    if (signs.length === MAX_SIGN_COUNT) break;
    if (signs.some(({ name, kind }) => name === sign.name && kind === sign.kind)) continue;

    const halfWidth = estimateHalfWidth(sign.legend) + (sign.kind === 'closure' ? CROSS_HALF_WIDTH : 0);
    const getSignBox = (position: Position): Bounds =>
      getBox(toScreenPixel(position, viewport), halfWidth, SIGN_HALF_HEIGHT);
    const findPosition = (isAcceptable: (box: Bounds) => boolean): Position | undefined =>
      positions.find((candidate) => isAcceptable(getSignBox(candidate)));
    const position = findPosition(isFree) ?? (sign.kind === 'closure' && findPosition(isInView));
    if (!position) continue;

    occupiedBoxes.push(getSignBox(position));
    signs.push({ ...sign, position });
  }
  return signs;
}
