import type { ReviewStep, WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { RecordTable } from '../../database/columns.ts';

export type WorkOrderRow = Omit<
  WorkOrder,
  'assetIds' | 'reviewSteps' | 'comments' | 'media' | 'discrepancyMedia'
>;

export interface WorkOrderTables {
  workOrders: RecordTable<WorkOrderRow, 'description' | 'priority' | 'status' | 'part139'>;
  workOrderCounters: { airportId: string; lastNumber: number };
  workOrderAssets: { airportId: string; workOrderId: string; assetId: string };
  reviewSteps: ReviewStep & { airportId: string; workOrderId: string };
}
