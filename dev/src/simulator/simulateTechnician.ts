import { setTimeout as sleep } from 'node:timers/promises';
import type { Task } from '@airfield/domain/tasks/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { ApiClient } from '@airfield/testing/apiClient';

const STEP_INTERVAL_MS = 8000;
const STEP_COUNT = 8;

/** Works through the technician's tasks, and finishes any work order that is assigned to them meanwhile. */
export async function simulateTechnician(client: ApiClient): Promise<void> {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await sleep(STEP_INTERVAL_MS);
    const [workOrder] = await client.list<WorkOrder>('work-orders?status=in_progress');
    const [task] = await client.list<Task>('tasks?status=open,in_progress');

    if (workOrder) {
      await client.post(`work-orders/${workOrder.id}/submit`, {
        completionNote: 'Repaired, checked and swept clean.',
      });
      console.log(`Finished: ${workOrder.title}`);
    } else if (task) {
      const status = task.status === 'open' ? 'in_progress' : 'done';
      await client.patch(`tasks/${task.id}`, { version: task.version, status });
      console.log(`${status === 'done' ? 'Finished' : 'Started'}: ${task.title}`);
    }
  }
}
