import { DomainError } from '@airfield/domain/errors/DomainError';
import { getAnchorPosition, toLatLng, type LatLng } from '@airfield/domain/geometry/positions';
import type { NewWorkOrder, WorkOrder } from '@airfield/domain/workOrders/schemas';
import { isEqual } from 'es-toolkit/predicate';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { findLocationName } from '../assets/findLocationName.ts';

type LocationInput = Pick<NewWorkOrder, 'mapPoint' | 'terminalPin' | 'assetIds'>;
type LocationFields = Pick<WorkOrder, 'mapPoint' | 'locationName'>;

/** Returns the positions of those of `assetIds` that exist, in no particular order. */
async function listAssetPoints(
  { database, airportId }: AirportContext,
  assetIds: string[],
): Promise<LatLng[]> {
  if (assetIds.length === 0) return [];
  const assets = await database
    .selectFrom('assets')
    .select('geometry')
    .where('airportId', '=', airportId)
    .where(isAnyOf('id', assetIds))
    .execute();
  return assets.map(({ geometry }) => toLatLng(getAnchorPosition(geometry)));
}

async function getTerminalMapName(context: AirportContext, id: string): Promise<string> {
  // No foreign key reaches into terminal_pin, so this lock is what keeps the map from being deleted meanwhile.
  const terminalMap = await context.database
    .selectFrom('terminalMaps')
    .select('name')
    .where(isRecord(context, id))
    .forShare()
    .executeTakeFirst();
  if (!terminalMap) throw new DomainError('invalid_reference', `terminalMapId ${id} does not exist`);
  return terminalMap.name;
}

/** A work order without a pin takes the position of its first asset. */
export async function resolveLocation(
  context: AirportContext,
  { mapPoint = null, terminalPin, assetIds = [] }: LocationInput,
): Promise<LocationFields> {
  if (terminalPin)
    return { mapPoint, locationName: await getTerminalMapName(context, terminalPin.terminalMapId) };

  const point = mapPoint ?? (await listAssetPoints(context, assetIds.slice(0, 1)))[0] ?? null;
  return { mapPoint: point, locationName: point && (await findLocationName(context, point)) };
}

/** Returns the location fields that `patch` changes. A position that came from an asset follows the assets. */
export async function resolveLocationChange(
  context: AirportContext,
  workOrder: WorkOrder,
  patch: LocationInput,
): Promise<Partial<LocationFields>> {
  if ([patch.mapPoint, patch.terminalPin, patch.assetIds].every((value) => value === undefined)) return {};

  const assetPoints = await listAssetPoints(context, workOrder.assetIds);
  const isFromAsset = assetPoints.some((point) => isEqual(point, workOrder.mapPoint));
  return resolveLocation(context, {
    ...workOrder,
    mapPoint: isFromAsset ? null : workOrder.mapPoint,
    ...patch,
  });
}

/** A work order that is linked to a Part 139 inspection is a Part 139 record too. */
export async function inheritPart139(
  context: AirportContext,
  inspectionId: string | null | undefined,
): Promise<{ part139?: true }> {
  if (!inspectionId) return {};
  const inspection = await context.database
    .selectFrom('inspections')
    .select('part139')
    .where(isRecord(context, inspectionId))
    .executeTakeFirst();
  return inspection?.part139 ? { part139: true } : {};
}
