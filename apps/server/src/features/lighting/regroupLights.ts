import { getLayerNames } from '@airfield/domain/assets/layers';
import {
  applyCorrections,
  assignByGeometry,
  formatSystemKey,
  groupLights,
  listLightIds,
  type LightGroup,
} from '@airfield/domain/lighting/groupLights';
import type { LightingSystem } from '@airfield/domain/lighting/schemas';
import { getSystemType, SYSTEM_TYPES } from '@airfield/domain/lighting/systemTypes';
import { differenceBy, intersection } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf, isRecord, toJsonb } from '../../database/expressions.ts';
import { alertLightingLimits } from './alertLightingLimits.ts';
import { listLightingSystems, lockLighting } from './queries.ts';

const SOURCE_LAYER_NAMES = [...getLayerNames(['runway']), ...SYSTEM_TYPES.keys()];

function hasSharedLights(system: LightingSystem, group: LightGroup): boolean {
  return system.layer === group.layer && intersection(listLightIds(system), listLightIds(group)).length > 0;
}

/** Gives each group a system. After a runway is renamed, that is the system which had the group's lights. */
async function createMissingSystems(context: AirportContext, groups: LightGroup[]): Promise<void> {
  const { database, airportId } = context;
  const systems = await listLightingSystems(context);
  const orphanedSystems = new Set(
    systems.filter((system) => groups.every((group) => group.runwayName !== system.runwayName)),
  );

  for (const group of differenceBy(groups, systems, formatSystemKey)) {
    const columns = { ...group, rows: toJsonb(group.rows) };
    const previousSystem = orphanedSystems.values().find((system) => hasSharedLights(system, group));
    if (previousSystem) {
      orphanedSystems.delete(previousSystem);
      await database
        .updateTable('lightingSystems')
        .set(columns)
        .where(isRecord(context, previousSystem.id))
        .execute();
    } else {
      const minWorkingPercent = getSystemType(group.layer).defaultMinWorkingPercent;
      await database
        .insertInto('lightingSystems')
        .values({ ...columns, airportId, minWorkingPercent })
        .execute();
    }
  }
}

/** Rebuilds every system's rows from the assets and the manager's corrections. Must run in a transaction. */
export async function regroupLights(context: AirportContext): Promise<void> {
  const { database, airportId } = context;
  await lockLighting(context);
  const assets = await database
    .selectFrom('assets')
    .select(['id', 'layer', 'name', 'geometry', 'attributes'])
    .where('airportId', '=', airportId)
    .where(isAnyOf('layer', SOURCE_LAYER_NAMES))
    .orderBy('id')
    .execute();
  const assignments = assignByGeometry(assets);
  await createMissingSystems(context, groupLights(assignments));

  const systems = await listLightingSystems(context);
  const groups = groupLights(applyCorrections(assignments, assets, systems));
  const rowsByKey = new Map(groups.map((group) => [formatSystemKey(group), group.rows]));
  for (const system of systems) {
    const rows = rowsByKey.get(formatSystemKey(system)) ?? [];
    if (isEqual(rows, system.rows)) continue;
    await database
      .updateTable('lightingSystems')
      .set({ rows: toJsonb(rows) })
      .where(isRecord(context, system.id))
      .execute();
  }
}

/** Updates the systems after an asset of one of `changedLayerNames` was added, redefined or removed. */
export async function refreshLighting(
  context: AirportContext,
  ...changedLayerNames: string[]
): Promise<void> {
  if (intersection(changedLayerNames, SOURCE_LAYER_NAMES).length === 0) return;
  await regroupLights(context);
  await alertLightingLimits(context);
}
