import { EXPORT_LIFETIME_DAYS } from '@airfield/domain/recordsExport/schemas';
import { addMinutes } from '@airfield/domain/time/airportTime';
import type { ServerRule } from '../../jobs/rule.ts';
import type { Services } from '../../services.ts';
import { EXPORT_TIMEOUT_MINUTES } from './runQueuedExports.ts';

async function deleteExpiredExports({ database, clock }: Services): Promise<void> {
  await database
    .deleteFrom('recordsExports')
    .where('createdAt', '<=', addMinutes(clock.getNow(), -EXPORT_LIFETIME_DAYS * 24 * 60))
    .execute();
}

/** An export that is still running after the timeout belongs to a process that was killed. */
async function failAbandonedExports({ database, clock }: Services): Promise<void> {
  await database
    .updateTable('recordsExports')
    .set({ status: 'failed' })
    .where('status', 'in', ['reading', 'writing_csv', 'writing_pdf'])
    .where('updatedAt', '<', addMinutes(clock.getNow(), -EXPORT_TIMEOUT_MINUTES))
    .execute();
}

export const RECORDS_EXPORT_RULES: ServerRule[] = [deleteExpiredExports, failAbandonedExports];
