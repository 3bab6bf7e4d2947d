import {
  createLineFeature,
  createPointFeature,
  createPolygonFeature,
  distributePoints,
  locatePoint,
  measureLength,
  type Feature,
  type Point,
} from './geometry.ts';
import { AREAS, EQUIPMENT, RUNWAYS, RUNWAYS_BY_EXIT_LETTER, TAXIWAYS, type Runway } from './layout.ts';

const GATE_OFFSETS = [-540, -460, -380, -300, -20, 60, 140, 220];
const HOLD_POINT_INDEX = 8;

function createLights(points: Point[], navigationaid: string): Feature[] {
  return points.map((point) => createPointFeature(point, { aeroway: 'navigationaid', navigationaid }));
}

function buildRunwayFeatures({ designator, start, end, width, isPrecision }: Runway): Feature[] {
  const length = measureLength(start, end);
  const edgeOffset = width / 2 + 2;
  const getSegment = (startDistance: number, endDistance: number): Point[] => [
    locatePoint(start, end, startDistance),
    locatePoint(start, end, endDistance),
  ];
  const thresholdOffsets = [-1, -0.85, -0.7, -0.55, 0.55, 0.7, 0.85, 1].map((ratio) => ratio * edgeOffset);
  const [firstEnd, secondEnd] = designator.split('/');

  const precisionLights = [
    ...createLights(distributePoints(getSegment(15, length), 15, [0]), 'rwc'),
    ...createLights(distributePoints(getSegment(30, 910), 30, [-14, -12.5, -11, 11, 12.5, 14]), 'tdz'),
    ...createLights(distributePoints(getSegment(-30, -730), 30, [-2, -1, 0, 1, 2]), 'als'),
  ];
  return [
    createLineFeature([start, end], {
      aeroway: 'runway',
      ref: designator,
      width: String(width),
      surface: isPrecision ? 'concrete' : 'asphalt',
    }),
    ...createLights(distributePoints(getSegment(40, length - 10), 60, [-edgeOffset, edgeOffset]), 'rwe'),
    ...createLights(distributePoints(getSegment(0, length + 1), length, thresholdOffsets), 'rwt'),
    ...createLights([locatePoint(start, end, 320, 45), locatePoint(end, start, 320, 45)], 'papi'),
    createPointFeature(locatePoint(start, end, 260, 85), {
      aeroway: 'windsock',
      name: `Windsock ${firstEnd}`,
    }),
    createPointFeature(locatePoint(end, start, 260, 85), {
      aeroway: 'windsock',
      name: `Windsock ${secondEnd}`,
    }),
    ...(isPrecision ? precisionLights : []),
  ];
}

function buildTaxiwayFeatures([designator, path]: [string, Point[]]): Feature[] {
  const lights = designator.startsWith('B')
    ? createLights(distributePoints(path, 60, [-13, 13]), 'txe')
    : createLights(distributePoints(path, 30, [0]), 'txc');
  const runway = designator.length > 1 ? RUNWAYS_BY_EXIT_LETTER[designator.charAt(0)] : undefined;
  const signPoints = distributePoints(runway ? path.slice(HOLD_POINT_INDEX) : path, Infinity, [24]);
  const signName = runway ? `Hold sign ${runway} at ${designator}` : `Location sign ${designator}`;

  return [
    createLineFeature(path, { aeroway: 'taxiway', ref: designator }),
    ...lights,
    ...signPoints.map((point) => createPointFeature(point, { aeroway: 'sign', name: signName })),
  ];
}

function buildGateFeatures(x: number, index: number): Feature[] {
  return [
    createPointFeature([x, 26], { aeroway: 'gate', ref: String(2 * index + 1) }),
    createPointFeature([x, -26], { aeroway: 'gate', ref: String(2 * index + 2) }),
  ];
}

/** Returns the invented airfield as the GeoJSON that an OpenStreetMap export would give. */
export function buildAirfield(): { type: 'FeatureCollection'; features: (Feature & { id: string })[] } {
  const features = [
    ...AREAS.map(({ outline, ...tags }) => createPolygonFeature(outline, tags)),
    ...RUNWAYS.flatMap(buildRunwayFeatures),
    ...Object.entries(TAXIWAYS).flatMap(buildTaxiwayFeatures),
    ...GATE_OFFSETS.flatMap(buildGateFeatures),
    createPointFeature([-900, -180], { aeroway: 'tower', name: 'Control tower' }),
    createPointFeature([-940, -200], {
      aeroway: 'navigationaid',
      navigationaid: 'beacon',
      name: 'Rotating beacon',
    }),
    ...EQUIPMENT.map(({ point, properties }) => createPointFeature(point, properties)),
  ];
  return {
    type: 'FeatureCollection',
    features: features.map((feature, index) => ({ ...feature, id: `demo/${index}` })),
  };
}
