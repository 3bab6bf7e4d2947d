import type { Asset, AssetPatch, AssetStatus } from '@airfield/domain/assets/schemas';
import { getBounds } from '@airfield/domain/geometry/bounds';
import { assertVersion } from '@airfield/domain/records/rules';
import type { AirportContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { alertLightingLimits } from '../lighting/alertLightingLimits.ts';
import { refreshLighting } from '../lighting/regroupLights.ts';
import { formatBox } from './formatBox.ts';
import { getAsset, lockAsset } from './queries.ts';

export async function editAsset(context: AirportContext, id: string, patch: AssetPatch): Promise<Asset> {
  const asset = await lockAsset(context, id);
  assertVersion(asset, patch.version);

  const { geometry = asset.geometry, status = asset.status } = patch;
  await context.database
    .updateTable('assets')
    .set({
      ...patch,
      bounds: formatBox(getBounds(geometry)),
      statusChangedAt: status === asset.status ? asset.statusChangedAt : context.now,
    })
    .where(isRecord(context, id))
    .execute();

  const isRedefined = [patch.layer, patch.name, patch.geometry, patch.attributes].some(Boolean);
  if (isRedefined) await refreshLighting(context, asset.layer, patch.layer ?? asset.layer);
  else if (status !== asset.status) await alertLightingLimits(context);
  return getAsset(context, id);
}

/** Sets the status whatever the asset's version. Must run in a transaction. */
export async function setAssetStatus(
  context: AirportContext,
  id: string,
  status: AssetStatus,
): Promise<void> {
  const asset = await lockAsset(context, id);
  if (asset.status !== status) await editAsset(context, id, { version: asset.version, status });
}
