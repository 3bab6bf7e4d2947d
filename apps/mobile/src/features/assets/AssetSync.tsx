import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { toLoadState } from '../../sync/toLoadState.ts';
import { useOptimisticChanges } from '../../sync/useOptimisticChanges.ts';
import type { LoadState } from '../../ui/loadState.ts';
import { useStableArray } from '../../ui/useStableArray.ts';
import { BaseMapContext, useSyncedBaseMap } from '../map/baseMap.ts';
import { applyCatalogChanges, AssetCatalogContext, type CatalogLayer } from './catalog.ts';
import { getLayerKey, mirrorAssetDetails, syncLayers } from './layerCache.ts';

function useSyncedCatalog(): LoadState<CatalogLayer[]> {
  const account = useAccount();
  const { id: airportId } = useAirport();
  const changes = useOptimisticChanges('asset');
  useEffect(() => mirrorAssetDetails(account.queryClient, airportId), [account, airportId]);

  const {
    data: layerNames,
    error,
    failureReason,
    refetch,
  } = useQuery({
    queryKey: [airportId, 'asset', 'view', 'layerNames'],
    queryFn: ({ signal }) => syncLayers(account, airportId, signal),
  });
  const layerQueries = useQueries({
    queries: (layerNames ?? []).map(
      (name) =>
        ({
          queryKey: getLayerKey(airportId, name),
          queryFn: skipToken,
          structuralSharing: false,
        }) as const,
    ),
  });
  const layerAssets = useStableArray(layerQueries.map((query) => query.data as AssetSummary[] | undefined));

  const layers = useMemo(() => {
    const serverLayers = layerNames?.map((name, index) => ({ name, assets: layerAssets[index] ?? [] }));
    return serverLayers && applyCatalogChanges(serverLayers, changes);
  }, [layerNames, layerAssets, changes]);
  return useMemo(
    () => toLoadState({ error, failureReason, refetch }, layers),
    [error, failureReason, refetch, layers],
  );
}

/** Keeps the airport's assets and tile pack on the phone and live, and provides them to `children`. */
export function AssetSync({ children }: { children: ReactNode }): ReactElement {
  return (
    <AssetCatalogContext value={useSyncedCatalog()}>
      <BaseMapContext value={useSyncedBaseMap()}>{children}</BaseMapContext>
    </AssetCatalogContext>
  );
}
