import { getInheritedFields } from '@airfield/domain/discrepancies/conversion';
import type { ConversionInput, Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { createWorkOrder } from '../workOrders/createWorkOrder.ts';
import { lockUnresolvedDiscrepancy } from './lockUnresolvedDiscrepancy.ts';
import { updateDiscrepancy } from './queries.ts';

export async function convertDiscrepancy(
  context: WriteContext,
  id: string,
  input: ConversionInput,
): Promise<Discrepancy> {
  const { version, performedAt, workOrderId, notamRequired, ...fields } = input;
  const discrepancy = await lockUnresolvedDiscrepancy(context, id, version);

  const workOrder = await createWorkOrder(context, {
    ...fields,
    ...getInheritedFields(discrepancy, input),
    id: workOrderId,
    createdAt: getPerformedAt(context, { performedAt }),
  });
  return updateDiscrepancy(context, id, { status: 'converted', workOrderId: workOrder.id, notamRequired });
}
