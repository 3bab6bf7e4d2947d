import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Meter, NewReading } from '@airfield/domain/maintenance/meterSchemas';
import { sql } from 'kysely';
import { getPerformedAt, type WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { getMeter, lockMeter } from './meters.ts';
import { raiseDueMaintenance } from './raiseDueMaintenance.ts';

/** Offline readings can arrive out of order, so a reading is compared with the one taken before it. */
async function assertNotLower(
  { database, airportId }: WriteContext,
  meterId: string,
  reading: number,
  readAt: string,
): Promise<void> {
  const previous = await database
    .selectFrom('meterReadings')
    .select('reading')
    .where('airportId', '=', airportId)
    .where('meterId', '=', meterId)
    .where('readAt', '<=', readAt)
    .orderBy('readAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (previous && reading < previous.reading) {
    throw new DomainError(
      'reading_too_low',
      `reading ${reading} is below the previous reading ${previous.reading} and isReplacement is not true`,
      { parameters: { previousReading: previous.reading } },
    );
  }
}

export async function addMeterReading(
  context: WriteContext,
  meterId: string,
  { performedAt, ...fields }: NewReading,
): Promise<Meter> {
  const { database, airportId, userId } = context;
  const readAt = getPerformedAt(context, { performedAt });
  await lockMeter(context, meterId);
  if (!fields.isReplacement) await assertNotLower(context, meterId, fields.reading, readAt);

  await database
    .insertInto('meterReadings')
    .values({ ...fields, airportId, meterId, readAt, readBy: userId })
    .execute();
  await database
    .updateTable('meters')
    .set({ totalUsage: sql`get_meter_usage(airport_id, id, 'infinity')` })
    .where(isRecord(context, meterId))
    .execute();
  await raiseDueMaintenance(context, { meterId });
  return getMeter(context, meterId);
}
