import { assertPermission } from '@airfield/domain/members/permissions';
import { assertVersion } from '@airfield/domain/records/rules';
import type { Task, TaskPatch } from '@airfield/domain/tasks/schemas';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { assertAssignable } from '../members/queries.ts';
import { getTask, lockTask } from './queries.ts';

export async function editTask(context: WriteContext, id: string, patch: TaskPatch): Promise<Task> {
  const task = await lockTask(context, id);
  assertVersion(task, patch.version);
  if (patch.assigneeId !== undefined && patch.assigneeId !== task.assigneeId) {
    assertPermission(context.membership, 'task:write');
    if (patch.assigneeId) await assertAssignable(context, patch.assigneeId);
  }

  await context.database.updateTable('tasks').set(patch).where(isRecord(context, id)).execute();
  return getTask(context, id);
}
