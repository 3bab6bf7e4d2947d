import type { Bounds } from '@airfield/domain/geometry/bounds';
import { projectPosition, unprojectPixel, type Pixel } from '@airfield/domain/geometry/mercator';
import type { Position } from '@airfield/domain/geometry/schemas';
import { clamp } from 'es-toolkit/math';
import type { MapCamera } from '../../platform/mapServices.ts';

/** The map's size in points, and how much of its top and bottom other views cover. */
export interface MapFrame {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

export type Viewport = MapCamera & MapFrame;

const FIT_MARGIN = 16;

/** Returns the camera that centers `bounds` in the uncovered part of `frame`. */
export function fitCamera([west, south, east, north]: Bounds, frame: MapFrame, maxZoom: number): MapCamera {
  const [left, top] = projectPosition([west, north], 0);
  const [right, bottom] = projectPosition([east, south], 0);
  const availableWidth = Math.max(1, frame.width - 2 * FIT_MARGIN);
  const availableHeight = Math.max(1, frame.height - frame.topInset - frame.bottomInset - 2 * FIT_MARGIN);
  const zoom = clamp(
    Math.log2(Math.min(availableWidth / (right - left), availableHeight / (bottom - top))),
    0,
    maxZoom,
  );
  const verticalShift = (frame.bottomInset - frame.topInset) / 2 / 2 ** zoom;
  return { center: unprojectPixel([(left + right) / 2, (top + bottom) / 2 + verticalShift], 0), zoom };
}

/** Returns points from the map's top left corner. */
export function toScreenPixel(position: Position, { center, zoom, width, height }: Viewport): Pixel {
  const [x, y] = projectPosition(position, zoom);
  const [centerX, centerY] = projectPosition(center, zoom);
  return [x - centerX + width / 2, y - centerY + height / 2];
}

export function getVisibleBounds({ center, zoom, width, height }: Viewport, marginPixels = 0): Bounds {
  const [x, y] = projectPosition(center, zoom);
  const [halfWidth, halfHeight] = [width / 2 + marginPixels, height / 2 + marginPixels];
  const [west, south] = unprojectPixel([x - halfWidth, y + halfHeight], zoom);
  const [east, north] = unprojectPixel([x + halfWidth, y - halfHeight], zoom);
  return [west, south, east, north];
}
