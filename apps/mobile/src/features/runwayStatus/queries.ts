import { isOnRunway } from '@airfield/domain/fod/rules';
import type { Page } from '@airfield/domain/records/pagination';
import { listRunwayStatuses, type RunwayStatus } from '@airfield/domain/runwayStatus/rules';
import type { RunwayDebris } from '@airfield/domain/runwayStatus/schemas';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { differenceBy } from 'es-toolkit/array';
import { useIsOffline } from '../../sync/accountContext.ts';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useActiveQuery, useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import { useRunways } from '../assets/useRunways.ts';
import { fodCollection } from '../fod/queries.ts';
import { useLightingSystems } from '../lighting/queries.ts';
import { notamCollection } from '../notams/queries.ts';

/** The server lists all runway debris. The reports that the member may read override it with their queued changes. */
function useRunwayDebris(): LoadState<RunwayDebris[]> {
  const { data: reports = [] } = useActiveRecords(fodCollection);
  const view = useAirportView<Page<RunwayDebris>>({
    path: '/runway-debris',
    entities: ['runway_debris', 'fod_report'],
  });
  return mapLoadState(view, ({ items }) => [
    ...differenceBy(items, reports, ({ id }) => id),
    ...reports.filter(isOnRunway),
  ]);
}

/** Ready only when every source has loaded, so that a missing source never reads as "No reports". */
export function useRunwayStatuses(): LoadState<RunwayStatus[]> {
  const { now } = useAirportClock();
  const runwayNames = useRunways().map((runway) => runway.name);
  const notams = useActiveRecords(notamCollection);
  const debris = useRunwayDebris();
  const lighting = useLightingSystems();
  if (notams.status !== 'ready') return notams;
  if (debris.status !== 'ready') return debris;
  if (lighting.status !== 'ready') return lighting;

  return {
    status: 'ready',
    data: listRunwayStatuses(
      runwayNames,
      { notams: notams.data, debris: debris.data, lightingSystems: lighting.data },
      now,
    ),
    refetch: () => Promise.all([notams.refetch(), debris.refetch(), lighting.refetch()]),
  };
}

/** Offline, returns when the server last confirmed the closures: "as of 06:31". Otherwise returns null. */
export function useStalenessLabel(): string | null {
  const clock = useAirportClock();
  const { dataUpdatedAt } = useActiveQuery(notamCollection);
  return useIsOffline() && dataUpdatedAt > 0
    ? `as of ${formatDayAndTime(new Date(dataUpdatedAt).toISOString(), clock)}`
    : null;
}
