import { evaluateSystem, type EvaluatedSystem } from '@airfield/domain/lighting/limits';
import type { LightingSystem } from '@airfield/domain/lighting/schemas';
import { formatSystemName, SYSTEM_TYPES } from '@airfield/domain/lighting/systemTypes';
import { formatCount, joinDetails } from '@airfield/domain/text/format';
import { getUsableQuantity } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import { listImpairedAssets, useAssetCatalog, useAssetLayers } from '../assets/catalog.ts';
import { partCollection, useBinLabels } from '../warehouse/queries.ts';

const LAYER_ORDER = [...SYSTEM_TYPES.keys()];

export const lightingSystemCollection: Collection<LightingSystem> = {
  entity: 'lighting_system',
  permission: 'airport:read',
  activeSet: ALL_RECORDS,
  getTitle: (system) => joinDetails(formatSystemName(system), system.runwayName),
  hasForm: true,
  fields: {
    minWorkingPercent: { label: 'Minimum working' },
    adjacentWarningCount: { label: 'Warn at' },
    sparePartId: { label: 'Spare lamp' },
    addedLightIds: { label: 'Lights to add' },
    excludedLightIds: { label: 'Lights to leave out' },
  },
};

export function useFailedAssetIds(): ReadonlySet<string> {
  const layers = useAssetLayers();
  return useMemo(() => {
    const impairedAssets = layers.flatMap((layer) => listImpairedAssets(layer.assets));
    return new Set(
      impairedAssets.filter((asset) => asset.status === 'out_of_service').map((asset) => asset.id),
    );
  }, [layers]);
}

/** Returns the systems by runway, evaluated against the phone's assets so that queued outages count at once. */
export function useLightingSystems(): LoadState<EvaluatedSystem[]> {
  const catalog = useAssetCatalog();
  const state = useActiveRecords(lightingSystemCollection);
  const failedIds = useFailedAssetIds();
  const systems = useMemo(
    () =>
      sortBy(state.data ?? [], ['runwayName', ({ layer }) => LAYER_ORDER.indexOf(layer), 'runwayEndIndex'])
        .filter(({ rows, excludedLightIds }) => rows.length > 0 || excludedLightIds.length > 0)
        .map((system) => evaluateSystem(system, failedIds)),
    [state.data, failedIds],
  );
  return catalog.status === 'ready' ? mapLoadState(state, () => systems) : catalog;
}

/** Returns undefined if the system has no spare part, or the member may not read it. */
export function useSpareLamps({ sparePartId }: LightingSystem): { part: Part; caption: string } | undefined {
  const today = useAirportDate();
  const getBinLabel = useBinLabels();
  const part = useActiveRecords(partCollection).data?.find(({ id }) => id === sparePartId);
  if (!part) return undefined;

  const quantity = getUsableQuantity(part, today);
  const caption =
    quantity > 0
      ? `${formatCount(quantity, 'spare lamp')} in ${getBinLabel(part.binId) ?? 'stock'}`
      : 'No spare lamps in stock';
  return { part, caption };
}
