import type { Asset, AssetSummary } from '@airfield/domain/assets/schemas';
import { useRecord } from '../../sync/useRecord.ts';
import type { LoadState } from '../../ui/loadState.ts';
import { useAssetLookup } from './catalog.ts';
import { assetCollection } from './queries.ts';

/** A summary lacks the record's authors and times, which no asset screen shows. */
function expandSummary(summary: AssetSummary, media: Asset['media'] = []): Asset {
  return {
    createdAt: '',
    createdBy: null,
    updatedAt: '',
    updatedBy: null,
    qrCode: summary.id,
    ...summary,
    media,
  };
}

/** Returns the full record, or the catalog's copy while that one is newer or the only one on the phone. */
export function useAsset(id: string): LoadState<Asset> {
  const state = useRecord(assetCollection, id);
  const summary = useAssetLookup()(id);
  if (!summary || summary.version <= (state.data?.version ?? 0)) return state;
  return { status: 'ready', data: expandSummary(summary, state.data?.media), refetch: state.refetch };
}
