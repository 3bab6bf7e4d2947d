import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { getQuestions } from '@airfield/domain/forms/answers';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { DAILY_SELF_INSPECTION } from '@airfield/domain/templates/dailySelfInspection';
import type { Template } from '@airfield/domain/templates/schemas';
import { toLatLng } from './airfield/geometry.ts';
import type { DemoContext } from './demoContext.ts';
import { DEMO_DISCREPANCIES } from './discrepancies.ts';

const HISTORY_DAY_COUNT = 21;

async function runDailyInspection(
  demo: DemoContext,
  template: Template,
  dayOffset: number,
): Promise<Inspection> {
  const client = dayOffset % 3 === -1 ? demo.main.technician : demo.main.inspector;
  const findings = Object.values(DEMO_DISCREPANCIES).filter((finding) => finding.dayOffset === dayOffset);
  const { id, version } = await client.post<Inspection>('inspections', { templateId: template.id });

  demo.advanceMinutes(42 - 8 * findings.length);
  for (const finding of findings) {
    await client.post<Discrepancy>('discrepancies', {
      ...finding,
      ...toLatLng(finding.point),
      inspectionId: id,
    });
    demo.advanceMinutes(8);
  }
  const answers = getQuestions(template.fields).map(({ key }): [string, string] => [
    key,
    findings.some((finding) => finding.fieldKey === key) ? 'unsatisfactory' : 'satisfactory',
  ]);
  await client.patch(`inspections/${id}`, { version, answers: Object.fromEntries(answers) });
  return client.post(`inspections/${id}/submit`);
}

export async function seedInspections(demo: DemoContext): Promise<void> {
  demo.setTime(-HISTORY_DAY_COUNT - 1, '10:00');
  const template = await demo.main.manager.post<Template>('templates', DAILY_SELF_INSPECTION);

  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < 0; dayOffset++) {
    demo.setTime(dayOffset, '05:50');
    const { id, version } = await runDailyInspection(demo, template, dayOffset);
    demo.advanceMinutes(35);
    await demo.main.supervisor.post(`inspections/${id}/review`, { version });
  }
  demo.setMinutesAgo(48);
  await runDailyInspection(demo, template, 0);
  await demo.second.inspector.post('discrepancies', {
    description: 'Sand drifting across the service road',
    severity: 'low',
  });
}
