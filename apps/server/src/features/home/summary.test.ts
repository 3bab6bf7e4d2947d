import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createTask } from '@airfield/testing/factories/tasks';
import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

it('counts what awaits a supervisor', async ({ airport }) => {
  await createTask(airport);
  await reportDiscrepancy(airport);
  await createWorkOrder(airport);

  expect(await airport.supervisor.get('summary')).toEqual({
    openTaskCount: 1,
    newDiscrepancyCount: 1,
    pendingApprovalCount: 1,
    overduePmCount: 0,
    unreadAlertCount: 2,
  });
});

it('counts nothing that the member cannot see', async ({ airport }) => {
  const lead = await airport.addMember({ role: 'maintenance', scopes: ['airfield'] });
  await createTask(airport);
  await reportDiscrepancy(airport);
  await createWorkOrder(airport, { scope: 'non_airfield' });

  expect(await lead.get('summary')).toMatchObject({
    openTaskCount: 0,
    newDiscrepancyCount: 0,
    pendingApprovalCount: 0,
  });
});
