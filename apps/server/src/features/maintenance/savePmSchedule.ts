import { assertValidTriggers } from '@airfield/domain/maintenance/rules';
import type {
  NewPmSchedule,
  PmSchedule,
  PmScheduleFields,
  PmSchedulePatch,
} from '@airfield/domain/maintenance/schemas';
import { assertScopeAccess } from '@airfield/domain/members/permissions';
import type { Scope } from '@airfield/domain/members/schemas';
import { assertVersion } from '@airfield/domain/records/rules';
import { addDays, getAirportDate } from '@airfield/domain/time/airportTime';
import { omit } from 'es-toolkit/object';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { getCategoryId } from '../categories/queries.ts';
import { assertAssignable } from '../members/queries.ts';
import { assertPartsInScope } from '../workOrders/childRows.ts';
import { getMeter } from './meters.ts';
import { getPmSchedule, lockPmSchedule } from './queries.ts';
import { raiseDueMaintenance } from './raiseDueMaintenance.ts';

type DerivedColumns = Pick<PmSchedule, 'nextDue' | 'meterBaseline'> & { categoryId: string };

/** Checks the schedule as it will be saved, and returns the columns that follow from its fields. */
async function validateSchedule(
  context: WriteContext,
  fields: Omit<NewPmSchedule, 'estimatedCostCents'>,
  previous?: PmSchedule,
): Promise<DerivedColumns> {
  const { scope = 'airfield', assigneeId, intervalDays, meterId } = fields;
  assertScopeAccess(context.membership, scope);
  assertValidTriggers(fields);
  if (fields.neededParts) await assertPartsInScope(context, fields.neededParts, scope);
  if (assigneeId && assigneeId !== previous?.assigneeId) await assertAssignable(context, assigneeId, scope);

  const categoryId = await getCategoryId(context, fields.category);
  const newMeter = meterId && meterId !== previous?.meterId ? await getMeter(context, meterId) : undefined;
  const firstDueDate = intervalDays
    ? addDays(getAirportDate(context.now, context.timezone), intervalDays)
    : null;
  return {
    categoryId,
    nextDue: fields.nextDue ?? firstDueDate,
    meterBaseline: newMeter?.totalUsage ?? previous?.meterBaseline ?? null,
  };
}

async function replaceParts(
  { database, airportId }: WriteContext,
  scheduleId: string,
  neededParts: PmScheduleFields['neededParts'],
): Promise<void> {
  await database
    .deleteFrom('pmScheduleParts')
    .where('airportId', '=', airportId)
    .where('scheduleId', '=', scheduleId)
    .execute();
  if (neededParts.length > 0)
    await database
      .insertInto('pmScheduleParts')
      .values(neededParts.map((part) => ({ ...part, airportId, scheduleId })))
      .execute();
}

/** Counts read the occurrence's scope, whereas lists and alerts read the schedule's. */
async function moveDueOccurrence(
  { database, airportId }: WriteContext,
  scheduleId: string,
  scope: Scope,
): Promise<void> {
  await database
    .updateTable('pmOccurrences')
    .set({ scope })
    .where('airportId', '=', airportId)
    .where('scheduleId', '=', scheduleId)
    .where('status', '=', 'due')
    .execute();
}

export async function createPmSchedule(context: WriteContext, input: NewPmSchedule): Promise<PmSchedule> {
  const { neededParts, ...columns } = omit(input, ['category']);
  const derivedColumns = await validateSchedule(context, input);

  const { id } = await context.database
    .insertInto('pmSchedules')
    .values({ ...columns, ...derivedColumns, airportId: context.airportId })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (neededParts) await replaceParts(context, id, neededParts);
  await raiseDueMaintenance(context, { id });
  return getPmSchedule(context, id);
}

export async function editPmSchedule(
  context: WriteContext,
  id: string,
  patch: PmSchedulePatch,
): Promise<PmSchedule> {
  const { neededParts, ...columns } = omit(patch, ['category']);
  const schedule = await lockPmSchedule(context, id);
  assertVersion(schedule, patch.version);
  const derivedColumns = await validateSchedule(context, { ...schedule, ...patch }, schedule);

  await context.database
    .updateTable('pmSchedules')
    .set({ ...columns, ...derivedColumns })
    .where(isRecord(context, id))
    .execute();
  if (neededParts) await replaceParts(context, id, neededParts);
  if (patch.scope) await moveDueOccurrence(context, id, patch.scope);
  await raiseDueMaintenance(context, { id });
  return getPmSchedule(context, id);
}
