import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { describeMargin, evaluateSystem } from './limits.ts';

const SYSTEM_OF_60 = {
  minWorkingPercent: 85,
  adjacentWarningCount: 2,
  rows: ['left', 'right'].map((side) => ({
    side,
    lightIds: range(1, 31).map((number) => `${side} ${number}`),
  })),
};

function evaluateScatteredOutages(outageCount) {
  return evaluateSystem(SYSTEM_OF_60, new Set(range(outageCount).map((index) => `left ${2 * index + 1}`)));
}

it.each([
  [8, 'within_limit'],
  [9, 'at_limit'],
  [10, 'below_limit'],
])('rates %i scattered outages of 60 as %s', (outageCount, level) => {
  expect(evaluateScatteredOutages(outageCount).level).toBe(level);
});

it.each([
  ['left 12', 'left 13', 'adjacent_outage'],
  ['left 12', 'right 12', 'within_limit'],
  ['left 30', 'right 1', 'within_limit'],
])('rates outages at %s and %s as %s', (firstId, secondId, level) => {
  expect(evaluateSystem(SYSTEM_OF_60, new Set([firstId, secondId])).level).toBe(level);
});

it('rates a system without outages as within a 100% limit', () => {
  expect(evaluateSystem({ ...SYSTEM_OF_60, minWorkingPercent: 100 }, new Set()).level).toBe('within_limit');
});

it.each([
  [8, '1 more lamp may fail within the 85% limit'],
  [9, 'One more lamp out breaks the 85% limit'],
  [11, 'Repair 2 lamps to meet the 85% limit'],
])('describes %i outages as "%s"', (outageCount, text) => {
  expect(describeMargin(evaluateScatteredOutages(outageCount))).toBe(text);
});
