import { isUnresolved } from '@airfield/domain/discrepancies/rules';
import { ACTIVE_WORK_ORDER_STATUSES } from '@airfield/domain/workOrders/schemas';
import { compact } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { fodCollection } from '../fod/queries.ts';
import { hazardCollection } from '../hazards/queries.ts';
import { wildlifeEventCollection } from '../wildlife/queries.ts';
import { workOrderCollection } from '../workOrders/queries.ts';
import { buildAssetMarker } from './assetAppearance.ts';
import { listImpairedAssets, useAssetLayers, useAssetLookup } from './catalog.ts';
import {
  buildDebrisItem,
  buildDiscrepancyItem,
  buildHazardItem,
  buildWildlifeItem,
  buildWorkOrderItem,
  type MapItem,
} from './mapItems.tsx';

/** Returns the located open discrepancies, work orders and debris, and the assets that are not in service. */
export function useOpenItems(): MapItem[] {
  const layers = useAssetLayers();
  const getAsset = useAssetLookup();
  const discrepancies = useActiveRecords(discrepancyCollection).data;
  const workOrders = useActiveRecords(workOrderCollection).data;
  const fodReports = useActiveRecords(fodCollection).data;

  return useMemo(() => {
    // A converted discrepancy is shown by its work order.
    const openDiscrepancies = discrepancies?.filter(isUnresolved) ?? [];
    const openWorkOrders =
      workOrders?.filter(({ status }) => ACTIVE_WORK_ORDER_STATUSES.includes(status)) ?? [];
    const openFodReports = fodReports?.filter((report) => !report.removed) ?? [];
    return compact([
      ...openFodReports.map(buildDebrisItem),
      ...openDiscrepancies.map((discrepancy) =>
        buildDiscrepancyItem(discrepancy, getAsset(discrepancy.assetId)),
      ),
      ...openWorkOrders.map((workOrder) => buildWorkOrderItem(workOrder, getAsset(workOrder.assetIds[0]))),
      ...layers.flatMap((layer) => listImpairedAssets(layer.assets)).map(buildAssetMarker),
    ]);
  }, [layers, getAsset, discrepancies, workOrders, fodReports]);
}

/** Returns the located recent wildlife events. */
export function useWildlifeItems(): MapItem[] {
  const events = useActiveRecords(wildlifeEventCollection).data;
  return useMemo(() => compact(events?.map(buildWildlifeItem) ?? []), [events]);
}

/** Returns the located hazards that are not closed. */
export function useHazardItems(): MapItem[] {
  const hazards = useActiveRecords(hazardCollection).data;
  return useMemo(
    () => compact(hazards?.filter(({ status }) => status !== 'closed').map(buildHazardItem) ?? []),
    [hazards],
  );
}
