import type { Collection } from '../../sync/collection.ts';
import { categoryCollection } from '../categories/queries.ts';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { inspectionCollection } from '../inspections/queries.ts';
import { memberCollection } from '../members/queries.ts';
import { taskCollection } from '../tasks/queries.ts';
import { workOrderCollection } from '../workOrders/queries.ts';

/** The collections that are prefetched, kept live and written through the queue. */
export const COLLECTIONS: Collection[] = [
  categoryCollection,
  discrepancyCollection,
  inspectionCollection,
  memberCollection,
  taskCollection,
  workOrderCollection,
];
