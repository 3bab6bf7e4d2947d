const MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the content's center from the viewport's, in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Keeps content of `aspectRatio`, which fits the viewport at scale 1, from being dragged past its edges. */
export function clampOffset({ scale, x, y }: Zoom, viewport: Size, aspectRatio: number): Zoom {
  'worklet';
  const contentWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (contentWidth - viewport.width) / 2);
  const maxY = Math.max(0, (contentWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** Scales by `factor`, keeping the content under `focalPoint` (from the viewport's top left) where it is. */
export function scaleAroundPoint(
  zoom: Zoom,
  factor: number,
  focalPoint: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const appliedFactor = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX + (zoom.x - focalX) * appliedFactor,
    y: focalY + (zoom.y - focalY) * appliedFactor,
  };
}
