import { computeLayerChecksum } from '@airfield/domain/assets/layerChecksum';
import type { AssetFeatureCollection, AssetLayer, AssetSummary } from '@airfield/domain/assets/schemas';
import { memoizeByIdentity } from '@airfield/domain/geometry/memoizeByIdentity';
import type { Page } from '@airfield/domain/records/pagination';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Account } from '../../sync/account.ts';
import { createRequestDeduplicator } from '../../sync/createRequestDeduplicator.ts';
import type { DetailData } from '../../sync/recordCache.ts';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** A new socket connection restarts the sync, usually while the first one's downloads are in flight. */
const deduplicateDownload = createRequestDeduplicator<AssetFeatureCollection>();

/** The second segment is not "asset", so a change event does not invalidate the layers. */
export function getLayerKey(airportId: string, layerName: string): QueryKey {
  return [airportId, 'assetLayer', layerName];
}

export const indexAssetsById = memoizeByIdentity(
  (assets: AssetSummary[]) => new Map(assets.map((asset) => [asset.id, asset])),
);

/** Replaces, adds or (with null) removes one asset of a layer. Returns `assets` itself if nothing changes. */
export function replaceAsset(
  assets: AssetSummary[],
  id: string,
  replacement: AssetSummary | null,
): AssetSummary[] {
  if (assets.some((asset) => asset.id === id))
    return assets.flatMap((asset) => (asset.id === id ? (replacement ?? []) : asset));
  return replacement ? [...assets, replacement] : assets;
}

/** Downloads each layer whose cached copy differs from the server's. Returns the names of all layers. */
export async function syncLayers(
  { api, queryClient }: Account,
  airportId: string,
  signal: AbortSignal,
): Promise<string[]> {
  const path = `/airports/${airportId}/asset-layers`;
  const { items: layers } = await api.request<Page<AssetLayer>>({ path });

  async function syncLayer({ name: layer, checksum }: AssetLayer): Promise<void> {
    const layerKey = getLayerKey(airportId, layer);
    if (computeLayerChecksum(queryClient.getQueryData(layerKey) ?? []) === checksum) return;

    const { features } = await deduplicateDownload([airportId, layer, checksum].join('|'), () =>
      api.request({ path: `${path}/features`, query: { layer }, timeoutMs: DOWNLOAD_TIMEOUT_MS }),
    );
    // A later change or an airport switch has made this response obsolete.
    if (signal.aborted) return;
    queryClient.setQueryData<AssetSummary[]>(
      layerKey,
      features.map(({ id, geometry, properties }) => ({ ...properties, id, geometry, layer })),
    );
  }
  await Promise.all(layers.map(syncLayer));
  return layers.map((layer) => layer.name);
}

function storeAsset(
  queryClient: QueryClient,
  airportId: string,
  id: string,
  asset: AssetSummary | null,
): void {
  const layers = queryClient.getQueriesData<AssetSummary[]>({ queryKey: [airportId, 'assetLayer'] });
  const cachedVersions = layers.map(([, assets = []]) => indexAssetsById(assets).get(id)?.version ?? 0);
  if (asset && asset.version <= Math.max(...cachedVersions)) return;

  for (const [layerKey, assets = []] of layers) {
    const newAssets = replaceAsset(assets, id, asset?.layer === layerKey[2] ? asset : null);
    if (newAssets !== assets) queryClient.setQueryData(layerKey, newAssets);
  }
}

/** Copies each asset that arrives in a detail query into the cached layers. Returns the unsubscribe function. */
export function mirrorAssetDetails(queryClient: QueryClient, airportId: string): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [queryAirportId, entity, kind, id] = event.query.queryKey as string[];
    if (queryAirportId !== airportId || entity !== 'asset' || kind !== 'detail' || !id) return;

    const detail = event.query.state.data as DetailData<AssetSummary>;
    storeAsset(queryClient, airportId, id, typeof detail === 'object' ? detail : null);
  });
}
