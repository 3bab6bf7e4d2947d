import { newTaskSchema, taskPatchSchema, taskQuerySchema, taskSchema } from '@airfield/domain/tasks/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { createTask } from './createTask.ts';
import { editTask } from './editTask.ts';
import { getTask, listTasks, lockTask } from './queries.ts';

export function registerTaskRoutes(server: Server): void {
  server.get('/tasks', describeList('task:update', taskQuerySchema, taskSchema), ({ memberContext, query }) =>
    listTasks(memberContext, query),
  );

  server.get('/tasks/:id', describeRead('task:update', taskSchema), ({ memberContext, params }) =>
    getTask(memberContext, params.id),
  );

  server.post('/tasks', describeCreate('task:write', newTaskSchema, taskSchema), ({ body }, reply) =>
    runWrite(reply, (context) => createTask(context, body)),
  );

  server.patch(
    '/tasks/:id',
    describeUpdate('task:update', taskPatchSchema, taskSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editTask(context, params.id, body)),
  );

  server.delete('/tasks/:id', describeDelete('task:write'), ({ params }, reply) =>
    runWrite(reply, async (context) => deleteRecord(context, 'tasks', await lockTask(context, params.id))),
  );
}
