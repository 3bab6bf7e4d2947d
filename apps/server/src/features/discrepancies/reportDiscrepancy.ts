import type { Discrepancy, NewDiscrepancy } from '@airfield/domain/discrepancies/schemas';
import { getFieldPath } from '@airfield/domain/forms/fieldPath';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { setAssetStatus } from '../assets/editAsset.ts';
import { findLocationName } from '../assets/findLocationName.ts';
import { getInspection } from '../inspections/queries.ts';
import { getDiscrepancy } from './queries.ts';

export async function reportDiscrepancy(
  context: WriteContext,
  { performedAt, ...fields }: NewDiscrepancy,
): Promise<Discrepancy> {
  const { lat, lng, inspectionId, fieldKey } = fields;
  const inspection = inspectionId ? await getInspection(context, inspectionId) : null;
  const hasPosition = typeof lat === 'number' && typeof lng === 'number';

  const { id } = await context.database
    .insertInto('discrepancies')
    .values({
      ...fields,
      airportId: context.airportId,
      locationName: hasPosition ? await findLocationName(context, { lat, lng }) : null,
      fieldLabel: inspection && fieldKey ? getFieldPath(inspection.fields, fieldKey) : null,
      part139: inspection?.part139,
      reportedAt: getPerformedAt(context, { performedAt }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (fields.marksOutOfService && fields.assetId)
    await setAssetStatus(context, fields.assetId, 'out_of_service');
  return getDiscrepancy(context, id);
}
