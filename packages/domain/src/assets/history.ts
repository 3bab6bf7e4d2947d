import { z } from 'zod';
import { inspectionSchema } from '../inspections/schemas.ts';
import { workOrderSchema } from '../workOrders/schemas.ts';

export const MAX_HISTORY_RECORD_COUNT = 50;

/** The latest records of each kind that name an asset and that the member may read. */
export const assetHistorySchema = z.object({
  inspections: z.array(inspectionSchema.pick({ id: true, name: true, status: true, dueAt: true })),
  workOrders: z.array(
    workOrderSchema.pick({ id: true, number: true, title: true, status: true, createdAt: true }),
  ),
});
export type AssetHistory = z.infer<typeof assetHistorySchema>;
