import { addDays, countDaysBetween, getAirportDate } from '@airfield/domain/time/airportTime';
import { range } from 'es-toolkit/math';
import type { ExportRecords } from './loadExportRecords.ts';

export const COVERAGE_LABELS = { inspected: 'Inspected', missing: 'Missing', not_due: 'Not due' };
export type Coverage = keyof typeof COVERAGE_LABELS;

export interface CoverageDay {
  date: string;
  coverage: Coverage;
}

/** A day is not due before the first Part 139 schedule began, or until it has ended. */
export function listCoverageDays({
  airport,
  period,
  inspections,
  missingDates,
}: ExportRecords): CoverageDay[] {
  const inspectedDates = new Set(
    inspections.flatMap(({ part139, inspectionType, submittedAt }) =>
      part139 && inspectionType === 'regular' && submittedAt
        ? getAirportDate(submittedAt, airport.timezone)
        : [],
    ),
  );
  return range(countDaysBetween(period.startDate, period.endDate) + 1).map((dayOffset) => {
    const date = addDays(period.startDate, dayOffset);
    if (missingDates.includes(date)) return { date, coverage: 'missing' };
    return { date, coverage: inspectedDates.has(date) ? 'inspected' : 'not_due' };
  });
}
