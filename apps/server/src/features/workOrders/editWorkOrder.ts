import { assertPermission, assertScopeAccess } from '@airfield/domain/members/permissions';
import type { Scope } from '@airfield/domain/members/schemas';
import { assertStatus, assertVersion } from '@airfield/domain/records/rules';
import {
  UNFINISHED_WORK_ORDER_STATUSES,
  type WorkOrder,
  type WorkOrderPatch,
} from '@airfield/domain/workOrders/schemas';
import { differenceBy } from 'es-toolkit/array';
import type { WriteContext } from '../../database/context.ts';
import { getCategoryId } from '../categories/queries.ts';
import { assertAssignable } from '../members/queries.ts';
import { assertPartsInScope, resetReviewSteps, saveAssetLinks, saveNeededParts } from './childRows.ts';
import { inheritPart139, resolveLocationChange } from './derivedFields.ts';
import { lockWorkOrder, updateWorkOrder } from './queries.ts';

/** The member, the assignee and the parts that stay must all belong to the new scope. */
async function moveToScope(context: WriteContext, workOrder: WorkOrder, scope: Scope): Promise<void> {
  assertScopeAccess(context.membership, scope);
  if (workOrder.assigneeId) await assertAssignable(context, workOrder.assigneeId, scope);
  const issuedParts = workOrder.parts.filter((part) => part.quantityIssued > 0);
  await assertPartsInScope(context, [...workOrder.neededParts, ...issuedParts], scope);

  await resetReviewSteps(context, workOrder.id, scope);
}

export async function editWorkOrder(
  context: WriteContext,
  id: string,
  patch: WorkOrderPatch,
): Promise<WorkOrder> {
  const { category, assetIds, neededParts, ...columns } = patch;
  const workOrder = await lockWorkOrder(context, id);
  assertVersion(workOrder, patch.version);
  assertStatus(workOrder, UNFINISHED_WORK_ORDER_STATUSES);
  if (workOrder.part139 && patch.part139 === false)
    assertPermission(context.membership, 'work_order:approve');
  if (patch.inspectionId !== undefined && patch.inspectionId !== workOrder.inspectionId) {
    assertPermission(context.membership, 'inspection:run');
  }

  const scope = patch.scope ?? workOrder.scope;
  if (scope !== workOrder.scope) await moveToScope(context, { ...workOrder, ...patch }, scope);
  if (assetIds) await saveAssetLinks(context, id, assetIds);
  if (neededParts) {
    await assertPartsInScope(
      context,
      differenceBy(neededParts, workOrder.parts, (part) => part.partId),
      scope,
    );
    await saveNeededParts(context, id, neededParts);
  }
  return updateWorkOrder(context, id, {
    ...columns,
    ...(await resolveLocationChange(context, workOrder, patch)),
    ...(await inheritPart139(context, patch.inspectionId)),
    categoryId: category && (await getCategoryId(context, category)),
  });
}
