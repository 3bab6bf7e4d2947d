import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Page } from '@airfield/domain/records/pagination';
import { assertVersion } from '@airfield/domain/records/rules';
import type { ActionInput } from '@airfield/domain/records/schemas';
import {
  canAcknowledgeNote,
  canEditNote,
  getDefaultShiftStart,
  isShiftOrdered,
  SHIFT_ORDER_MESSAGE,
  type Shift,
} from '@airfield/domain/wildlife/handoverRules';
import type {
  HandoverNote,
  HandoverNotePatch,
  NewHandoverNote,
} from '@airfield/domain/wildlife/handoverSchemas';
import { getRecentPeriodStart } from '@airfield/domain/wildlife/rules';
import type { RecentPageQuery } from '@airfield/domain/wildlife/schemas';
import { getPerformedAt, type AirportContext, type WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';

export function listHandoverNotes(
  { database, airportId, now }: AirportContext,
  query: RecentPageQuery,
): Promise<Page<HandoverNote>> {
  let notes = database.selectFrom('handoverNotes').selectAll().where('airportId', '=', airportId);
  if (query.recentOnly) notes = notes.where('shiftEnd', '>=', getRecentPeriodStart(now));
  return fetchPage(notes, query, { columns: ['shiftEnd', 'id'], direction: 'desc' });
}

export async function getHandoverNote(context: AirportContext, id: string): Promise<HandoverNote> {
  const note = await context.database
    .selectFrom('handoverNotes')
    .selectAll()
    .where(isRecord(context, id))
    .executeTakeFirst();
  return requireRow(note, 'handover_note', id);
}

export async function lockHandoverNote(context: WriteContext, id: string): Promise<HandoverNote> {
  await lockRow(context, 'handoverNotes', id);
  return getHandoverNote(context, id);
}

function updateNote(context: WriteContext, id: string, fields: Partial<HandoverNote>): Promise<HandoverNote> {
  return context.database
    .updateTable('handoverNotes')
    .set(fields)
    .where(isRecord(context, id))
    .returningAll()
    .executeTakeFirstOrThrow();
}

function assertShiftOrdered(shift: Shift): void {
  if (!isShiftOrdered(shift)) {
    throw new DomainError(
      'invalid_input',
      `shiftEnd ${shift.shiftEnd} is not after shiftStart ${shift.shiftStart}`,
      {
        errors: { shiftEnd: SHIFT_ORDER_MESSAGE },
      },
    );
  }
}

export function createHandoverNote(
  { database, airportId, userId }: WriteContext,
  input: NewHandoverNote,
): Promise<HandoverNote> {
  const fields = { shiftStart: getDefaultShiftStart(input.shiftEnd), ...input };
  assertShiftOrdered(fields);

  return database
    .insertInto('handoverNotes')
    .values({ ...fields, airportId, authorId: userId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function editHandoverNote(
  context: WriteContext,
  id: string,
  patch: HandoverNotePatch,
): Promise<HandoverNote> {
  const note = await lockHandoverNote(context, id);
  if (note.acknowledgedAt)
    throw new DomainError('invalid_status', `handover note ${id} was acknowledged at ${note.acknowledgedAt}`);
  if (!canEditNote(note, context.userId))
    throw new DomainError('no_access', `userId ${context.userId} is not the author of handover note ${id}`);
  assertVersion(note, patch.version);
  assertShiftOrdered({ ...note, ...patch });

  return updateNote(context, id, patch);
}

/** The first acknowledgement stands; a later one, such as one made offline, changes nothing. */
export async function acknowledgeHandoverNote(
  context: WriteContext,
  id: string,
  input: ActionInput,
): Promise<HandoverNote> {
  const note = await lockHandoverNote(context, id);
  if (note.acknowledgedAt) return note;
  if (!canAcknowledgeNote(note, context.userId))
    throw new DomainError('no_access', `userId ${context.userId} is the author of handover note ${id}`);
  assertVersion(note, input.version);

  return updateNote(context, id, {
    acknowledgedBy: context.userId,
    acknowledgedAt: getPerformedAt(context, input),
  });
}
