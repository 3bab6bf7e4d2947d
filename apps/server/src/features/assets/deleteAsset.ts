import { formatCount } from '@airfield/domain/text/format';
import type { WriteContext } from '../../database/context.ts';
import { countRows, isRecord } from '../../database/expressions.ts';
import { refreshLighting } from '../lighting/regroupLights.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';
import { getAsset } from './queries.ts';

const DEPENDENT_TABLES = [
  { table: 'inspections', singular: 'inspection', plural: 'inspections' },
  { table: 'discrepancies', singular: 'discrepancy', plural: 'discrepancies' },
  { table: 'workOrderAssets', singular: 'work order', plural: 'work orders' },
  { table: 'pmSchedules', singular: 'maintenance schedule', plural: 'maintenance schedules' },
  { table: 'pmOccurrences', singular: 'maintenance record', plural: 'maintenance records' },
  { table: 'meters', singular: 'meter', plural: 'meters' },
  { table: 'notamAssets', singular: 'NOTAM', plural: 'NOTAMs' },
] as const;

/** Refuses while records name the asset. They are counted, because the member may not be allowed to read them. */
export async function deleteAsset(context: WriteContext, id: string): Promise<void> {
  // Unlike lockRow, this lock also blocks new references to the asset.
  await context.database.selectFrom('assets').select('id').where(isRecord(context, id)).forUpdate().execute();
  const asset = await getAsset(context, id);

  const dependentNames = [];
  for (const { table, singular, plural } of DEPENDENT_TABLES) {
    const rowCount = await countRows(
      context.database.selectFrom(table).where('airportId', '=', context.airportId).where('assetId', '=', id),
    );
    if (rowCount > 0) dependentNames.push(formatCount(rowCount, singular, plural));
  }
  assertNoDependents(id, dependentNames);

  await deleteRecord(context, 'assets', asset);
  await refreshLighting(context, asset.layer);
}
