import {
  ASSET_STATUS_LABELS,
  type Asset,
  type AssetFields,
  type AssetStatus,
} from '@airfield/domain/assets/schemas';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { assetCollection } from './queries.ts';

interface AssetMutations {
  createAsset: (id: string, fields: AssetFields) => boolean;
  editAsset: (asset: Asset, fields: Partial<AssetFields>) => boolean;
  setAssetStatus: (asset: Asset, status: AssetStatus) => boolean;
}

export function useAssetMutations(): AssetMutations {
  const { createRecord, updateRecord } = useRecordMutations(assetCollection);
  return {
    createAsset: (id, fields) =>
      createRecord({ id, ...fields }, { status: 'in_service', statusChangedAt: null, qrCode: id, media: [] }),
    editAsset: updateRecord,
    setAssetStatus: (asset, status) =>
      updateRecord(
        asset,
        { status },
        {
          confirmation: `Marked ${ASSET_STATUS_LABELS[status].toLowerCase()}`,
          sideEffects: [
            {
              entity: 'asset',
              recordId: asset.id,
              type: 'update',
              fields: { statusChangedAt: new Date().toISOString() },
            },
          ],
        },
      ),
  };
}
