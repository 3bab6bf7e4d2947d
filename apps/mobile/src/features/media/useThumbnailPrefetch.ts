import type { Media } from '@airfield/domain/media/schemas';
import type { BaseRecord } from '@airfield/domain/records/schemas';
import { useEffect, useState } from 'react';
import { useAccount, useIsOffline } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';

/** Downloads the records' thumbnails one at a time, so that they show offline even if never viewed. */
export function useThumbnailPrefetch(
  records: (BaseRecord & { media?: Media[]; discrepancyMedia?: Media[] })[] | undefined,
): void {
  const { mediaLoader } = useAccount();
  const { id: airportId } = useAirport();
  const isOffline = useIsOffline();
  const [loadedIds] = useState(() => new Set<string>());

  useEffect(() => {
    if (!records || isOffline) return;
    let isCurrent = true;
    const missingMedia = records
      .flatMap(({ media = [], discrepancyMedia = [] }) => [...media, ...discrepancyMedia])
      .filter(({ id, hasThumbnail }) => hasThumbnail && !loadedIds.has(id));

    async function loadThumbnails(): Promise<void> {
      for (const { id } of missingMedia) {
        if (!isCurrent) return;
        await mediaLoader.loadImageUri(airportId, id, 'thumbnail').then(
          () => loadedIds.add(id),
          // The next change or reconnection tries again.
          () => undefined,
        );
      }
    }

    void loadThumbnails();
    return () => {
      isCurrent = false;
    };
  }, [records, isOffline, mediaLoader, airportId, loadedIds]);
}
