import { formatNotamTitle, isNotamCurrent } from '@airfield/domain/notams/rules';
import type { Notam } from '@airfield/domain/notams/schemas';
import { isClosureInEffect } from '@airfield/domain/runwayStatus/rules';
import { uniq, uniqBy } from 'es-toolkit/array';
import type { Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useNow } from '../../sync/useNow.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import type { LoadState } from '../../ui/loadState.ts';
import type { SurfaceHighlight } from '../map/overlays.ts';

export const notamCollection: Collection<Notam> = {
  entity: 'notam',
  permission: 'airport:read',
  activeSet: {
    query: { isCurrent: true },
    includes: (notam) => isNotamCurrent(notam, new Date().toISOString()),
  },
  getTitle: formatNotamTitle,
  hasForm: true,
  fields: {
    number: { label: 'Number' },
    text: { label: 'Text' },
    assetIds: { label: 'Surfaces' },
    closesSurfaces: { label: 'Closes these surfaces' },
    startsAt: { label: 'Starts', format: 'dateTime' },
    endsAt: { label: 'Ends', format: 'dateTime' },
    cancelledAt: { label: 'Cancelled', format: 'dateTime' },
    discrepancyId: { label: 'Discrepancy' },
  },
};

/** Returns a discrepancy's NOTAMs. The current ones are on the phone, so they show offline too. */
export function useDiscrepancyNotams(discrepancyId: string | null): LoadState<Notam[]> {
  const matches = (notam: Notam): boolean => discrepancyId !== null && notam.discrepancyId === discrepancyId;
  const { data: currentNotams = [] } = useActiveRecords(notamCollection);
  const history = useRecordHistory(notamCollection, {
    query: { discrepancyId },
    matches,
    isEnabled: discrepancyId !== null,
  });
  const notams = uniqBy([...currentNotams.filter(matches), ...(history.data ?? [])], (notam) => notam.id);
  return notams.length > 0 ? { ...history, status: 'ready', data: notams } : history;
}

/** Returns the NOTAMs that name the asset and are in effect or upcoming. */
export function useAssetNotams(assetId: string): Notam[] {
  const now = useNow();
  const { data: notams = [] } = useActiveRecords(notamCollection);
  return notams.filter((notam) => notam.assetIds.includes(assetId) && isNotamCurrent(notam, now));
}

export function useClosureHighlights(): SurfaceHighlight[] {
  const now = useNow();
  const { data: notams = [] } = useActiveRecords(notamCollection);
  const assetIds = notams.filter((notam) => isClosureInEffect(notam, now)).flatMap((notam) => notam.assetIds);
  return uniq(assetIds).map((assetId) => ({ assetId, tone: 'danger', isClosed: true }));
}
