import { describe, expect, it } from 'vitest';
import { addAllocations } from './lots.ts';
import { planCount, planIssue, planReceipt, planWriteOff } from './stockChanges.ts';

const TODAY = '2027-05-01';

function buildLot(fields) {
  return { lotNumber: null, expiresOn: null, quantity: 1, serials: [], ...fields };
}

function buildPart(lots, serialized = false) {
  return { id: 'part', serialized, lots: addAllocations([], lots.map(buildLot)) };
}

function hasCode(code) {
  return expect.objectContaining({ code });
}

describe('an issue', () => {
  it('splits across lots in expiry order, with undated stock last', () => {
    const part = buildPart([
      { lotNumber: 'Undated', quantity: 9 },
      { lotNumber: 'June', quantity: 2, expiresOn: '2027-06-30' },
      { lotNumber: 'May', quantity: 3, expiresOn: '2027-05-31' },
    ]);

    expect(planIssue(part, { quantity: 6 }, TODAY).allocations).toMatchObject([
      { lotNumber: 'May', quantity: 3 },
      { lotNumber: 'June', quantity: 2 },
      { lotNumber: 'Undated', quantity: 1 },
    ]);
  });

  it('skips an expired lot', () => {
    const part = buildPart([
      { lotNumber: 'April', expiresOn: '2027-04-30' },
      { lotNumber: 'June', expiresOn: '2027-06-30' },
    ]);

    expect(planIssue(part, { quantity: 1 }, TODAY).allocations).toMatchObject([{ lotNumber: 'June' }]);
  });

  it.each([
    ['no serial', [], 'serial_count_mismatch'],
    ['an unknown serial', ['S9'], 'serial_unavailable'],
    ['a serial of an expired lot', ['S1'], 'serial_unavailable'],
  ])('of a serialized part refuses %s', (_description, serials, code) => {
    const part = buildPart([{ serials: ['S1'], expiresOn: '2027-04-30' }, { serials: ['S2'] }], true);

    expect(() => planIssue(part, { quantity: 1, serials }, TODAY)).toThrow(hasCode(code));
  });
});

describe('a receipt', () => {
  it('of a known lot keeps its expiry date', () => {
    const part = buildPart([{ lotNumber: 'A', expiresOn: '2027-06-30' }]);

    expect(planReceipt(part, { quantity: 2, lotNumber: 'A' }).allocations).toMatchObject([
      { expiresOn: '2027-06-30' },
    ]);
  });

  it('refuses a serial that is in stock', () => {
    const part = buildPart([{ serials: ['S1'] }], true);

    expect(() => planReceipt(part, { quantity: 1, serials: ['S1'] })).toThrow(hasCode('duplicate_serial'));
  });

  it('refuses serials for a part that has none', () => {
    expect(() => planReceipt(buildPart([]), { quantity: 1, serials: ['S1'] })).toThrow(
      hasCode('serials_not_tracked'),
    );
  });
});

describe('a count', () => {
  it.each([
    [7, 2],
    [5, 0],
    [0, -5],
  ])('of %i against 5 changes the stock by %i', (quantity, expectedChange) => {
    expect(planCount(buildPart([{ quantity: 5 }]), { quantity }).quantity).toBe(expectedChange);
  });

  it('must name one of several lots', () => {
    const part = buildPart([{ lotNumber: 'A' }, { lotNumber: 'B' }]);

    expect(() => planCount(part, { quantity: 1 })).toThrow(hasCode('lot_required'));
  });

  it('removes the serials that were not found', () => {
    const part = buildPart([{ quantity: 2, serials: ['S1', 'S2'] }], true);

    expect(planCount(part, { quantity: 1, serials: ['S2'] })).toMatchObject({
      quantity: -1,
      allocations: [{ serials: ['S1'] }],
    });
  });
});

it('refuses to write off more than the lot holds', () => {
  const part = buildPart([{ lotNumber: 'A' }, { lotNumber: 'B', quantity: 9 }]);

  expect(() => planWriteOff(part, { lotNumber: 'A', quantity: 2 })).toThrow(hasCode('insufficient_stock'));
});
