import { groupBy, sortBy } from 'es-toolkit/array';
import {
  buildRunwayAxes,
  measureAxisOffset,
  type AxisOffset,
  type RunwayAxis,
} from '../assets/runwayAxes.ts';
import { getRunwaySide, listRunwayLightRows } from '../assets/runwayLights.ts';
import type { AssetFields } from '../assets/schemas.ts';
import { getAnchorPosition } from '../geometry/positions.ts';
import type { LightingSystem, LightingSystemKey, LightRow } from './schemas.ts';
import { getSystemType, SYSTEM_TYPES } from './systemTypes.ts';

type IdentifiedAsset = AssetFields & { id: string };
type CorrectedSystem = LightingSystemKey & Pick<LightingSystem, 'addedLightIds' | 'excludedLightIds'>;

export interface LightGroup extends LightingSystemKey {
  rows: LightRow[];
}

interface Assignment extends LightingSystemKey, AxisOffset {
  lightId: string;
}

export function formatSystemKey({ runwayName, layer, runwayEndIndex }: LightingSystemKey): string {
  return [runwayName, layer, runwayEndIndex].join('|');
}

export function listLightIds({ rows }: Pick<LightingSystem, 'rows'>): string[] {
  return rows.flatMap((row) => row.lightIds);
}

/** Assigns the lights among `assets` to the runways among them. */
export function assignByGeometry(assets: IdentifiedAsset[]): Assignment[] {
  const systemLights = assets.filter((asset) => SYSTEM_TYPES.has(asset.layer));
  return listRunwayLightRows(systemLights, buildRunwayAxes(assets)).flatMap(({ runway, layer, lights }) =>
    lights.map((light) => {
      const { along, right } = measureAxisOffset(runway, getAnchorPosition(light.geometry));
      const nearestEndIndex = along < runway.lengthMeters / 2 ? 0 : 1;
      const runwayEndIndex = getSystemType(layer).isPerRunwayEnd ? nearestEndIndex : null;
      return { along, right, lightId: light.id, runwayName: runway.name, layer, runwayEndIndex };
    }),
  );
}

function assignAddedLights(
  system: CorrectedSystem,
  assets: IdentifiedAsset[],
  runways: RunwayAxis[],
): Assignment[] {
  const runway = runways.find(({ name }) => name === system.runwayName);
  if (!runway) return [];
  return assets
    .filter((asset) => system.addedLightIds.includes(asset.id))
    .map((light) => ({
      ...system,
      ...measureAxisOffset(runway, getAnchorPosition(light.geometry)),
      lightId: light.id,
    }));
}

function buildRows(layer: string, assignments: Assignment[]): LightRow[] {
  if (getSystemType(layer).isTransverse) {
    return [{ side: 'center', lightIds: sortBy(assignments, ['right']).map(({ lightId }) => lightId) }];
  }
  return (['left', 'center', 'right'] as const)
    .map((side) => ({
      side,
      lightIds: sortBy(assignments, ['along'])
        .filter(({ right }) => getRunwaySide(layer, right) === side)
        .map(({ lightId }) => lightId),
    }))
    .filter((row) => row.lightIds.length > 0);
}

/** Overrides `assignments` with the lights that a manager added to `systems` or excluded from them. */
export function applyCorrections(
  assignments: Assignment[],
  assets: IdentifiedAsset[],
  systems: CorrectedSystem[],
): Assignment[] {
  const runways = buildRunwayAxes(assets);
  const addedAssignments = systems.flatMap((system) => assignAddedLights(system, assets, runways));
  const addedLightIds = new Set(addedAssignments.map(({ lightId }) => lightId));
  const excludedIdsByKey = new Map(
    systems.map((system) => [formatSystemKey(system), system.excludedLightIds]),
  );
  return [...assignments.filter(({ lightId }) => !addedLightIds.has(lightId)), ...addedAssignments].filter(
    (assignment) => !excludedIdsByKey.get(formatSystemKey(assignment))?.includes(assignment.lightId),
  );
}

export function groupLights(assignments: Assignment[]): LightGroup[] {
  return Object.values(groupBy(assignments, formatSystemKey)).map((group) => {
    const { runwayName, layer, runwayEndIndex } = group[0] as Assignment;
    return { runwayName, layer, runwayEndIndex, rows: buildRows(layer, group) };
  });
}

/** Returns the runway lights that are in no system, other than those that a manager left out. */
export function listUngroupedLights<Light extends IdentifiedAsset>(
  assets: Light[],
  systems: LightingSystem[],
): Light[] {
  const assignedIds = new Set(
    systems.flatMap((system) => [
      ...listLightIds(system),
      ...system.addedLightIds,
      ...system.excludedLightIds,
    ]),
  );
  return assets.filter((asset) => SYSTEM_TYPES.has(asset.layer) && !assignedIds.has(asset.id));
}
