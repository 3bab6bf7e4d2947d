import { getLayerKind, type LayerKind } from '@airfield/domain/assets/layers';
import { getDesignator } from '@airfield/domain/assets/locationSign';
import {
  buildRunwayAxes,
  locateAxisOffset,
  measureAxisOffset,
  type AxisOffset,
  type RunwayAxis,
} from '@airfield/domain/assets/runwayAxes';
import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { getBounds, hasOverlap } from '@airfield/domain/geometry/bounds';
import { getMetersPerPixel, measurePixelDistance } from '@airfield/domain/geometry/mercator';
import {
  getAnchorPosition,
  interpolatePosition,
  isArea,
  listSegments,
} from '@airfield/domain/geometry/positions';
import type { Geometry, Position } from '@airfield/domain/geometry/schemas';
import { sortBy, uniqBy, without } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { CatalogLayer } from '../assets/catalog.ts';
import { getVisibleBounds, type Viewport } from './viewport.ts';

export const SIGN_HALF_HEIGHT = 13;

const MIN_RUNWAY_ZOOM = 9;
const MIN_TAXIWAY_ZOOM = 13.2;
/** Excludes descriptive names, and intersections such as "E/E4". */
const TAXIWAY_DESIGNATOR_PATTERN = /^\w{1,4}$/;
const SIGN_SPACING_PIXELS = 40;
const CROSS_SPACING_PIXELS = 8;
/** Clears a marker at the same position. */
const CROSS_OFFSET_PIXELS = 34;
const MAX_CANDIDATE_COUNT = 500;

export interface MapSign {
  /** The surface's name. */
  name: string;
  kind: 'runway' | 'taxiway' | 'closure';
  legend: string;
  position: Position;
}

/** A sign with the positions that it may take, the preferred one first. */
export type SignCandidates = Omit<MapSign, 'position'> & { positions: Position[] };

export function estimateHalfWidth(legend: string): number {
  return 8 + 4 * legend.length;
}

function sampleSegment([start, end]: [Position, Position], zoom: number, spacingPixels: number): Position[] {
  const sampleCount = Math.min(
    MAX_CANDIDATE_COUNT,
    Math.ceil(measurePixelDistance(start, end, zoom) / spacingPixels),
  );
  return range(sampleCount).map((index) => interpolatePosition(start, end, (index + 0.5) / sampleCount));
}

function sampleSurface(geometry: Geometry, zoom: number, spacingPixels: number): Position[] {
  const segments = isArea(geometry) ? [] : listSegments(geometry);
  return [
    getAnchorPosition(geometry),
    ...segments.flatMap((segment) => sampleSegment(segment, zoom, spacingPixels)),
  ];
}

/** Returns how far from a runway's end, and from its centerline, a sign's center must be to clear the pavement. */
function measureClearance(
  { start, heading, widthMeters }: RunwayAxis,
  legend: string,
  zoom: number,
): AxisOffset {
  const measureExtent = (direction: number): number =>
    (Math.abs(Math.sin(direction)) * estimateHalfWidth(legend) +
      Math.abs(Math.cos(direction)) * SIGN_HALF_HEIGHT) *
    getMetersPerPixel(start[1], zoom);
  return { along: measureExtent(heading), right: 0.7 * widthMeters + measureExtent(heading + Math.PI / 2) };
}

function coversRunway(position: Position, runway: RunwayAxis, clearance: AxisOffset): boolean {
  const { along, right } = measureAxisOffset(runway, position);
  return (
    Math.abs(right) < clearance.right &&
    along > -clearance.along &&
    along < runway.lengthMeters + clearance.along
  );
}

