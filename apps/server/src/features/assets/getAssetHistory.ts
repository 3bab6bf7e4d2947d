import { MAX_HISTORY_RECORD_COUNT, type AssetHistory } from '@airfield/domain/assets/history';
import { hasPermission } from '@airfield/domain/members/permissions';
import type { MemberContext } from '../../database/context.ts';
import { assertRecordAccess } from '../records/recordAccess.ts';
import { selectVisibleWorkOrders } from '../workOrders/queries.ts';

async function listAssetInspections(
  context: MemberContext,
  assetId: string,
): Promise<AssetHistory['inspections']> {
  if (!hasPermission(context.membership, 'inspection:run')) return [];
  return context.database
    .selectFrom('inspections')
    .select(['id', 'name', 'status', 'dueAt'])
    .where('airportId', '=', context.airportId)
    .where('assetId', '=', assetId)
    .orderBy('dueAt', 'desc')
    .limit(MAX_HISTORY_RECORD_COUNT)
    .execute();
}

function listAssetWorkOrders(context: MemberContext, assetId: string): Promise<AssetHistory['workOrders']> {
  const workOrderIds = context.database
    .selectFrom('workOrderAssets')
    .select('workOrderId')
    .where('airportId', '=', context.airportId)
    .where('assetId', '=', assetId);
  return selectVisibleWorkOrders(context)
    .select(['id', 'number', 'title', 'status', 'createdAt'])
    .where('id', 'in', workOrderIds)
    .orderBy('createdAt', 'desc')
    .limit(MAX_HISTORY_RECORD_COUNT)
    .execute();
}

export async function getAssetHistory(context: MemberContext, assetId: string): Promise<AssetHistory> {
  await assertRecordAccess(context, 'asset', assetId);
  return {
    inspections: await listAssetInspections(context, assetId),
    workOrders: await listAssetWorkOrders(context, assetId),
  };
}
