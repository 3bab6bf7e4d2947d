import { DomainError } from '@airfield/domain/errors/DomainError';
import { canRemoveMedia, isMediaLocked, type MediaLockFields } from '@airfield/domain/media/access';
import type { MediaEntity } from '@airfield/domain/media/schemas';
import { sql } from 'kysely';
import type { WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { requireRow } from '../../database/rows.ts';
import type { RecordTableName } from '../../database/tables.ts';
import { getReadableMedia } from './queries.ts';

/** The entities for which `isMediaLocked` reads the record's fields. */
const LOCKABLE_TABLES: Partial<Record<MediaEntity, RecordTableName>> = {
  discrepancy: 'discrepancies',
  inspection: 'inspections',
  work_order: 'workOrders',
};

async function loadLockFields(
  context: WriteContext,
  entity: MediaEntity,
  id: string,
): Promise<MediaLockFields> {
  const table = LOCKABLE_TABLES[entity];
  if (!table) return {};
  // The row lock makes a concurrent submission wait until the removal has committed.
  const { rows } =
    await sql<MediaLockFields>`select * from ${sql.table(table)} where ${isRecord(context, id)} for share`.execute(
      context.database,
    );
  return requireRow(rows[0], entity, id);
}

export async function removeMedia(context: WriteContext, id: string): Promise<void> {
  const media = await getReadableMedia(context, id);
  const { entity, recordId } = media;
  if (entity && recordId) {
    if (!canRemoveMedia(context.membership, entity, media))
      throw new DomainError('no_access', `userId ${context.userId} may not remove media ${id}`);
    if (isMediaLocked(entity, await loadLockFields(context, entity, recordId)))
      throw new DomainError('media_locked', `${entity} ${recordId} is submitted, signed or retained`);
  }

  await context.database.deleteFrom('media').where(isRecord(context, id)).execute();
}
