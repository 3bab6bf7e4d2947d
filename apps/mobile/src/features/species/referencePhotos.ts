import { compact } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useServices } from '../../platform/services.ts';
import { useAccount, useIsOffline } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { getFileCacheKey } from '../../sync/mediaLoader.ts';
import { useStableArray } from '../../ui/useStableArray.ts';
import { useSpeciesCatalog, useSpeciesUsage } from './queries.ts';

/** Maps FAA codes to the URIs of photos in the file cache. */
const photoUriStore = createStore<Record<string, string>>(() => ({}));

export function useReferencePhotoUri(speciesCode: string): string | undefined {
  return useStore(photoUriStore, (uris) => uris[speciesCode]);
}

/** Keeps the picker's lists loaded and downloads its photos one at a time, so that it works offline. */
export function useSpeciesPrefetch(): void {
  const { fileCache } = useServices();
  const { fileClient, mediaLoader } = useAccount();
  const { id: airportId } = useAirport();
  const isOffline = useIsOffline();
  const { data: catalog } = useSpeciesCatalog();
  const mediaIds = useStableArray(compact(useSpeciesUsage().map((usage) => usage.photoMediaId)));

  // A sign-out or an airport switch clears the file cache.
  useEffect(() => () => photoUriStore.setState({}, true), []);

  useEffect(() => {
    let isCurrent = true;

    async function loadPhotoUri(code: string, sourceUrl: string): Promise<string | null> {
      const cacheKey = getFileCacheKey(`species/${code}`, sourceUrl);
      const cachedUri = await fileCache.findUri(cacheKey);
      if (cachedUri || isOffline) return cachedUri;
      return fileClient.downloadFile({
        path: `/airports/${airportId}/species/catalog/${code}/photo`,
        cacheKey,
      });
    }

    async function loadPhotos(): Promise<void> {
      for (const { code, photoCredit } of catalog ?? []) {
        // After a failure the silhouette shows, and the next reconnection tries again.
        const uri = photoCredit && (await loadPhotoUri(code, photoCredit.sourceUrl).catch(() => null));
        if (!isCurrent) return;
        if (uri) photoUriStore.setState({ [code]: uri });
      }
      for (const mediaId of mediaIds) {
        if (!isCurrent || isOffline) return;
        await mediaLoader.loadImageUri(airportId, mediaId, 'thumbnail').catch(() => null);
      }
    }

    void loadPhotos();
    return () => {
      isCurrent = false;
    };
  }, [catalog, mediaIds, isOffline, airportId, fileCache, fileClient, mediaLoader]);
}
