import { expect, it } from 'vitest';
import { arrangeBins, getCell, getCellIndex } from './binLayout.ts';

it('moves the newer of two bins in one cell to the next free cell', () => {
  const layout = arrangeBins([
    { name: 'Newer', x: 0, y: 0, createdAt: '2027-01-02' },
    { name: 'Older', x: 0, y: 0, createdAt: '2027-01-01' },
    { name: 'Neighbor', x: 1, y: 0, createdAt: '2027-01-03' },
  ]);

  expect(Object.fromEntries(layout)).toMatchObject({
    0: { name: 'Older' },
    1: { name: 'Neighbor' },
    2: { name: 'Newer' },
  });
});

it('snaps a position outside the map to the nearest cell', () => {
  expect(getCell(getCellIndex({ x: 7.2, y: -1.4 }))).toEqual({ x: 3, y: 0 });
});
