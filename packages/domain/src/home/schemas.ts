import { z } from 'zod';

export const summarySchema = z.object({
  openTaskCount: z.int(),
  newDiscrepancyCount: z.int(),
  pendingApprovalCount: z.int(),
  overduePmCount: z.int(),
  unreadAlertCount: z.int(),
});
export type Summary = z.infer<typeof summarySchema>;
