import { randomUUID } from 'node:crypto';
import type { ReceiptInput, WorkOrderMovementInput } from '@airfield/domain/warehouse/movementSchemas';
import type { NewPart, Part } from '@airfield/domain/warehouse/schemas';
import type { TestAirport } from '../airports.ts';
import { createWorkOrder } from './workOrders.ts';

type PartFixture = Partial<NewPart> & { lots?: Omit<ReceiptInput, 'partId'>[] };

/** Creates a part and receives each of `lots`. */
export async function createPart(
  airport: TestAirport,
  { lots = [], ...fields }: PartFixture = {},
): Promise<Part> {
  let part = await airport.manager.post<Part>('parts', {
    sku: randomUUID().slice(0, 8),
    name: 'Edge light lamp',
    unit: 'each',
    ...fields,
  });
  for (const lot of lots)
    part = await airport.manager.post('inventory/receive_part', { ...lot, partId: part.id });
  return part;
}

/** Issues to a new open work order, unless `input` names one. */
export async function issuePart(
  airport: TestAirport,
  input: Omit<WorkOrderMovementInput, 'workOrderId'> & { workOrderId?: string },
): Promise<Part> {
  const workOrderId = input.workOrderId ?? (await createWorkOrder(airport, { status: 'open' })).id;
  return airport.maintenance.post('inventory/issue_part', { ...input, workOrderId });
}
