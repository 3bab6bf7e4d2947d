import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { NewSchedule, Schedule } from '@airfield/domain/schedules/schemas';
import type { NewTemplate } from '@airfield/domain/templates/schemas';
import type { TestAirport } from '../airports.ts';
import type { ApiClient } from '../apiClient.ts';
import { createTemplate } from './inspections.ts';

/** Daily at 06:00 for the field member, unless `fields` say otherwise. */
export async function createSchedule(
  airport: TestAirport,
  fields: Partial<NewSchedule> = {},
): Promise<Schedule> {
  return airport.supervisor.post('schedules', {
    templateId: fields.templateId ?? (await createTemplate(airport)).id,
    rrule: 'FREQ=DAILY',
    startDate: '2020-01-01',
    localTime: '06:00',
    assigneeIds: [airport.field.userId],
    ...fields,
  });
}

/** Returns a schedule's inspections, earliest first. */
export async function listOccurrences(
  airport: { supervisor: ApiClient },
  schedule: Schedule,
): Promise<Inspection[]> {
  return (
    await airport.supervisor.list<Inspection>(`inspections?scheduleId=${schedule.id}&limit=200`)
  ).reverse();
}

/** Schedules a new template, and returns its first occurrence. */
export async function createOccurrence(
  airport: TestAirport,
  templateFields: Partial<NewTemplate> = {},
): Promise<Inspection> {
  const template = await createTemplate(airport, templateFields);
  const [occurrence] = await listOccurrences(
    airport,
    await createSchedule(airport, { templateId: template.id }),
  );
  if (!occurrence) throw new Error(`the schedule of template ${template.id} has no occurrence`);
  return occurrence;
}
