import { formatAssetTitle } from '@airfield/domain/assets/assetTitle';
import { ASSET_STATUS_LABELS, type Asset } from '@airfield/domain/assets/schemas';
import type { Collection } from '../../sync/collection.ts';

/** It has no active set because assets load layer by layer; see `layerCache.ts`. */
export const assetCollection: Collection<Asset> = {
  entity: 'asset',
  permission: 'airport:read',
  activeSet: null,
  getTitle: formatAssetTitle,
  hasForm: true,
  fields: {
    name: { label: 'Name' },
    layer: { label: 'Layer' },
    geometry: { label: 'Location' },
    attributes: { label: 'Details' },
    status: { label: 'Status', format: ASSET_STATUS_LABELS },
  },
};
