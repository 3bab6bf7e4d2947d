import { z } from 'zod';
import { createListParameterSchema, pageQuerySchema } from '../records/pagination.ts';
import { compareByPriorityDescending, prioritySchema } from '../records/priority.ts';
import { idSchema, MAX_TITLE_LENGTH } from '../records/schemas.ts';
import { matchesSearch } from '../text/search.ts';
import { getMissingQuantity } from './costs.ts';
import { formatWorkOrderNumber, isWorkOrderOverdue, isWorkOrderUnfinished } from './rules.ts';
import { workOrderStatusSchema, type WorkOrder } from './schemas.ts';

/** A search stops counting here, because each match is read from the table. */
export const MAX_SEARCH_MATCH_COUNT = 1000;

export const workOrderFiltersSchema = z.object({
  status: createListParameterSchema(workOrderStatusSchema).optional(),
  search: z.string().max(MAX_TITLE_LENGTH).optional().describe('Words of the number, title or location name'),
  category: z.string().optional(),
  priority: prioritySchema.optional(),
  assetId: idSchema.optional(),
  part139: z.stringbool().optional(),
  overdue: z.stringbool().optional(),
  needsParts: z.stringbool().optional(),
});
export type WorkOrderFilters = z.infer<typeof workOrderFiltersSchema>;

const workOrderSortSchema = z.enum(['priority', 'newest', 'oldest']);
export type WorkOrderSort = z.infer<typeof workOrderSortSchema>;

export const workOrderQuerySchema = pageQuerySchema.extend({
  ...workOrderFiltersSchema.shape,
  sort: workOrderSortSchema.default('newest'),
});
export type WorkOrderQuery = z.infer<typeof workOrderQuerySchema>;

export const workOrderCountSchema = z.object({
  count: z.int(),
  isCapped: z.boolean().describe('True when more may match'),
});
export type WorkOrderCount = z.infer<typeof workOrderCountSchema>;

function needsParts(workOrder: WorkOrder): boolean {
  return isWorkOrderUnfinished(workOrder) && workOrder.parts.some((part) => getMissingQuantity(part) > 0);
}

/** The phone's counterpart of the server's `filterWorkOrders`. */
export function matchesWorkOrderFilters(
  workOrder: WorkOrder,
  filters: WorkOrderFilters,
  now: string,
): boolean {
  const { status, search, category, priority, assetId, part139, overdue } = filters;
  return (
    (!status || status.includes(workOrder.status)) &&
    (!category || workOrder.category === category) &&
    (!priority || workOrder.priority === priority) &&
    (!assetId || workOrder.assetIds.includes(assetId)) &&
    (part139 === undefined || workOrder.part139 === part139) &&
    (overdue === undefined || isWorkOrderOverdue(workOrder, now) === overdue) &&
    (filters.needsParts === undefined || needsParts(workOrder) === filters.needsParts) &&
    (!search ||
      matchesSearch(search, formatWorkOrderNumber(workOrder), workOrder.title, workOrder.locationName))
  );
}

/** A work order that has no number yet is the newest. */
export function compareWorkOrders(first: WorkOrder, second: WorkOrder, sort: WorkOrderSort): number {
  const oldestFirst = (first.number ?? Number.MAX_SAFE_INTEGER) - (second.number ?? Number.MAX_SAFE_INTEGER);
  if (sort === 'priority')
    return compareByPriorityDescending(first.priority, second.priority) || -oldestFirst;
  return sort === 'oldest' ? oldestFirst : -oldestFirst;
}
