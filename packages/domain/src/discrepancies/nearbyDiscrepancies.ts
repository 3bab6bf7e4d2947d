import { distance } from '@turf/distance';
import { sortBy } from 'es-toolkit/array';
import { toPoint } from '../geometry/positions.ts';
import { getPin, isResolved } from './rules.ts';
import type { Discrepancy, DiscrepancyFields } from './schemas.ts';

const NEARBY_RADIUS_METERS = 30;

type Report = Pick<DiscrepancyFields, 'lat' | 'lng' | 'assetId' | 'severity'>;

/** Returns meters. Without both pins, it is 0 for the same `assetId` and Infinity otherwise. */
function measureDistance(first: Report, second: Report): number {
  const [firstPin, secondPin] = [getPin(first), getPin(second)];
  if (firstPin && secondPin) return distance(toPoint(firstPin), toPoint(secondPin), { units: 'meters' });
  return first.assetId !== null && first.assetId === second.assetId ? 0 : Infinity;
}

/**
 * Returns the open discrepancies that `report` could be added to, nearest first. A high report is never added to
 * a lesser discrepancy, since that would raise no urgent alert.
 */
export function listNearbyDiscrepancies<Item extends Report & Pick<Discrepancy, 'status'>>(
  report: Report,
  discrepancies: Item[],
): Item[] {
  const candidates = discrepancies
    .filter((candidate) => !isResolved(candidate))
    .filter((candidate) => report.severity !== 'high' || candidate.severity === 'high')
    .filter((candidate) => measureDistance(report, candidate) <= NEARBY_RADIUS_METERS);
  return sortBy(candidates, [(candidate) => measureDistance(report, candidate)]);
}
