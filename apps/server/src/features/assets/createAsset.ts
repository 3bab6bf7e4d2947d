import type { Asset, NewAsset } from '@airfield/domain/assets/schemas';
import { getBounds } from '@airfield/domain/geometry/bounds';
import type { WriteContext } from '../../database/context.ts';
import { refreshLighting } from '../lighting/regroupLights.ts';
import { formatBox } from './formatBox.ts';
import { getAsset } from './queries.ts';

export async function createAsset(
  context: WriteContext,
  { status = 'in_service', ...input }: NewAsset,
): Promise<Asset> {
  const { id } = await context.database
    .insertInto('assets')
    .values({
      ...input,
      airportId: context.airportId,
      bounds: formatBox(getBounds(input.geometry)),
      status,
      statusChangedAt: status === 'in_service' ? null : context.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await refreshLighting(context, input.layer);
  return getAsset(context, id);
}
