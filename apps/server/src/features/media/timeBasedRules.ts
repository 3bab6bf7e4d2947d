import { addMinutes } from '@airfield/domain/time/airportTime';
import type { ServerRule } from '../../jobs/rule.ts';
import type { Services } from '../../services.ts';
import { unlinkDeletedMedia } from './fileCleanup.ts';

const PRIVATE_MEDIA_LIFETIME_MINUTES = 24 * 60;

async function deleteExpiredMedia({ database, clock }: Services): Promise<void> {
  await database
    .deleteFrom('media')
    .where('recordId', 'is', null)
    .where('createdAt', '<=', addMinutes(clock.getNow(), -PRIVATE_MEDIA_LIFETIME_MINUTES))
    .execute();
}

function deleteStaleTemporaryFiles({ mediaStore }: Services): Promise<void> {
  return mediaStore.deleteStaleTemporaryFiles();
}

export const MEDIA_RULES: ServerRule[] = [deleteExpiredMedia, unlinkDeletedMedia, deleteStaleTemporaryFiles];
