import { isUnresolved } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { getAnchorPosition } from '@airfield/domain/geometry/positions';
import type { Position } from '@airfield/domain/geometry/schemas';
import { ACTIVE_WORK_ORDER_STATUSES, type WorkOrder } from '@airfield/domain/workOrders/schemas';
import { compact } from 'es-toolkit/array';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, type ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { SEVERITY_TONES } from '../discrepancies/DiscrepancyBadges.tsx';
import { DiscrepancyRow } from '../discrepancies/DiscrepancyRow.tsx';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import type { MapMarker } from '../map/overlays.ts';
import { workOrderCollection } from '../workOrders/queries.ts';
import { WorkOrderRow } from '../workOrders/WorkOrderRow.tsx';
import { buildAssetMarker } from './assetAppearance.ts';
import { listImpairedAssets, useAssetLayers, useAssetLookup } from './catalog.ts';

export interface OpenItem extends MapMarker {
  /** What the Map tab shows when a record other than an asset is selected. */
  summary?: { heading: string; row: ReactElement };
}

type AssetLocator = (assetId: string | null | undefined) => Position | undefined;

function buildDiscrepancyItem(discrepancy: Discrepancy, locateAsset: AssetLocator): OpenItem | undefined {
  const { id, lat, lng, assetId, severity, description } = discrepancy;
  const position: Position | undefined = lat !== null && lng !== null ? [lng, lat] : locateAsset(assetId);
  const summary = { heading: 'Discrepancy', row: <DiscrepancyRow discrepancy={discrepancy} /> };
  return (
    position && {
      id,
      position,
      icon: TriangleAlert,
      tone: SEVERITY_TONES[severity],
      label: description,
      summary,
    }
  );
}

function buildWorkOrderItem(workOrder: WorkOrder, locateAsset: AssetLocator): OpenItem | undefined {
  const { id, mapPoint, assetIds, title } = workOrder;
  const position: Position | undefined = mapPoint ? [mapPoint.lng, mapPoint.lat] : locateAsset(assetIds[0]);
  const summary = { heading: 'Work order', row: <WorkOrderRow workOrder={workOrder} /> };
  return position && { id, position, icon: Wrench, tone: 'primary', label: title, summary };
}

/** Returns a marker for each located open discrepancy and work order, and each asset that is not in service. */
export function useOpenItems(): OpenItem[] {
  const layers = useAssetLayers();
  const getAsset = useAssetLookup();
  const discrepancies = useActiveRecords(discrepancyCollection).data;
  const workOrders = useActiveRecords(workOrderCollection).data;

  return useMemo(() => {
    const locateAsset: AssetLocator = (assetId) => {
      const asset = getAsset(assetId);
      return asset && getAnchorPosition(asset.geometry);
    };
    // A converted discrepancy is shown by its work order.
    const openDiscrepancies = discrepancies?.filter(isUnresolved) ?? [];
    const openWorkOrders =
      workOrders?.filter(({ status }) => ACTIVE_WORK_ORDER_STATUSES.includes(status)) ?? [];
    return compact([
      ...openDiscrepancies.map((discrepancy) => buildDiscrepancyItem(discrepancy, locateAsset)),
      ...openWorkOrders.map((workOrder) => buildWorkOrderItem(workOrder, locateAsset)),
      ...layers.flatMap((layer) => listImpairedAssets(layer.assets)).map(buildAssetMarker),
    ]);
  }, [layers, getAsset, discrepancies, workOrders]);
}
