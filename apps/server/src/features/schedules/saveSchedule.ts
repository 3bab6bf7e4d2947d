import { DomainError } from '@airfield/domain/errors/DomainError';
import { hasPermission } from '@airfield/domain/members/permissions';
import { assertVersion } from '@airfield/domain/records/rules';
import { assertRruleOccurs } from '@airfield/domain/schedules/expandRrule';
import type { NewSchedule, Schedule, SchedulePatch } from '@airfield/domain/schedules/schemas';
import { difference, uniq } from 'es-toolkit/array';
import type { WriteContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { findMember } from '../members/queries.ts';
import { lockTemplate } from '../templates/queries.ts';
import { replaceFutureOccurrences } from './occurrences.ts';
import { getSchedule, lockSchedule } from './queries.ts';

async function assertSchedulable(context: WriteContext, templateId: string): Promise<void> {
  const { isArchived } = await lockTemplate(context, templateId);
  if (isArchived) throw new DomainError('template_archived', `templateId ${templateId} is archived`);
}

async function saveAssignees(
  context: WriteContext,
  scheduleId: string,
  oldIds: string[],
  newIds: string[],
): Promise<void> {
  const { database, airportId } = context;
  await database
    .deleteFrom('scheduleAssignees')
    .where('airportId', '=', airportId)
    .where('scheduleId', '=', scheduleId)
    .where(isAnyOf('assigneeId', difference(oldIds, newIds)))
    .execute();
  for (const assigneeId of uniq(difference(newIds, oldIds))) {
    const member = await findMember(context, assigneeId);
    if (!member?.isActive || !hasPermission(member, 'inspection:run')) {
      throw new DomainError(
        'invalid_assignee',
        `assigneeId ${assigneeId} is not an active member with permission inspection:run`,
      );
    }
    await database.insertInto('scheduleAssignees').values({ airportId, scheduleId, assigneeId }).execute();
  }
}

export async function createSchedule(
  context: WriteContext,
  { assigneeIds, ...fields }: NewSchedule,
): Promise<Schedule> {
  assertRruleOccurs(fields);
  await assertSchedulable(context, fields.templateId);

  const { id } = await context.database
    .insertInto('schedules')
    .values({ ...fields, airportId: context.airportId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await saveAssignees(context, id, [], assigneeIds);
  const schedule = await getSchedule(context, id);
  await replaceFutureOccurrences(context, schedule);
  return schedule;
}

export async function editSchedule(
  context: WriteContext,
  id: string,
  { assigneeIds, ...patch }: SchedulePatch,
): Promise<Schedule> {
  const oldSchedule = await lockSchedule(context, id);
  assertVersion(oldSchedule, patch.version);
  assertRruleOccurs({ ...oldSchedule, ...patch });
  if (patch.isPaused === false) await assertSchedulable(context, oldSchedule.templateId);

  await context.database.updateTable('schedules').set(patch).where(isRecord(context, id)).execute();
  if (assigneeIds) await saveAssignees(context, id, oldSchedule.assigneeIds, assigneeIds);
  const schedule = await getSchedule(context, id);
  await replaceFutureOccurrences(context, schedule);
  return schedule;
}
