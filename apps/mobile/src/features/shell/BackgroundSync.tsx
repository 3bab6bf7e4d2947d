import type { ReactElement } from 'react';
import type { Collection } from '../../sync/collection.ts';
import { useActiveQuery } from '../../sync/useActiveRecords.ts';
import { useLiveUpdates } from '../../sync/useLiveUpdates.ts';
import { useAlerts } from '../alerts/queries.ts';
import { useAlertToast } from '../alerts/useAlertToast.ts';
import { usePmSchedules } from '../maintenance/queries.ts';
import { useInterruptedPickRecovery } from '../media/interruptedPick.ts';
import { useThumbnailPrefetch } from '../media/useThumbnailPrefetch.ts';
import { useSpeciesPrefetch } from '../species/referencePhotos.ts';
import { useFlags } from '../system/queries.ts';
import { COLLECTIONS } from './collections.ts';

function CollectionObserver({ collection }: { collection: Collection }): null {
  useThumbnailPrefetch(useActiveQuery(collection).data);
  return null;
}

/** Keeps everything that must open offline loaded and live, whichever screen is showing. */
export function BackgroundSync(): ReactElement[] {
  useLiveUpdates(useAlertToast());
  useFlags();
  useAlerts();
  usePmSchedules({});
  useSpeciesPrefetch();
  useInterruptedPickRecovery();
  return COLLECTIONS.map((collection) => (
    <CollectionObserver key={collection.entity} collection={collection} />
  ));
}
