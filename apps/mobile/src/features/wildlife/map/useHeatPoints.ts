import { memoizeByIdentity } from '@airfield/domain/geometry/memoizeByIdentity';
import type { WildlifeFilters } from '@airfield/domain/wildlife/schemas';
import type { HeatMap } from '@airfield/domain/wildlife/trendSchemas';
import { useAirportView } from '../../../sync/useAirportView.ts';
import { mapLoadState, type LoadState } from '../../../ui/loadState.ts';
import type { HeatPoint } from '../../map/overlays.ts';

const listHeatPoints = memoizeByIdentity(({ cells }: HeatMap): HeatPoint[] =>
  cells.map(({ lat, lng, eventCount }) => ({ position: [lng, lat], reportCount: eventCount })),
);

export function useHeatPoints(filters: WildlifeFilters, isEnabled = true): LoadState<HeatPoint[]> {
  const heatMap = useAirportView<HeatMap>({
    path: '/wildlife-heat-map',
    query: filters,
    entities: ['wildlife_event'],
    isEnabled,
  });
  return mapLoadState(heatMap, listHeatPoints);
}
