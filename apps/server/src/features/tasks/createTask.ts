import type { NewTask, Task } from '@airfield/domain/tasks/schemas';
import type { WriteContext } from '../../database/context.ts';
import { assertAssignable } from '../members/queries.ts';
import { getTask } from './queries.ts';

export async function createTask(context: WriteContext, input: NewTask): Promise<Task> {
  if (input.assigneeId) await assertAssignable(context, input.assigneeId);

  const { id } = await context.database
    .insertInto('tasks')
    .values({ ...input, airportId: context.airportId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getTask(context, id);
}
