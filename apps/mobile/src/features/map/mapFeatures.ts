import { getLayerKind } from '@airfield/domain/assets/layers';
import { getSurfaceWidthMeters } from '@airfield/domain/assets/locationName';
import { buildRunwayAxes } from '@airfield/domain/assets/runwayAxes';
import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { getBounds } from '@airfield/domain/geometry/bounds';
import { memoizeByIdentity } from '@airfield/domain/geometry/memoizeByIdentity';
import { getMetersPerPixel, projectPosition, unprojectPixel } from '@airfield/domain/geometry/mercator';
import { isArea } from '@airfield/domain/geometry/positions';
import type { Geometry, Position } from '@airfield/domain/geometry/schemas';
import { range } from 'es-toolkit/math';
import { MAX_MAP_ZOOM, type MapCamera } from '../../platform/mapServices.ts';
import type { Tone } from '../../ui/theme.ts';
import { getReportWeight } from './heatWeights.ts';
import { getAssetColor, MARKER_COLORS } from './mapColors.ts';
import type { HeatPoint, MapShape } from './overlays.ts';
import { listRunwayMarkings } from './runwayMarkings.ts';

// Each function returns serialized GeoJSON features, separated by commas. A layer is serialized only once.

const GRID_CELL_PIXELS = 32;
/** Cells on each side of the camera, enough for the screen and one swipe beyond it. */
const GRID_RADIUS = 48;

interface StyleProperties {
  kind: string;
  color?: string;
  /** Pixels at MAX_MAP_ZOOM. */
  width?: number;
  radius?: number;
  weight?: number;
}

function getShapeName(geometry: Geometry): string {
  if (geometry.type === 'Point') return 'point';
  return isArea(geometry) ? 'area' : 'line';
}

function serializeFeature(geometry: Geometry, properties: StyleProperties): string {
  return JSON.stringify({
    type: 'Feature',
    geometry,
    properties: { ...properties, shape: getShapeName(geometry) },
  });
}

function toPixelWidth(widthMeters: number, geometry: Geometry): number {
  return widthMeters / getMetersPerPixel(getBounds(geometry)[1], MAX_MAP_ZOOM);
}

export function joinFeatures(features: string[]): string {
  return `{"type":"FeatureCollection","features":[${features.join(',')}]}`;
}

export const serializeSurfaces = memoizeByIdentity((assets: AssetSummary[]): string => {
  const surfaces = assets.map((asset) =>
    serializeFeature(asset.geometry, {
      kind: getLayerKind(asset.layer),
      width: toPixelWidth(getSurfaceWidthMeters(asset), asset.geometry),
    }),
  );
  const markings = buildRunwayAxes(assets)
    .flatMap(listRunwayMarkings)
    .map(({ geometry, widthMeters }) =>
      serializeFeature(geometry, { kind: 'marking', width: toPixelWidth(widthMeters, geometry) }),
    );
  return [...surfaces, ...markings].join(',');
});

export const serializeAssets = memoizeByIdentity((assets: AssetSummary[]): string =>
  assets
    .map(({ layer, geometry }) =>
      serializeFeature(geometry, {
        kind: getLayerKind(layer) === 'light' ? 'light' : 'equipment',
        color: getAssetColor(layer),
      }),
    )
    .join(','),
);

export function serializeShape({ geometry, tone, isMinor }: MapShape): string {
  return serializeFeature(geometry, { kind: 'shape', color: MARKER_COLORS[tone], radius: isMinor ? 3 : 7 });
}

export function serializeHighlight(asset: AssetSummary, tone: Tone): string {
  const { geometry } = asset;
  if (getShapeName(geometry) !== 'line') return serializeShape({ geometry, tone });
  return serializeFeature(geometry, {
    kind: 'pavement',
    color: MARKER_COLORS[tone],
    width: toPixelWidth(Math.max(1, getSurfaceWidthMeters(asset)), geometry),
  });
}

export const serializeHeatPoints = memoizeByIdentity((points: HeatPoint[]): string => {
  const reportWeight = getReportWeight(points);
  return points
    .map(({ position, reportCount }) =>
      serializeFeature(
        { type: 'Point', coordinates: position },
        { kind: 'heat', weight: reportCount * reportWeight },
      ),
    )
    .join(',');
});

export function serializeGrid(camera: MapCamera): string {
  const zoom = Math.floor(camera.zoom);
  const [centerX, centerY] = projectPosition(camera.center, zoom);
  const snapToGrid = (pixel: number, cellOffset: number): number =>
    (Math.round(pixel / GRID_CELL_PIXELS) + cellOffset) * GRID_CELL_PIXELS;
  const locateCorner = (column: number, row: number): Position =>
    unprojectPixel([snapToGrid(centerX, column), snapToGrid(centerY, row)], zoom);

  const coordinates = range(-GRID_RADIUS, GRID_RADIUS + 1).flatMap((index) => [
    [locateCorner(index, -GRID_RADIUS), locateCorner(index, GRID_RADIUS)],
    [locateCorner(-GRID_RADIUS, index), locateCorner(GRID_RADIUS, index)],
  ]);
  return serializeFeature({ type: 'MultiLineString', coordinates }, { kind: 'grid' });
}
