import { getLayerKind } from '@airfield/domain/assets/layers';
import { getDesignator } from '@airfield/domain/assets/locationSign';
import { buildRunwayAxes, locateAxisOffset, type RunwayAxis } from '@airfield/domain/assets/runwayAxes';
import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { getBounds, hasOverlap, type Bounds } from '@airfield/domain/geometry/bounds';
import { getMetersPerPixel, measurePixelDistance, type Pixel } from '@airfield/domain/geometry/mercator';
import {
  getAnchorPosition,
  interpolatePosition,
  isArea,
  listSegments,
} from '@airfield/domain/geometry/positions';
import type { Position } from '@airfield/domain/geometry/schemas';
import { range } from 'es-toolkit/math';
import type { CatalogLayer } from '../assets/catalog.ts';
import { getVisibleBounds, toScreenPixel, type Viewport } from './viewport.ts';

const MIN_RUNWAY_ZOOM = 9;
const MIN_TAXIWAY_ZOOM = 13.2;
const MAX_SIGN_COUNT = 24;
/** Excludes descriptive names, and intersections such as "E/E4". */
const TAXIWAY_DESIGNATOR_PATTERN = /^\w{1,4}$/;
const CANDIDATE_SPACING_PIXELS = 70;
const MAX_CANDIDATE_COUNT = 500;
const SIGN_HALF_HEIGHT = 13;
const MARKER_HALF_SIZE = 19;

export interface MapSign {
  /** The surface's name. */
  name: string;
  kind: 'runway' | 'taxiway';
  legend: string;
  position: Position;
}

type SignCandidates = Omit<MapSign, 'position'> & { positions: Position[] };

function estimateHalfWidth(legend: string): number {
  return 8 + 4 * legend.length;
}

function getBox([x, y]: Pixel, halfWidth: number, halfHeight: number): Bounds {
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

function sampleSegment(start: Position, end: Position, zoom: number): Position[] {
  const sampleCount = Math.min(
    MAX_CANDIDATE_COUNT,
    Math.ceil(measurePixelDistance(start, end, zoom) / CANDIDATE_SPACING_PIXELS),
  );
  return range(sampleCount).map((index) => interpolatePosition(start, end, (index + 0.5) / sampleCount));
}

/** A runway's sign goes beyond one of its ends, or else beside it. */
function listRunwayCandidates(runway: RunwayAxis, zoom: number): SignCandidates {
  const { name, heading, lengthMeters, widthMeters } = runway;
  const legend = getDesignator(name);
  const metersPerPixel = getMetersPerPixel(runway.start[1], zoom);
  const measureClearance = (direction: number): number =>
    (Math.abs(Math.sin(direction)) * estimateHalfWidth(legend) +
      Math.abs(Math.cos(direction)) * SIGN_HALF_HEIGHT) *
    metersPerPixel;
  const locate = (along: number, right: number): Position => locateAxisOffset(runway, { along, right });
  const endOffset = measureClearance(heading);
  const sideOffset = 0.7 * widthMeters + measureClearance(heading + Math.PI / 2);

  const positions = [
    locate(-endOffset, 0),
    locate(lengthMeters + endOffset, 0),
    ...[sideOffset, -sideOffset].flatMap((right) =>
      sampleSegment(locate(0, right), locate(lengthMeters, right), zoom),
    ),
  ];
  return { name, kind: 'runway', legend, positions };
}

function listTaxiwayCandidates({ name, geometry }: AssetSummary, zoom: number): SignCandidates {
  const segments = isArea(geometry) ? [] : listSegments(geometry);
  const positions = [
    getAnchorPosition(geometry),
    ...segments.flatMap(([start, end]) => sampleSegment(start, end, zoom)),
  ];
  return { name, kind: 'taxiway', legend: getDesignator(name), positions };
}

function listCandidates(layers: CatalogLayer[], viewport: Viewport): SignCandidates[] {
  const { zoom } = viewport;
  const visibleBounds = getVisibleBounds(viewport);
  const listSurfaces = (kind: MapSign['kind'], minZoom: number): AssetSummary[] =>
    layers
      .filter((layer) => zoom >= minZoom && getLayerKind(layer.name) === kind)
      .flatMap((layer) => layer.assets);
  const taxiways = listSurfaces('taxiway', MIN_TAXIWAY_ZOOM).filter(
    ({ name, geometry }) =>
      TAXIWAY_DESIGNATOR_PATTERN.test(getDesignator(name)) && hasOverlap(getBounds(geometry), visibleBounds),
  );
  return [
    ...buildRunwayAxes(listSurfaces('runway', MIN_RUNWAY_ZOOM)).map((runway) =>
      listRunwayCandidates(runway, zoom),
    ),
    ...taxiways.map((taxiway) => listTaxiwayCandidates(taxiway, zoom)),
  ].filter((candidates) => candidates.legend !== '');
}

/** Gives each runway and taxiway in view one sign, clear of the markers, the map's buttons and the other signs. */
export function placeSigns(
  layers: CatalogLayer[],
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
  for (const { positions, ...sign } of listCandidates(layers, viewport)) {
    if (signs.length === MAX_SIGN_COUNT) break;
    if (signs.some(({ name }) => name === sign.name)) continue;

    const getSignBox = (position: Position): Bounds =>
      getBox(toScreenPixel(position, viewport), estimateHalfWidth(sign.legend), SIGN_HALF_HEIGHT);
    const position = positions.find((candidate) => isFree(getSignBox(candidate)));
    if (!position) continue;
    occupiedBoxes.push(getSignBox(position));
    signs.push({ ...sign, position });
  }
  return signs;
}
