import { expect, it } from 'vitest';
import { extendMark, getMarkPath, type Mark } from './annotation.ts';

const ARROW: Mark = {
  tool: 'arrow',
  color: 'red',
  points: [
    [0, 0],
    [0.5, 0.25],
  ],
};

it("moves an arrow's end instead of adding a point", () => {
  expect(extendMark(ARROW, [1, 1]).points).toEqual([
    [0, 0],
    [1, 1],
  ]);
});

it('scales a mark to the size of the photo', () => {
  expect(getMarkPath({ ...ARROW, tool: 'pen' }, 300, 400)).toBe('M0,0L150,100');
});
