import type { Answers } from '@airfield/domain/forms/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { NewSchedule, Schedule } from '@airfield/domain/schedules/schemas';
import { buildConditionSection, DAILY_SELF_INSPECTION } from '@airfield/domain/templates/dailySelfInspection';
import type { Template, TemplateFields } from '@airfield/domain/templates/schemas';
import { ASSET_CHECK, NIGHT_LIGHTING_CHECK } from '@airfield/domain/templates/starterTemplates';
import { toAirportTime } from '@airfield/domain/time/airportTime';
import { createOccurrences, markMissedInspections } from '@airfield/server/features/schedules/timeBasedRules';
import type { ApiClient } from '@airfield/testing/apiClient';
import { findDemoAsset } from './airfield/findDemoAsset.ts';
import { toLatLng } from './airfield/geometry.ts';
import type { DemoContext } from './demoContext.ts';
import { DEMO_DISCREPANCIES } from './discrepancies.ts';
import { fillConditions } from './inspections/fillConditions.ts';
import { buildFuelFarmAnswers, FUEL_FARM_INSPECTION } from './inspections/fuelFarm.ts';

const HISTORY_DAY_COUNT = 21;
const EARLIEST_DUE_HOUR = 7;

const APRON_WALK: TemplateFields = {
  name: 'Apron safety walk',
  inspectionType: 'continuous',
  part139: false,
  fields: [
    ...buildConditionSection('Stands', [
      'Debris',
      'Spills',
      'Lead-in lines',
      'Jet bridges',
      'Chocks and cones',
    ]),
    ...buildConditionSection('Equipment', ['Parked in its boxes', 'Extinguishers', 'FOD bins']),
  ],
};

/** Returns a time of day that is still ahead, so that today's inspections are on time at any hour. */
function getUpcomingDueTime({ server, main }: DemoContext): string {
  const dueHour = Math.max(EARLIEST_DUE_HOUR, toAirportTime(server.clock.getNow(), main.timezone).hour + 2);
  return dueHour < 24 ? `${String(dueHour).padStart(2, '0')}:00` : '23:59';
}

async function scheduleTemplate(
  demo: DemoContext,
  templateFields: TemplateFields,
  startDayOffset: number,
  fields: Pick<NewSchedule, 'localTime'> & Partial<NewSchedule>,
): Promise<Schedule> {
  const { manager, inspector, technician } = demo.main;
  demo.setTime(startDayOffset - 1, '10:00');
  const template = await manager.post<Template>('templates', templateFields);
  return manager.post('schedules', {
    templateId: template.id,
    rrule: 'FREQ=DAILY',
    startDate: demo.getDate(startDayOffset),
    assigneeIds: [inspector.userId, technician.userId],
    ...fields,
  });
}

async function startOccurrence(client: ApiClient, schedule: Schedule, date: string): Promise<Inspection> {
  const [occurrence] = await client.list<Inspection>(`inspections?scheduleId=${schedule.id}&dueDate=${date}`);
  return client.post(`inspections/${occurrence?.id}/start`);
}

async function submitAnswers(
  client: ApiClient,
  { id, version }: Inspection,
  answers: Answers,
): Promise<Inspection> {
  await client.patch(`inspections/${id}`, { version, answers });
  return client.post(`inspections/${id}/submit`);
}

async function runDailyInspection(
  demo: DemoContext,
  schedule: Schedule,
  dayOffset: number,
): Promise<Inspection> {
  const client = dayOffset % 3 === -1 ? demo.main.technician : demo.main.inspector;
  const discrepancies = Object.values(DEMO_DISCREPANCIES).filter(
    (discrepancy) => discrepancy.dayOffset === dayOffset,
  );
  await demo.runAsSystem(demo.main, createOccurrences);
  const inspection = await startOccurrence(client, schedule, demo.getDate(dayOffset));

  demo.advanceMinutes(42 - 8 * discrepancies.length);
  for (const discrepancy of discrepancies) {
    const asset =
      'asset' in discrepancy
        ? await findDemoAsset(demo.main, discrepancy.asset.layer, discrepancy.asset.title)
        : null;
    await client.post('discrepancies', {
      ...discrepancy,
      ...toLatLng(discrepancy.point),
      inspectionId: inspection.id,
      assetId: asset?.id,
    });
    demo.advanceMinutes(8);
  }
  const unsatisfactoryKeys = discrepancies.map(({ fieldKey }) => fieldKey);
  return submitAnswers(client, inspection, fillConditions(inspection.fields, unsatisfactoryKeys));
}

