import type { Meter, NewMeter } from '@airfield/domain/maintenance/meterSchemas';
import type { NewPmSchedule, PmSchedule } from '@airfield/domain/maintenance/schemas';
import type { WorkOrder, WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import type { TestAirport } from '../airports.ts';
import { createAsset } from './assets.ts';
import { advanceWorkOrder } from './workOrders.ts';

export async function createMeter(
  airport: TestAirport,
  { reading = 0, ...fields }: Partial<NewMeter> & { reading?: number } = {},
): Promise<Meter> {
  const asset = await createAsset(airport);
  const { id } = await airport.manager.post<Meter>('meters', {
    name: 'Engine hours',
    unit: 'hours',
    category: 'Fleet',
    assetId: asset.id,
    ...fields,
  });
  return airport.field.post(`meters/${id}/read`, { reading });
}

export async function createPmSchedule(
  airport: TestAirport,
  fields: Partial<NewPmSchedule> = {},
): Promise<PmSchedule> {
  const assetId = fields.assetId ?? (await createAsset(airport)).id;
  return airport.manager.post('pm-schedules', {
    title: 'Regulator output test',
    category: 'Electrical',
    intervalDays: 30,
    assetId,
    ...fields,
  });
}

/** Advances the work order of the schedule's due occurrence. */
export async function advancePmWorkOrder(
  airport: TestAirport,
  { id }: PmSchedule,
  status: WorkOrderStatus,
): Promise<WorkOrder> {
  const { dueOccurrence } = await airport.manager.get<PmSchedule>(`pm-schedules/${id}`);
  return advanceWorkOrder(
    airport,
    await airport.manager.get(`work-orders/${dueOccurrence?.workOrderId}`),
    status,
  );
}
