import type { Invoice } from '@airfield/domain/workOrders/costSchemas';
import type { ReviewStep, WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { Generated } from 'kysely';
import type { RecordTable } from '../../database/columns.ts';
import type { WithCategoryId } from '../categories/tables.ts';

export type WorkOrderRow = Omit<
  WorkOrder,
  | 'assetIds'
  | 'neededParts'
  | 'parts'
  | 'invoices'
  | 'reviewSteps'
  | 'comments'
  | 'media'
  | 'discrepancyMedia'
>;

interface WorkOrderChildColumns {
  airportId: string;
  workOrderId: string;
}

export interface WorkOrderTables {
  workOrders: RecordTable<WithCategoryId<WorkOrderRow>, 'description' | 'priority' | 'status' | 'part139'>;
  workOrderCounters: { airportId: string; lastNumber: number };
  workOrderAssets: WorkOrderChildColumns & { assetId: string };
  reviewSteps: WorkOrderChildColumns & ReviewStep;
  invoices: WorkOrderChildColumns & Omit<Invoice, 'id'> & { id: Generated<string> };
}
