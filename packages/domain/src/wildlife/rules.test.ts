import { describe, expect, it } from 'vitest';
import { getDefaultShiftStart } from './handoverRules.ts';
import { listAssessmentTriggers } from './rules.ts';
import { DEFAULT_EVENT_FIELDS } from './schemas.ts';

const STRIKE = { ...DEFAULT_EVENT_FIELDS, type: 'strike' };

describe('assessment triggers', () => {
  it.each([
    [{ count: 2 }, 'multiple_strikes'],
    [{ countRange: '2-10' }, 'multiple_strikes'],
    [{ damage: 'substantial' }, 'substantial_damage'],
    [{ damage: 'destroyed' }, 'substantial_damage'],
    [{ ingestions: ['engine_2'] }, 'engine_ingestion'],
  ])('%j meets %s', (fields, expectedTrigger) => {
    expect(listAssessmentTriggers({ ...STRIKE, ...fields })).toEqual([expectedTrigger]);
  });

  it.each([
    {},
    { countRange: '1' },
    { damage: 'extent_unknown' },
    { partsStruck: ['engine_1'] },
    { isAirCarrier: false, damage: 'substantial' },
    { type: 'sighting', count: 40 },
  ])('%j meets none', (fields) => {
    expect(listAssessmentTriggers({ ...STRIKE, ...fields })).toEqual([]);
  });
});

describe('the default shift start', () => {
  const shiftEnd = '2026-06-02T12:00:00.000Z';

  it('is the end of the previous shift', () => {
    expect(getDefaultShiftStart(shiftEnd, '2026-06-02T02:00:00.000Z')).toBe('2026-06-02T02:00:00.000Z');
  });

  it('is 8 hours before the end after a day without a note', () => {
    expect(getDefaultShiftStart(shiftEnd, '2026-06-01T12:00:00.000Z')).toBe('2026-06-02T04:00:00.000Z');
  });
});
