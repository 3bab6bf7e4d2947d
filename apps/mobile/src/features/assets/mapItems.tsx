import type { AssetSummary } from '@airfield/domain/assets/schemas';
import { getPin } from '@airfield/domain/discrepancies/rules';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { FodReport } from '@airfield/domain/fod/schemas';
import { getAnchorPosition, toPoint } from '@airfield/domain/geometry/positions';
import type { Geometry } from '@airfield/domain/geometry/schemas';
import type { Hazard } from '@airfield/domain/hazards/schemas';
import { getEventTitle } from '@airfield/domain/wildlife/format';
import { RECENT_DAY_COUNT, type WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import Bolt from 'lucide-react-native/icons/bolt';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { SEVERITY_TONES } from '../discrepancies/DiscrepancyBadges.tsx';
import { DiscrepancyRow } from '../discrepancies/DiscrepancyRow.tsx';
import { FodRow, getFodStatus } from '../fod/FodRow.tsx';
import { HazardRow } from '../hazards/HazardRow.tsx';
import { getRiskTone } from '../hazards/RiskSummary.tsx';
import type { MapMarker } from '../map/overlays.ts';
import { EVENT_APPEARANCES } from '../wildlife/eventAppearance.ts';
import { EventRow } from '../wildlife/EventRow.tsx';
import { WorkOrderRow } from '../workOrders/WorkOrderRow.tsx';

// Each builder returns undefined for a record without a location.

export interface MapItem extends MapMarker {
  /** What the Map tab shows when a record other than an asset is selected. */
  summary?: { heading: string; row: ReactElement };
}

function buildMapItem(
  geometry: Geometry | null | undefined,
  item: Omit<MapItem, 'position'>,
): MapItem | undefined {
  return geometry ? { ...item, position: getAnchorPosition(geometry) } : undefined;
}

export function buildDiscrepancyItem(discrepancy: Discrepancy, asset?: AssetSummary): MapItem | undefined {
  const pin = getPin(discrepancy);
  return buildMapItem(pin ? toPoint(pin) : asset?.geometry, {
    id: discrepancy.id,
    icon: TriangleAlert,
    tone: SEVERITY_TONES[discrepancy.severity],
    label: discrepancy.description,
    summary: { heading: 'Discrepancy', row: <DiscrepancyRow discrepancy={discrepancy} /> },
  });
}

export function buildWorkOrderItem(workOrder: WorkOrder, asset?: AssetSummary): MapItem | undefined {
  return buildMapItem(workOrder.mapPoint ? toPoint(workOrder.mapPoint) : asset?.geometry, {
    id: workOrder.id,
    icon: Wrench,
    tone: 'primary',
    label: workOrder.title,
    summary: { heading: 'Work order', row: <WorkOrderRow workOrder={workOrder} /> },
  });
}

export function buildDebrisItem(report: FodReport): MapItem | undefined {
  return buildMapItem(report.location, {
    id: report.id,
    icon: Bolt,
    tone: getFodStatus(report).tone,
    label: report.item,
    summary: { heading: 'Debris', row: <FodRow report={report} /> },
  });
}

export function buildHazardItem(hazard: Hazard): MapItem | undefined {
  return buildMapItem(hazard.location, {
    id: hazard.id,
    icon: ShieldAlert,
    tone: getRiskTone(hazard),
    label: hazard.title,
    summary: { heading: 'Hazard', row: <HazardRow hazard={hazard} /> },
  });
}

export function buildWildlifeItem(event: WildlifeEvent): MapItem | undefined {
  return buildMapItem(event.geometry, {
    id: event.id,
    ...EVENT_APPEARANCES[event.type],
    label: getEventTitle(event),
    summary: { heading: `Wildlife, last ${RECENT_DAY_COUNT} days`, row: <EventRow event={event} showsDay /> },
  });
}
