import { getLayerKind, type LayerKind } from '@airfield/domain/assets/layers';
import { getSurfaceWidthMeters, MAX_SURFACE_DISTANCE_METERS } from '@airfield/domain/assets/locationName';
import { buildRunwayAxes, locateAxisOffset } from '@airfield/domain/assets/runwayAxes';
import type { AssetFields } from '@airfield/domain/assets/schemas';
import { getBounds } from '@airfield/domain/geometry/bounds';
import { getMetersPerPixel, projectPosition, type Pixel } from '@airfield/domain/geometry/mercator';
import { isArea, listPaths } from '@airfield/domain/geometry/positions';
import type { Geometry } from '@airfield/domain/geometry/schemas';

/** How far the shading can extend beyond the geometry. */
export const SHADING_MARGIN_METERS = 200;
const RUNWAY_OVERRUN_METERS = 120;
const SHOULDER_WIDTH_METERS = 8;

/**
 * Returns SVG elements for runway strips, pavement shoulders and building shadows, in pixels from `origin` at
 * the map's `zoom`. They are translucent, so that one pack suits the light and the dark theme.
 */
export function renderShading(assets: AssetFields[], zoom: number, [originX, originY]: Pixel): string {
  function renderPath(geometry: Geometry, strokeWidthMeters: number): string {
    const subpaths = listPaths(geometry).map((path) => {
      const pixels = path.map((position) => projectPosition(position, zoom));
      return `M${pixels.map(([x, y]) => `${(x - originX).toFixed(1)} ${(y - originY).toFixed(1)}`).join('L')}`;
    });
    const strokeWidth = strokeWidthMeters / getMetersPerPixel(getBounds(geometry)[1], zoom);
    return `<path d="${subpaths.join('')}" stroke-width="${strokeWidth.toFixed(2)}" ${isArea(geometry) ? '' : 'fill="none"'}/>`;
  }

  function renderOutlines(kinds: LayerKind[]): string[] {
    return assets
      .filter((asset) => kinds.includes(getLayerKind(asset.layer)))
      .map((asset) =>
        renderPath(
          asset.geometry,
          2 * SHOULDER_WIDTH_METERS + (isArea(asset.geometry) ? 0 : getSurfaceWidthMeters(asset)),
        ),
      );
  }

  function renderGroup(paths: string[], color: string, opacity: number): string {
    return `<g fill="${color}" stroke="${color}" opacity="${opacity}" fill-rule="evenodd" stroke-linejoin="round">${paths.join('')}</g>`;
  }

  const runwayStrips = buildRunwayAxes(assets).map((runway) => {
    const ends = [-RUNWAY_OVERRUN_METERS, runway.lengthMeters + RUNWAY_OVERRUN_METERS];
    const coordinates = ends.map((along) => locateAxisOffset(runway, { along, right: 0 }));
    return renderPath({ type: 'LineString', coordinates }, 2 * MAX_SURFACE_DISTANCE_METERS);
  });
  return [
    renderGroup(runwayStrips, '#5F9E55', 0.2),
    renderGroup(renderOutlines(['runway', 'taxiway', 'apron']), '#8793A6', 0.22),
    renderGroup(renderOutlines(['building']), '#0E1A2B', 0.1),
  ].join('');
}
