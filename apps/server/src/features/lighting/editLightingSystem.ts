import { DomainError } from '@airfield/domain/errors/DomainError';
import type { LightingSystem, LightingSystemPatch } from '@airfield/domain/lighting/schemas';
import { SYSTEM_TYPES } from '@airfield/domain/lighting/systemTypes';
import { assertVersion } from '@airfield/domain/records/rules';
import { difference } from 'es-toolkit/array';
import type { WriteContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { assertPartsInScope } from '../workOrders/childRows.ts';
import { alertLightingLimits } from './alertLightingLimits.ts';
import { getLightingSystem, listLightingSystems, lockLighting } from './queries.ts';
import { regroupLights } from './regroupLights.ts';

async function assertRunwayLights({ database, airportId }: WriteContext, assetIds: string[]): Promise<void> {
  const lights = await database
    .selectFrom('assets')
    .select('id')
    .where('airportId', '=', airportId)
    .where(isAnyOf('id', assetIds))
    .where(isAnyOf('layer', [...SYSTEM_TYPES.keys()]))
    .execute();
  const [invalidId] = difference(
    assetIds,
    lights.map((light) => light.id),
  );
  if (invalidId)
    throw new DomainError('not_a_runway_light', `asset ${invalidId} is not a runway light of this airport`);
}

/** A light is in one system, so adding it to one takes it from any other. */
async function removeFromOtherSystems(context: WriteContext, id: string, lightIds: string[]): Promise<void> {
  for (const system of await listLightingSystems(context)) {
    const addedLightIds = difference(system.addedLightIds, lightIds);
    if (system.id === id || addedLightIds.length === system.addedLightIds.length) continue;
    await context.database
      .updateTable('lightingSystems')
      .set({ addedLightIds })
      .where(isRecord(context, system.id))
      .execute();
  }
}

export async function editLightingSystem(
  context: WriteContext,
  id: string,
  patch: LightingSystemPatch,
): Promise<LightingSystem> {
  const { addedLightIds = [], excludedLightIds = [], sparePartId } = patch;
  await lockLighting(context);
  const system = await getLightingSystem(context, id);
  assertVersion(system, patch.version);
  // The stored lists may name lights that have since been deleted.
  await assertRunwayLights(context, [
    ...difference(addedLightIds, system.addedLightIds),
    ...difference(excludedLightIds, system.excludedLightIds),
  ]);
  if (sparePartId) await assertPartsInScope(context, [{ partId: sparePartId }], 'airfield');

  await context.database.updateTable('lightingSystems').set(patch).where(isRecord(context, id)).execute();
  await removeFromOtherSystems(context, id, addedLightIds);
  if (patch.addedLightIds || patch.excludedLightIds) await regroupLights(context);
  await alertLightingLimits(context);
  return getLightingSystem(context, id);
}
