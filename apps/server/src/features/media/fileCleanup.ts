import type { Server } from '../../http/fastifyTypes.ts';
import type { Services } from '../../services.ts';

/** Unlinks the files of deleted media rows. After a failure, the keys remain for the next call. */
export async function unlinkDeletedMedia({ database, mediaStore }: Services): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const rows = await transaction.deleteFrom('deletedMedia').returning('key').execute();
    for (const { key } of rows) await mediaStore.deleteFiles(key);
  });
}

/** Any deletion can cascade to media, so each one unlinks the files before it answers. */
export function registerFileCleanup(server: Server): void {
  server.addHook('onSend', (request, reply, _payload, done) => {
    if (request.method !== 'DELETE' || reply.statusCode >= 300) return done();
    void unlinkDeletedMedia(server.services)
      .catch((error: unknown) => request.log.error({ err: error }, 'unlinkDeletedMedia failed'))
      .then(() => done());
  });
}
