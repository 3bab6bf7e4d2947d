import { getAirportDate } from '@airfield/domain/time/airportTime';
import { isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { sql } from 'kysely';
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

/** The bulk form of updateShortage. A part that has no movements has no shortage. */
export async function updateShortages(context: AirportContext, partIds: string[]): Promise<void> {
  const { database, airportId } = context;
  const today = getAirportDate(context.now, context.timezone);
  // Aggregating a union needs no join, whose plan would rest on statistics from before the bulk write.
  await sql`
    with levels as (
      select part_id, sum(quantity) as usable_quantity, sum(quantity) < sum(min_quantity) as is_short
      from (
        select id as part_id, min_quantity, 0 as quantity, false as is_movement
        from parts where airport_id = ${airportId} and id = any(${partIds})
        union all
        select part_id, null, quantity, false
        from lots where airport_id = ${airportId} and (expires_on is null or expires_on >= ${today})
        union all
        select part_id, null, 0, true from stock_movements where airport_id = ${airportId}
      ) as entries
      group by part_id
      having bool_or(is_movement) and count(min_quantity) > 0
    ), ended_shortages as (
      delete from stock_shortages
      where airport_id = ${airportId} and part_id in (select part_id from levels where not is_short)
    )
    insert into stock_shortages (airport_id, part_id, initial_usable_quantity)
    select ${airportId}, part_id, usable_quantity from levels where is_short
    on conflict do nothing
  `.execute(database);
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
