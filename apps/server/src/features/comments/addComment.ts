import type { Comment, NewComment } from '@airfield/domain/comments/schemas';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { assertRecordAccess } from '../records/recordAccess.ts';

export async function addComment(context: WriteContext, input: NewComment): Promise<Comment> {
  await assertRecordAccess(context, input.entity, input.entityId);

  return context.database
    .insertInto('comments')
    .values({
      airportId: context.airportId,
      id: input.id,
      recordId: input.entityId,
      authorId: context.userId,
      body: input.body,
      createdAt: getPerformedAt(context, input),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
