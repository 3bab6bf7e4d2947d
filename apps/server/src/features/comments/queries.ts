import type { Comment } from '@airfield/domain/comments/schemas';
import type { AirportContext } from '../../database/context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { groupRows } from '../../database/rows.ts';

/** Returns a lookup of each record's comments, oldest first. */
export async function loadComments(
  { database, airportId }: AirportContext,
  recordIds: string[],
): Promise<(recordId: string) => Comment[]> {
  const comments = await database
    .selectFrom('comments')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('recordId', recordIds))
    .orderBy('createdAt')
    .execute();
  return groupRows(comments, (comment) => comment.recordId);
}
