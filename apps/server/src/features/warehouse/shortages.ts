import { getAirportDate } from '@airfield/domain/time/airportTime';
import { isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import type { AirportContext } from '../../database/context.ts';
import { lockRow } from '../../database/lockRow.ts';
import { buildParts, loadPart } from './queries.ts';

/** Opens or ends the shortage of a locked part. Opening one raises the low-stock alert. */
export async function updateShortage({ database, airportId }: AirportContext, part: Part): Promise<void> {
  if (part.usableQuantity < part.minQuantity) {
    await database
      .insertInto('stockShortages')
      .values({ airportId, partId: part.id, initialUsableQuantity: part.usableQuantity })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await database
      .deleteFrom('stockShortages')
      .where('airportId', '=', airportId)
      .where('partId', '=', part.id)
      .execute();
  }
}

/** Opens a shortage for each part that an expired lot has taken below its minimum. */
export async function detectExpiryShortages(context: AirportContext): Promise<void> {
  const { database, airportId } = context;
  const today = getAirportDate(context.now, context.timezone);
  const expiredPartIds = database
    .selectFrom('lots')
    .select('partId')
    .where('airportId', '=', airportId)
    .where('expiresOn', '<', today);
  const shortPartIds = database
    .selectFrom('stockShortages')
    .select('partId')
    .where('airportId', '=', airportId);
  const rows = await database
    .selectFrom('parts')
    .selectAll()
    .where('airportId', '=', airportId)
    .where('id', 'in', expiredPartIds)
    .where('id', 'not in', shortPartIds)
    .orderBy('id')
    .execute();

  const lowParts = (await buildParts(context, rows)).filter((part) => isLowStock(part, today));
  for (const { id } of lowParts) {
    // A receipt may have committed since the read, so read again under the lock.
    await lockRow(context, 'parts', id);
    await updateShortage(context, await loadPart(context, id));
  }
}
