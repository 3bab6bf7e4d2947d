import type { WriteContext } from '../../database/context.ts';

/** Returns the discrepancy that waits for a rejected or deleted work order, if there is one, to `triaged`. */
export async function reopenDiscrepancy(
  { database, airportId }: WriteContext,
  workOrderId: string,
): Promise<void> {
  await database
    .updateTable('discrepancies')
    .set({ status: 'triaged', workOrderId: null })
    .where('airportId', '=', airportId)
    .where('workOrderId', '=', workOrderId)
    .where('status', '=', 'converted')
    .execute();
}
