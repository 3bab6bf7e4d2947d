import type {
  Meter,
  MeterPatch,
  MeterQuery,
  MeterReading,
  NewMeter,
} from '@airfield/domain/maintenance/meterSchemas';
import { hasScope } from '@airfield/domain/members/permissions';
import type { Page } from '@airfield/domain/records/pagination';
import { assertVersion } from '@airfield/domain/records/rules';
import { sql } from 'kysely';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import { selectCategoryName } from '../categories/expressions.ts';
import { getCategoryId } from '../categories/queries.ts';
import { assertNoDependents, deleteRecord } from '../records/deleteRecord.ts';
import { buildClassificationCondition } from './expressions.ts';
import type { MeterRow } from './tables.ts';

const RECENT_READING_COUNT = 24;

async function buildMeters({ database, airportId }: AirportContext, rows: MeterRow[]): Promise<Meter[]> {
  const { rows: readings } = await sql<MeterReading & { meterId: string }>`
    select readings.* from unnest(${rows.map((row) => row.id)}::uuid[]) target_id, lateral (
      select id, meter_id, reading, is_replacement, read_at, read_by from meter_readings
      where airport_id = ${airportId} and meter_id = target_id
      order by read_at desc, sequence_number desc limit ${RECENT_READING_COUNT}
    ) readings
  `.execute(database);
  const getReadings = groupRows(readings.reverse(), (reading) => reading.meterId);
  return rows.map((row) => ({ ...row, readings: getReadings(row.id) }));
}

export async function listMeters(context: AirportContext, query: MeterQuery): Promise<Page<Meter>> {
  const meters = context.database
    .selectFrom('meters')
    .selectAll()
    .select(selectCategoryName(context))
    .where('airportId', '=', context.airportId)
    .where(await buildClassificationCondition(context, query));
  const page = await fetchPage(meters, query, { columns: ['name', 'id'], direction: 'asc' });
  return { ...page, items: await buildMeters(context, page.items) };
}

export async function getMeter(context: AirportContext, id: string): Promise<Meter> {
  const rows = await context.database
    .selectFrom('meters')
    .selectAll()
    .select(selectCategoryName(context))
    .where(isRecord(context, id))
    .execute();
  return requireRow((await buildMeters(context, rows))[0], 'meter', id);
}

export async function lockMeter(context: WriteContext, id: string): Promise<Meter> {
  await lockRow(context, 'meters', id);
  return getMeter(context, id);
}

export async function createMeter(context: WriteContext, input: NewMeter): Promise<Meter> {
  const { category, ...columns } = input;
  const categoryId = await getCategoryId(context, category);

  const { id } = await context.database
    .insertInto('meters')
    .values({ ...columns, airportId: context.airportId, categoryId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getMeter(context, id);
}

export async function editMeter(context: WriteContext, id: string, patch: MeterPatch): Promise<Meter> {
  const meter = await lockMeter(context, id);
  assertVersion(meter, patch.version);
  const { category = meter.category, ...columns } = patch;
  const categoryId = await getCategoryId(context, category);

  await context.database
    .updateTable('meters')
    .set({ ...columns, categoryId })
    .where(isRecord(context, id))
    .execute();
  return getMeter(context, id);
}

export async function deleteMeter(context: WriteContext, id: string): Promise<void> {
  const meter = await lockMeter(context, id);
  const schedules = await context.database
    .selectFrom('pmSchedules')
    .select(['title', 'scope'])
    .where('airportId', '=', context.airportId)
    .where('meterId', '=', id)
    .execute();
  assertNoDependents(
    id,
    schedules.map(({ title, scope }) =>
      hasScope(context.membership, scope) ? `“${title}”` : 'a maintenance schedule',
    ),
  );

  await deleteRecord(context, 'meters', meter);
}
