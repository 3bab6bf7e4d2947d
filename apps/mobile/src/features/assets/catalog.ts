import type { Asset, AssetSummary } from '@airfield/domain/assets/schemas';
import { memoizeByIdentity } from '@airfield/domain/geometry/memoizeByIdentity';
import { compact, union, uniq } from 'es-toolkit/array';
import { createContext, useCallback } from 'react';
import { useRequiredContext } from '../../platform/useRequiredContext.ts';
import { applyChanges } from '../../sync/optimisticRecords.ts';
import type { OptimisticChange } from '../../sync/queuedMutation.ts';
import type { LoadState } from '../../ui/loadState.ts';
import { indexAssetsById, replaceAsset } from './layerCache.ts';

export interface CatalogLayer {
  name: string;
  /** Keeps its identity until one of its assets changes. */
  assets: AssetSummary[];
}

const NO_LAYERS: CatalogLayer[] = [];

export const AssetCatalogContext = createContext<LoadState<CatalogLayer[]> | null>(null);

/** Returns the assets that are degraded or out of service. */
export const listImpairedAssets = memoizeByIdentity((assets: AssetSummary[]) =>
  assets.filter((asset) => asset.status !== 'in_service'),
);

function findAsset(layers: CatalogLayer[], id: string): AssetSummary | undefined {
  return layers.map((layer) => indexAssetsById(layer.assets).get(id)).find(Boolean);
}

/** Applies queued changes, which can move an asset to another layer, start a layer or empty one. */
export function applyCatalogChanges(layers: CatalogLayer[], changes: OptimisticChange[]): CatalogLayer[] {
  const changedIds = uniq(changes.map((change) => change.recordId));
  const changedAssets = applyChanges(
    compact(changedIds.map((id) => findAsset(layers, id))) as Asset[],
    // A summary has none of the lists, such as media, that an "append" change extends.
    changes.filter((change) => change.type !== 'append'),
  );

  function buildLayer(name: string): CatalogLayer {
    let assets = layers.find((layer) => layer.name === name)?.assets ?? [];
    for (const id of changedIds)
      assets = replaceAsset(
        assets,
        id,
        changedAssets.find((asset) => asset.id === id && asset.layer === name) ?? null,
      );
    return { name, assets };
  }

  return union(
    layers.map((layer) => layer.name),
    changedAssets.map((asset) => asset.layer),
  )
    .map(buildLayer)
    .filter((layer) => layer.assets.length > 0);
}

/** Returns every asset of the airport by layer, with queued changes applied. It works offline. */
export function useAssetCatalog(): LoadState<CatalogLayer[]> {
  return useRequiredContext(AssetCatalogContext, 'AssetCatalogContext');
}

/** Like `useAssetCatalog`, but empty until the catalog has loaded. */
export function useAssetLayers(): CatalogLayer[] {
  return useAssetCatalog().data ?? NO_LAYERS;
}

export function useLayerAssets(layerNames: string[]): AssetSummary[] {
  return useAssetLayers()
    .filter((layer) => layerNames.includes(layer.name))
    .flatMap((layer) => layer.assets);
}

export function useAssetLookup(): (id: string | null | undefined) => AssetSummary | undefined {
  const layers = useAssetLayers();
  return useCallback((id) => (id ? findAsset(layers, id) : undefined), [layers]);
}
