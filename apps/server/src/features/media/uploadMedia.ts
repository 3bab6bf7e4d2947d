import type { IncomingMessage } from 'node:http';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { canAttachMedia } from '@airfield/domain/media/access';
import { getMediaKey, getMediaKind, MAX_MEDIA_COUNT } from '@airfield/domain/media/rules';
import type { Media, UploadQuery } from '@airfield/domain/media/schemas';
import { sql } from 'kysely';
import type { MemberContext, WriteContext } from '../../database/context.ts';
import { countRows } from '../../database/expressions.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { assertRecordAccess } from '../records/recordAccess.ts';
import { createThumbnail } from './createThumbnail.ts';
import type { MediaPaths, MediaStore } from './mediaStore.ts';
import { findMedia } from './queries.ts';
import { receiveFile } from './receiveFile.ts';

interface Upload extends UploadQuery {
  id: string;
  mime: string;
  body: IncomingMessage;
}

type FileProperties = Pick<Media, 'kind' | 'sizeBytes' | 'width' | 'height' | 'hasThumbnail'>;

async function assertAttachAccess(context: MemberContext, { entity, entityId }: Upload): Promise<void> {
  if (!entity || !entityId) return;
  await assertRecordAccess(context, entity, entityId);
  if (!canAttachMedia(context.membership, entity))
    throw new DomainError(
      'no_access',
      `role ${context.membership.role} may not attach media to entity ${entity}`,
    );
}

async function assertBelowMediaLimit(
  { database, airportId }: MemberContext,
  recordId: string,
): Promise<void> {
  const mediaCount = await countRows(
    database.selectFrom('media').where('airportId', '=', airportId).where('recordId', '=', recordId),
  );
  if (mediaCount >= MAX_MEDIA_COUNT)
    throw new DomainError('media_limit_reached', `record ${recordId} already has ${mediaCount} files`);
}

/** Throws if the upload is not allowed. Returns the stored media if the upload is a repeat. */
async function checkUpload(context: MemberContext, upload: Upload): Promise<Media | undefined> {
  const { id, entityId = null } = upload;
  await assertAttachAccess(context, upload);

  const storedMedia = await findMedia(context, id);
  if (storedMedia && (storedMedia.createdBy !== context.userId || storedMedia.recordId !== entityId))
    throw new DomainError('already_exists', `mediaId ${id} belongs to another record or uploader`);
  if (!storedMedia && entityId) await assertBelowMediaLimit(context, entityId);
  return storedMedia;
}

async function receiveUpload({ body, mime }: Upload, paths: MediaPaths): Promise<FileProperties> {
  const sizeBytes = await receiveFile(body, paths.filePath);
  const declaredKind = getMediaKind(mime);
  const photoSize = declaredKind === 'photo' ? await createThumbnail(paths) : null;
  if (photoSize) return { kind: 'photo', sizeBytes, hasThumbnail: true, ...photoSize };

  // A declared photo that cannot be decoded is kept as a plain file.
  const kind = declaredKind === 'video' ? 'video' : 'file';
  return { kind, sizeBytes, hasThumbnail: false, width: null, height: null };
}

async function insertMedia(
  context: WriteContext,
  upload: Upload,
  properties: FileProperties,
): Promise<Media> {
  const { database, airportId, userId, now } = context;
  const { id, entityId, fileName, mime, durationMs } = upload;
  const key = getMediaKey(airportId, id);
  // A pending deletion of the same key would otherwise unlink the new file.
  await database.deleteFrom('deletedMedia').where('key', '=', key).execute();
  return database
    .insertInto('media')
    .values({
      ...properties,
      airportId,
      id,
      key,
      recordId: entityId,
      fileName,
      mime,
      durationMs,
      createdAt: now,
      createdBy: userId,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Receives the body outside any transaction, so that a slow upload holds no database connection. */
export async function uploadMedia(
  context: MemberContext,
  mediaStore: MediaStore,
  upload: Upload,
): Promise<Media> {
  await checkUpload(context, upload);

  return mediaStore.withTemporaryPaths(async (temporaryPaths) => {
    const properties = await receiveUpload(upload, temporaryPaths);

    return runTransaction(
      context.database,
      { actorId: context.userId, now: context.now },
      async (database) => {
        const writeContext = { ...context, database };
        // Concurrent uploads to one record are checked against the limit in turn.
        await sql`select pg_advisory_xact_lock(hashtext('media'), hashtext(${upload.entityId ?? upload.id}))`.execute(
          database,
        );
        const storedMedia = await checkUpload(writeContext, upload);
        if (storedMedia) return storedMedia;

        const media = await insertMedia(writeContext, upload, properties);
        const paths = mediaStore.getPaths(media.key);
        await mediaStore.moveFile(temporaryPaths.filePath, paths.filePath);
        if (media.hasThumbnail) await mediaStore.moveFile(temporaryPaths.thumbnailPath, paths.thumbnailPath);
        return media;
      },
    );
  });
}
