import { memoizeByIdentity } from '@airfield/domain/geometry/memoizeByIdentity';
import type { Position } from '@airfield/domain/geometry/schemas';
import type { WildlifeFilters } from '@airfield/domain/wildlife/schemas';
import type { HeatMap } from '@airfield/domain/wildlife/trendSchemas';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useAirportView } from '../../../sync/useAirportView.ts';
import { mapLoadState, type LoadState } from '../../../ui/loadState.ts';

/** About 220 m, the area that blends into one spot when the map shows the whole airfield. */
const NEIGHBORHOOD_DEGREES = 0.002;
/** The total weight that gives a neighborhood the hottest color. */
const PEAK_WEIGHT = 3;

interface HeatOverlay {
  heatPositions: Position[];
  heatWeights: number[];
  eventCount: number;
}

function countEvents(cells: HeatMap['cells']): number {
  return sumBy(cells, (cell) => cell.eventCount);
}

/** Scales the weights to the busiest neighborhood, so that a week and a year both use the whole color range. */
const buildHeatOverlay = memoizeByIdentity(({ cells }: HeatMap): HeatOverlay => {
  const neighborhoods = groupBy(cells, ({ lat, lng }) =>
    [lat, lng].map((degrees) => Math.round(degrees / NEIGHBORHOOD_DEGREES)).join(),
  );
  const peakCount = Math.max(...Object.values(neighborhoods).map(countEvents));
  return {
    heatPositions: cells.map(({ lat, lng }) => [lng, lat]),
    heatWeights: cells.map(({ eventCount }) => (eventCount / peakCount) * PEAK_WEIGHT),
    eventCount: countEvents(cells),
  };
});

export function useHeatOverlay(filters: WildlifeFilters, isEnabled: boolean): LoadState<HeatOverlay> {
  const heatMap = useAirportView<HeatMap>({
    path: '/wildlife-heat-map',
    query: filters,
    entities: ['wildlife_event'],
    isEnabled,
  });
  return mapLoadState(heatMap, buildHeatOverlay);
}
