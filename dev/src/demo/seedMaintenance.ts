import type { Meter } from '@airfield/domain/maintenance/meterSchemas';
import type { PmSchedule } from '@airfield/domain/maintenance/schemas';
import { getCategoryId } from '@airfield/server/features/categories/queries';
import { MAINTENANCE_RULES } from '@airfield/server/features/maintenance/timeBasedRules';
import type { DemoContext } from './demoContext.ts';
import { DEMO_METERS, DEMO_PM_SCHEDULES, type DemoPmSchedule } from './maintenance.ts';

const READING_COUNT = 8;
const READING_INTERVAL_DAYS = 10;

async function findAssetId({ server, main }: DemoContext, name: string): Promise<string> {
  const { id } = await server.services.database
    .selectFrom('assets')
    .select('id')
    .where('airportId', '=', main.id)
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return id;
}

/** Past services are written directly: a year of their work orders would bury the demo's own. */
async function seedHistory(
  demo: DemoContext,
  schedule: PmSchedule,
  { intervalDays, nextDueOffset, delays }: DemoPmSchedule,
): Promise<void> {
  const { id: scheduleId, title, scope, assetId, category, subCategory, estimatedCostCents } = schedule;
  const rows = delays.map((delay, index) => {
    const dueOffset = nextDueOffset - (index + 1) * intervalDays;
    return {
      airportId: demo.main.id,
      scheduleId,
      title,
      scope,
      assetId,
      subCategory,
      estimatedCostCents,
      status: 'completed' as const,
      dueDate: demo.getDate(dueOffset),
      completedOn: demo.getDate(dueOffset + delay),
    };
  });
  await demo.runAsSystem(demo.main, async (context) => {
    const categoryId = await getCategoryId(context, category);
    await context.database
      .insertInto('pmOccurrences')
      .values(rows.map((row) => ({ ...row, categoryId })))
      .execute();
  });
}

async function seedSchedule(demo: DemoContext, fields: DemoPmSchedule, meters: Meter[]): Promise<void> {
  const { manager, supervisor, maintenance, facilities } = demo.main;
  const assetId = await findAssetId(demo, fields.assetName);
  demo.setTime(Math.min(fields.nextDueOffset, -1), '00:05');
  const schedule = await manager.post<PmSchedule>('pm-schedules', {
    ...fields,
    assetId,
    nextDue: demo.getDate(fields.nextDueOffset),
    assigneeId: (fields.scope ? facilities : maintenance).userId,
    meterId: fields.meterThreshold ? meters.find((meter) => meter.assetId === assetId)?.id : null,
  });
  await seedHistory(demo, schedule, fields);
  if (!schedule.dueOccurrence) return;

  demo.setTime(fields.nextDueOffset + 1, '07:15');
  await supervisor.post(`work-orders/${schedule.dueOccurrence.workOrderId}/approve`, { version: 1 });
  for (const rule of MAINTENANCE_RULES) await demo.runAsSystem(demo.main, rule);
}

export async function seedMaintenance(demo: DemoContext): Promise<void> {
  const { manager, technician } = demo.main;
  demo.setTime(-380, '10:00');
  const meters = await Promise.all(
    DEMO_METERS.map(async (meter) => ({
      ...meter,
      ...(await manager.post<Meter>('meters', {
        ...meter,
        assetId: await findAssetId(demo, meter.assetName),
      })),
    })),
  );
  for (const fields of DEMO_PM_SCHEDULES) await seedSchedule(demo, fields, meters);

  for (let index = 0; index <= READING_COUNT; index++) {
    demo.setTime((index - READING_COUNT) * READING_INTERVAL_DAYS - 1, '15:30');
    await Promise.all(
      meters.map(({ id, firstReading, usagePerReading }) =>
        technician.post(`meters/${id}/read`, {
          reading: Math.round(firstReading + usagePerReading * (index + Math.sin(index * 1.7) * 0.4)),
        }),
      ),
    );
  }
}
