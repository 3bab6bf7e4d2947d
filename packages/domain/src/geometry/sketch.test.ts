import { expect, it } from 'vitest';
import { describeSize } from './measurements.ts';
import { applyTap, buildShape, createSketch, isSelfIntersecting, removeSelectedVertex } from './sketch.ts';

const ZOOM = 17;
const SOUTHWEST = [0, 0];
const SOUTH = [0.0005, 0];
const SOUTHEAST = [0.001, 0];
const NORTHEAST = [0.001, 0.001];
const NORTHWEST = [0, 0.001];

function drawSketch(type, ...taps) {
  return taps.reduce((sketch, tap) => applyTap(sketch, tap, ZOOM), createSketch(null, type));
}

it('has no zone before the third corner', () => {
  expect(buildShape(drawSketch('Polygon', SOUTHWEST, SOUTHEAST))).toBeNull();
});

it('moves a vertex with a tap on it and a tap on its new position', () => {
  expect(drawSketch('LineString', SOUTHWEST, SOUTHEAST, SOUTHWEST, NORTHWEST).vertices).toEqual([
    NORTHWEST,
    SOUTHEAST,
  ]);
});

it('inserts a vertex at a tapped midpoint', () => {
  expect(drawSketch('LineString', SOUTHWEST, SOUTHEAST, SOUTH).vertices).toEqual([
    SOUTHWEST,
    SOUTH,
    SOUTHEAST,
  ]);
});

it('removes the selected vertex', () => {
  expect(removeSelectedVertex(drawSketch('LineString', SOUTHWEST, SOUTHEAST, SOUTHWEST)).vertices).toEqual([
    SOUTHEAST,
  ]);
});

it.each([
  [false, [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST]],
  [true, [SOUTHWEST, SOUTHEAST, NORTHWEST, NORTHEAST]],
])('reports self-intersection as %s', (expected, corners) => {
  expect(isSelfIntersecting(drawSketch('Polygon', ...corners))).toBe(expected);
});

it.each([
  ['LineString', 'us', '1,094 ft'],
  ['LineString', 'metric', '334 m'],
  ['Polygon', 'metric', '12,364 m² · 445 m around'],
])('measures a %s in %s units', (type, units, expectedText) => {
  expect(describeSize(buildShape(drawSketch(type, SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST)), units)).toBe(
    expectedText,
  );
});
