import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Media, MediaEntity } from '@airfield/domain/media/schemas';
import type { AirportContext, MemberContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import { assertAudienceAccess, findRecordAudiences } from '../records/recordAccess.ts';
import type { MediaRow } from './tables.ts';

/** Returns a lookup of each record's media, oldest first. */
export async function loadMedia(
  { database, airportId }: AirportContext,
  recordIds: string[],
): Promise<(recordId: string) => Media[]> {
  const media = await database
    .selectFrom('media')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isAnyOf('recordId', recordIds))
    .orderBy('sequenceNumber')
    .execute();
  return groupRows(media, (row) => row.recordId);
}

export function findMedia(context: AirportContext, id: string): Promise<MediaRow | undefined> {
  return context.database.selectFrom('media').selectAll().where(isRecord(context, id)).executeTakeFirst();
}

export function assertUploader({ userId }: MemberContext, media: Media): void {
  if (media.createdBy !== userId)
    throw new DomainError('no_access', `userId ${userId} did not upload media ${media.id}`);
}

/** Returns a file that the member may read. `entity` is null for a file without a record. */
export async function getReadableMedia(
  context: MemberContext,
  id: string,
): Promise<MediaRow & { entity: MediaEntity | null }> {
  const media = requireRow(await findMedia(context, id), 'media', id);
  if (media.recordId === null) {
    assertUploader(context, media);
    return { ...media, entity: null };
  }
  const { entity, audiences } = requireRow(await findRecordAudiences(context, media.recordId), 'media', id);
  assertAudienceAccess(context, ...audiences);
  return { ...media, entity: entity as MediaEntity };
}