/** A runway's sign goes beyond one of its ends, or else beside it, but never on a runway of another name. */
function listRunwayCandidates(runway: RunwayAxis, otherRunways: RunwayAxis[], zoom: number): SignCandidates {
  const { name, lengthMeters } = runway;
  const legend = getDesignator(name);
  const clearance = measureClearance(runway, legend, zoom);
  const locateOffset = (along: number, right: number): Position => locateAxisOffset(runway, { along, right });

  const positions = [
    // The second distance leaves room for a marker on the runway's end.
    ...[clearance.along, 1.5 * clearance.along].flatMap((distance) => [
      locateOffset(-distance, 0),
      locateOffset(lengthMeters + distance, 0),
    ]),
    ...[clearance.right, -clearance.right].flatMap((right) =>
      sampleSegment([locateOffset(0, right), locateOffset(lengthMeters, right)], zoom, SIGN_SPACING_PIXELS),
    ),
  ].filter(
    (position) =>
      !otherRunways.some((other) => coversRunway(position, other, measureClearance(other, legend, zoom))),
  );
  return { name, kind: 'runway', legend, positions };
}

/** A taxiway's centerline continues across a runway, where its sign would seem to name the runway. */
function listTaxiwayCandidates(
  { name, geometry }: AssetSummary,
  runways: RunwayAxis[],
  zoom: number,
): SignCandidates {
  const positions = sampleSurface(geometry, zoom, SIGN_SPACING_PIXELS).filter(
    (position) =>
      !runways.some((runway) => coversRunway(position, runway, { along: 0, right: runway.widthMeters })),
  );
  return { name, kind: 'taxiway', legend: getDesignator(name), positions };
}

/** A closure's cross goes on any part of the surface, as near its middle as it can, or else beside it. */
export function listClosureCandidates(closedAssets: AssetSummary[], zoom: number): SignCandidates[] {
  return uniqBy(closedAssets, (asset) => asset.name).map(({ name, geometry }) => {
    const anchor = getAnchorPosition(geometry);
    const surfacePositions = closedAssets
      .filter((part) => part.name === name)
      .flatMap((part) => sampleSurface(part.geometry, zoom, CROSS_SPACING_PIXELS));
    const offset = { along: CROSS_OFFSET_PIXELS * getMetersPerPixel(anchor[1], zoom), right: 0 };
    const positions = [
      ...sortBy(surfacePositions, [
        ([longitude, latitude]) => Math.hypot(longitude - anchor[0], latitude - anchor[1]),
      ]),
      ...range(4).map((quadrant) =>
        locateAxisOffset({ start: anchor, heading: (quadrant * Math.PI) / 2 }, offset),
      ),
    ];
    // A taxiway's cross carries its designator, since from afar it can lie on the runway beside it.
    const designator = getDesignator(name);
    return {
      name,
      kind: 'closure',
      legend: TAXIWAY_DESIGNATOR_PATTERN.test(designator) ? designator : '',
      positions,
    };
  });
}

/** Lists the runways, and then the taxiways in view. */
export function listDesignatorCandidates(layers: CatalogLayer[], viewport: Viewport): SignCandidates[] {
  const { zoom } = viewport;
  const visibleBounds = getVisibleBounds(viewport);
  const listSurfaces = (kind: LayerKind, minZoom: number): AssetSummary[] =>
    layers
      .filter((layer) => zoom >= minZoom && getLayerKind(layer.name) === kind)
      .flatMap((layer) => layer.assets);

  const runways = buildRunwayAxes(listSurfaces('runway', MIN_RUNWAY_ZOOM));
  const taxiways = listSurfaces('taxiway', MIN_TAXIWAY_ZOOM).filter(
    ({ name, geometry }) =>
      TAXIWAY_DESIGNATOR_PATTERN.test(getDesignator(name)) && hasOverlap(getBounds(geometry), visibleBounds),
  );
  return [
    ...runways.map((runway) => listRunwayCandidates(runway, without(runways, runway), zoom)),
    ...taxiways.map((taxiway) => listTaxiwayCandidates(taxiway, runways, zoom)),
  ].filter((candidates) => candidates.legend !== '');
}
