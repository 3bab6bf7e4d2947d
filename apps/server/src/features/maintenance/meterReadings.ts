import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertReadingRemovable } from '@airfield/domain/maintenance/meterRules';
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

async function updateTotalUsage(context: WriteContext, meterId: string): Promise<void> {
  await context.database
    .updateTable('meters')
    .set({ totalUsage: sql`get_meter_usage(airport_id, id, 'infinity')` })
    .where(isRecord(context, meterId))
    .execute();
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
  await updateTotalUsage(context, meterId);
  await raiseDueMaintenance(context, { meterId });
  return getMeter(context, meterId);
}

/** Takes back a mistyped reading. A work order that it raised remains. */
export async function removeMeterReading(
  context: WriteContext,
  meterId: string,
  readingId: string,
): Promise<Meter> {
  const { database, airportId } = context;
  await lockMeter(context, meterId);
  const { readings } = await getMeter(context, meterId);
  assertReadingRemovable(context.membership, readings, readingId);

  await database.deleteFrom('meterReadings').where(isRecord(context, readingId)).execute();
  await updateTotalUsage(context, meterId);
  const meter = await getMeter(context, meterId);
  // A baseline that was taken from the removed reading would postpone the next service by the error.
  await database
    .updateTable('pmSchedules')
    .set({ meterBaseline: meter.totalUsage })
    .where('airportId', '=', airportId)
    .where('meterId', '=', meterId)
    .where('meterBaseline', '>', meter.totalUsage)
    .execute();
  return meter;
}
