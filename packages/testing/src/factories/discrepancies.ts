import type { ConversionInput, Discrepancy, NewDiscrepancy } from '@airfield/domain/discrepancies/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { TestAirport } from '../airports.ts';

export function reportDiscrepancy(
  airport: TestAirport,
  fields: Partial<NewDiscrepancy> = {},
): Promise<Discrepancy> {
  return airport.field.post('discrepancies', {
    description: 'Hole in pavement',
    severity: 'medium',
    ...fields,
  });
}

/** Returns the new work order. */
export async function convertDiscrepancy(
  airport: TestAirport,
  discrepancy: Discrepancy,
  fields: Partial<ConversionInput> = {},
): Promise<WorkOrder> {
  const { workOrderId } = await airport.supervisor.post<Discrepancy>(
    `discrepancies/${discrepancy.id}/convert`,
    { scope: 'airfield', title: 'Patch the hole', category: 'Pavement', ...fields },
  );
  return airport.supervisor.get(`work-orders/${workOrderId}`);
}
