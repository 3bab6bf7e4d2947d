import { hasScope } from '@airfield/domain/members/permissions';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { uniq } from 'es-toolkit/array';
import type { RawBuilder, SqlBool } from 'kysely';
import type { MemberContext } from '../../database/context.ts';
import { assertNoDependents } from '../records/deleteRecord.ts';

/** Refuses to delete `recordId` while work orders match `condition`. Those of another scope are not named. */
export async function assertNoWorkOrders(
  { database, airportId, membership }: MemberContext,
  recordId: string,
  condition: RawBuilder<SqlBool>,
): Promise<void> {
  const workOrders = await database
    .selectFrom('workOrders')
    .select(['number', 'scope'])
    .where('airportId', '=', airportId)
    .where(condition)
    .orderBy('number', 'desc')
    .execute();
  const names = workOrders.map((workOrder) =>
    hasScope(membership, workOrder.scope) ? formatWorkOrderNumber(workOrder) : 'other records',
  );
  assertNoDependents(recordId, uniq(names));
}
