import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { HeatPoint } from './overlays.ts';

/** About 220 m, the area that blends into one spot when the map shows the whole airfield. */
const CELL_DEGREES = 0.002;
/** The total weight that gives a cell the hottest color. */
const PEAK_WEIGHT = 3;

/** Returns the weight of one report. It scales to the busiest cell, so a week and a year both use the whole color range. */
export function getReportWeight(points: HeatPoint[]): number {
  const cells = groupBy(points, ({ position }) =>
    position.map((degrees) => Math.round(degrees / CELL_DEGREES)).join(),
  );
  const reportCounts = Object.values(cells).map((cell) => sumBy(cell, (point) => point.reportCount));
  return PEAK_WEIGHT / Math.max(1, ...reportCounts);
}