async function seedDailyInspections(demo: DemoContext, localTime: string): Promise<void> {
  const schedule = await scheduleTemplate(demo, DAILY_SELF_INSPECTION, -HISTORY_DAY_COUNT, { localTime });
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < 0; dayOffset++) {
    demo.setTime(dayOffset, '05:50');
    const { id, version } = await runDailyInspection(demo, schedule, dayOffset);
    demo.advanceMinutes(35);
    await demo.main.supervisor.post(`inspections/${id}/review`, { version });
  }
  demo.setMinutesAgo(48);
  await runDailyInspection(demo, schedule, 0);
}

/** The check of three nights ago was missed. */
async function seedNightChecks(demo: DemoContext): Promise<void> {
  const { night, inspector, manager } = demo.main;
  const schedule = await scheduleTemplate(demo, NIGHT_LIGHTING_CHECK, -4, {
    localTime: '22:00',
    assigneeIds: [night.userId, inspector.userId],
  });
  for (const dayOffset of [-4, -2, -1]) {
    demo.setTime(dayOffset, '20:40');
    const inspection = await startOccurrence(night, schedule, demo.getDate(dayOffset));
    const { id, version } = await submitAnswers(night, inspection, fillConditions(inspection.fields));
    demo.advanceMinutes(15);
    await manager.post(`inspections/${id}/review`, { version });
  }
  demo.setTime(-2, '22:00');
  await demo.runAsSystem(demo.main, markMissedInspections);
}

async function seedFuelFarmInspection(demo: DemoContext): Promise<void> {
  const { technician } = demo.main;
  const schedule = await scheduleTemplate(demo, FUEL_FARM_INSPECTION, -1, {
    rrule: 'FREQ=WEEKLY',
    localTime: '15:00',
    assigneeIds: [technician.userId],
  });
  demo.setTime(-1, '14:20');
  const inspection = await startOccurrence(technician, schedule, demo.getDate(-1));
  const answers = await buildFuelFarmAnswers(technician, inspection.id, demo.getDate(-75));
  await submitAnswers(technician, inspection, { ...fillConditions(inspection.fields), ...answers });
}

async function seedRunningInspection(demo: DemoContext, localTime: string): Promise<void> {
  const { technician } = demo.main;
  const schedule = await scheduleTemplate(demo, APRON_WALK, 0, {
    rrule: 'FREQ=DAILY;INTERVAL=3',
    localTime,
    assigneeIds: [technician.userId],
  });
  demo.setMinutesAgo(12);
  const { id, version, fields } = await startOccurrence(technician, schedule, demo.getDate(0));
  await technician.patch(`inspections/${id}`, {
    version,
    answers: fillConditions(fields.filter(({ key }) => key.startsWith('stands'))),
  });
}

export async function seedInspections(demo: DemoContext): Promise<void> {
  const dueTime = getUpcomingDueTime(demo);
  await seedDailyInspections(demo, dueTime);
  await seedNightChecks(demo);
  await seedFuelFarmInspection(demo);
  await seedRunningInspection(demo, dueTime);
  await demo.runAsSystem(demo.main, createOccurrences);
  await demo.main.manager.post('templates', ASSET_CHECK);
  await demo.second.inspector.post('discrepancies', {
    description: 'Sand drifting across the service road',
    severity: 'low',
  });
}
