import type { IncomingMessage } from 'node:http';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Media } from '@airfield/domain/media/schemas';
import type { MemberContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { requireRow } from '../../database/rows.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { createThumbnail } from './createThumbnail.ts';
import type { MediaStore } from './mediaStore.ts';
import { assertUploader, getReadableMedia } from './queries.ts';
import { receiveFile } from './receiveFile.ts';

/** The server decodes no video, so the uploader supplies a frame. A repeat keeps the first one. */
export async function uploadVideoThumbnail(
  context: MemberContext,
  mediaStore: MediaStore,
  id: string,
  body: IncomingMessage,
): Promise<Media> {
  const video = await getReadableMedia(context, id);
  assertUploader(context, video);
  if (video.kind !== 'video')
    throw new DomainError('invalid_input', `media ${id} has kind ${video.kind}; expected video`);
  if (video.hasThumbnail) return video;

  return mediaStore.withTemporaryPaths(async (temporaryPaths) => {
    await receiveFile(body, temporaryPaths.filePath);
    if (!(await createThumbnail(temporaryPaths)))
      throw new DomainError('invalid_input', 'the body is not a JPEG, PNG, WebP or GIF image');

    return runTransaction(
      context.database,
      { actorId: context.userId, now: context.now },
      async (database) => {
        const row = await database
          .updateTable('media')
          .set({ hasThumbnail: true })
          .where(isRecord(context, id))
          .returningAll()
          .executeTakeFirst();
        const media = requireRow(row, 'media', id);
        await mediaStore.moveFile(temporaryPaths.thumbnailPath, mediaStore.getPaths(media.key).thumbnailPath);
        return media;
      },
    );
  });
}
