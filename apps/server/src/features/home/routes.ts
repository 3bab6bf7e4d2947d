import { summarySchema, type Summary } from '@airfield/domain/home/schemas';
import type { MemberContext } from '../../database/context.ts';
import type { Server } from '../../http/fastifyTypes.ts';
import { airportParamsSchema } from '../../http/routeOptions.ts';
import { countUnreadAlerts } from '../alerts/queries.ts';
import { countNewDiscrepancies } from '../discrepancies/queries.ts';
import { countOverduePm } from '../maintenance/queries.ts';
import { countOpenTasks } from '../tasks/queries.ts';
import { countPendingApprovals } from '../workOrders/queries.ts';

async function getSummary(context: MemberContext): Promise<Summary> {
  const [openTaskCount, newDiscrepancyCount, pendingApprovalCount, overduePmCount, unreadAlertCount] =
    await Promise.all([
      countOpenTasks(context),
      countNewDiscrepancies(context),
      countPendingApprovals(context),
      countOverduePm(context),
      countUnreadAlerts(context),
    ]);
  return { openTaskCount, newDiscrepancyCount, pendingApprovalCount, overduePmCount, unreadAlertCount };
}

export function registerHomeRoutes(server: Server): void {
  server.get(
    '/summary',
    {
      config: { permission: 'airport:read' },
      schema: { params: airportParamsSchema, response: { 200: summarySchema } },
    },
    ({ memberContext }) => getSummary(memberContext),
  );
}
