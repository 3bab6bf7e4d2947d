import type { BaseMap, TilePack } from '@airfield/domain/map/schemas';
import { createContext, useEffect, useMemo, useState } from 'react';
import { useServices } from '../../platform/services.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportView } from '../../sync/useAirportView.ts';

const RETRY_DELAY_MS = 60_000;

interface OpenTilePack extends TilePack {
  url: string;
}

interface SyncedBaseMap {
  /** Null if the airport has none, or until it is on the phone. */
  tilePack: OpenTilePack | null;
  attributions: string[];
}

export const BaseMapContext = createContext<SyncedBaseMap>({ tilePack: null, attributions: [] });

/** Downloads the airport's tile pack once, and again whenever the operator replaces it. */
export function useSyncedBaseMap(): SyncedBaseMap {
  const { openTilePack } = useServices();
  const { api } = useAccount();
  const { id: airportId } = useAirport();
  const baseMap = useAirportView<BaseMap>({ path: '/base-map', entities: ['asset'] }).data;
  const serverPack = baseMap?.tilePack;
  const [tilePack, setTilePack] = useState<OpenTilePack | null>(null);

  useEffect(() => {
    if (!serverPack) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function openPack(pack: TilePack): Promise<void> {
      try {
        const url = await openTilePack({
          airportId,
          checksum: pack.checksum,
          url: `${api.serverUrl}/airports/${airportId}/tile-pack`,
          getAccessToken: api.getAccessToken,
        });
        if (!isCancelled) setTilePack({ ...pack, url });
      } catch {
        // The map shows its grid until a download succeeds.
        if (!isCancelled) retryTimer = setTimeout(() => void openPack(pack), RETRY_DELAY_MS);
      }
    }

    void openPack(serverPack);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [serverPack, openTilePack, api, airportId]);

  return useMemo(() => ({ tilePack, attributions: baseMap?.attributions ?? [] }), [tilePack, baseMap]);
}
