import { hasPermission } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import { ACTIVE_TASK_STATUSES, type Task, type TaskQuery } from '@airfield/domain/tasks/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { AirportContext, MemberContext, WriteContext } from '../../database/context.ts';
import { countRows, isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import type { Tables } from '../../database/tables.ts';
import { loadComments } from '../comments/queries.ts';
import { loadMedia } from '../media/queries.ts';
import { assertAudienceAccess } from '../records/recordAccess.ts';
import { matchesSearch } from '../search/matchesSearch.ts';
import type { TaskRow } from './tables.ts';

function selectVisibleTasks({
  database,
  airportId,
  membership,
}: MemberContext): SelectQueryBuilder<Tables, 'tasks', object> {
  const tasks = database.selectFrom('tasks').where('airportId', '=', airportId);
  return hasPermission(membership, 'task:write') ? tasks : tasks.where('assigneeId', '=', membership.userId);
}

async function buildTasks(context: AirportContext, rows: TaskRow[]): Promise<Task[]> {
  const ids = rows.map((row) => row.id);
  const getComments = await loadComments(context, ids);
  const getMedia = await loadMedia(context, ids);
  return rows.map((row) => ({ ...row, comments: getComments(row.id), media: getMedia(row.id) }));
}

export async function listTasks(context: MemberContext, query: TaskQuery): Promise<Page<Task>> {
  let tasks = selectVisibleTasks(context).selectAll();
  if (query.status) tasks = tasks.where(isAnyOf('status', query.status));
  if (query.search) tasks = tasks.where(matchesSearch(query.search));
  if (query.assigneeId) tasks = tasks.where('assigneeId', '=', query.assigneeId);
  if (query.updatedSince) tasks = tasks.where('updatedAt', '>=', query.updatedSince);

  const page = await fetchPage(tasks, query, { columns: ['createdAt', 'id'], direction: 'desc' });
  return { ...page, items: await buildTasks(context, page.items) };
}

export function countOpenTasks(context: MemberContext): Promise<number> {
  return countRows(selectVisibleTasks(context).where(isAnyOf('status', ACTIVE_TASK_STATUSES)));
}

export async function getTask(context: MemberContext, id: string): Promise<Task> {
  const rows = await context.database.selectFrom('tasks').selectAll().where(isRecord(context, id)).execute();
  const task = requireRow((await buildTasks(context, rows))[0], 'task', id);
  assertAudienceAccess(context, { entity: 'task', scope: null, ownerIds: [task.assigneeId] });
  return task;
}

export async function lockTask(context: WriteContext, id: string): Promise<Task> {
  await lockRow(context, 'tasks', id);
  return getTask(context, id);
}
