import { expect, it } from 'vitest';
import { listNearbyDiscrepancies } from './nearbyDiscrepancies.ts';

const OPEN_DISCREPANCY = { lat: 40, lng: -105, assetId: 'sign', severity: 'medium', status: 'new' } as const;

it.each([
  ['22 m away', { lat: 40.0002 }, 1],
  ['44 m away', { lat: 40.0004 }, 0],
  ['on its asset, without a pin', { lat: null, lng: null }, 1],
  ['without a pin or an asset', { lat: null, lng: null, assetId: null }, 0],
  ['of high severity', { severity: 'high' }, 0],
] as const)('matches a report %s', (_name, report, expectedCount) => {
  expect(listNearbyDiscrepancies({ ...OPEN_DISCREPANCY, ...report }, [OPEN_DISCREPANCY])).toHaveLength(
    expectedCount,
  );
});

it('leaves out a corrected discrepancy', () => {
  expect(listNearbyDiscrepancies(OPEN_DISCREPANCY, [{ ...OPEN_DISCREPANCY, status: 'corrected' }])).toEqual(
    [],
  );
});
