import { minBy } from 'es-toolkit/array';
import { measurePixelDistance } from './mercator.ts';
import { interpolatePosition, listSegments } from './positions.ts';
import type { Geometry, Position } from './schemas.ts';

export const ALL_SHAPE_TYPES = ['Point', 'LineString', 'Polygon'] as const;
export type ShapeType = (typeof ALL_SHAPE_TYPES)[number];
export type Shape = Extract<Geometry, { type: ShapeType }>;

/** A shape that is being drawn. */
export interface Sketch {
  type: ShapeType;
  vertices: Position[];
  /** The vertex that the next tap moves. */
  selectedIndex: number | null;
}

const MIN_VERTEX_COUNTS: Record<ShapeType, number> = { Point: 1, LineString: 2, Polygon: 3 };
const HANDLE_RADIUS_PIXELS = 24;

/** A geometry with several parts or with holes cannot be edited, so its sketch starts empty. */
export function createSketch(geometry: Geometry | null, defaultType: ShapeType): Sketch {
  const sketch = { type: defaultType, vertices: [], selectedIndex: null };
  if (geometry?.type === 'Point') return { ...sketch, type: 'Point', vertices: [geometry.coordinates] };
  if (geometry?.type === 'LineString')
    return { ...sketch, type: 'LineString', vertices: geometry.coordinates };
  if (geometry?.type === 'Polygon' && geometry.coordinates.length === 1)
    return { ...sketch, type: 'Polygon', vertices: geometry.coordinates.flat().slice(0, -1) };
  return sketch;
}

/** Returns null while the sketch has too few vertices. */
export function buildShape({ type, vertices }: Sketch): Shape | null {
  const [firstVertex] = vertices;
  if (!firstVertex || vertices.length < MIN_VERTEX_COUNTS[type]) return null;
  if (type === 'Point') return { type, coordinates: firstVertex };
  return type === 'LineString'
    ? { type, coordinates: vertices }
    : { type, coordinates: [[...vertices, firstVertex]] };
}

function listEdges(sketch: Sketch): [Position, Position][] {
  const shape = buildShape(sketch);
  return shape ? listSegments(shape) : [];
}

export function listMidpoints(sketch: Sketch): Position[] {
  return listEdges(sketch).map(([start, end]) => interpolatePosition(start, end, 0.5));
}

function areOnOppositeSides(
  [start, end]: [Position, Position],
  [first, second]: [Position, Position],
): boolean {
  const getSide = ([x, y]: Position): number =>
    Math.sign((end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]));
  return getSide(first) * getSide(second) < 0;
}

/** A self-intersecting outline has no meaningful area. */
export function isSelfIntersecting(sketch: Sketch): boolean {
  if (sketch.type !== 'Polygon') return false;
  const edges = listEdges(sketch);
  return edges.some((first) =>
    edges.some((second) => areOnOppositeSides(first, second) && areOnOppositeSides(second, first)),
  );
}

/** A tap selects a vertex, inserts one at a midpoint, moves the selected one, or else appends one. */
export function applyTap(sketch: Sketch, position: Position, zoom: number): Sketch {
  const { vertices, selectedIndex } = sketch;
  if (sketch.type === 'Point') return { ...sketch, vertices: [position] };
  if (selectedIndex !== null) {
    const movedVertices = vertices.map((vertex, index) => (index === selectedIndex ? position : vertex));
    return { ...sketch, vertices: movedVertices, selectedIndex: null };
  }

  const midpoints = listMidpoints(sketch);
  const measureDistance = (handle: Position): number => measurePixelDistance(handle, position, zoom);
  const handle = minBy([...vertices, ...midpoints], measureDistance);
  if (!handle || measureDistance(handle) > HANDLE_RADIUS_PIXELS)
    return { ...sketch, vertices: [...vertices, position] };
  if (vertices.includes(handle)) return { ...sketch, selectedIndex: vertices.indexOf(handle) };

  const index = midpoints.indexOf(handle) + 1;
  return {
    ...sketch,
    vertices: [...vertices.slice(0, index), handle, ...vertices.slice(index)],
    selectedIndex: index,
  };
}

export function removeSelectedVertex(sketch: Sketch): Sketch {
  const vertices = sketch.vertices.filter((_vertex, index) => index !== sketch.selectedIndex);
  return { ...sketch, vertices, selectedIndex: null };
}
