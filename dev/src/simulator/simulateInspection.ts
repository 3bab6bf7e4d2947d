import { setTimeout as sleep } from 'node:timers/promises';
import { getQuestions } from '@airfield/domain/forms/answers';
import type { Answer, FormField } from '@airfield/domain/forms/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { Template } from '@airfield/domain/templates/schemas';
import type { ApiClient } from '@airfield/testing/apiClient';
import { toLatLng, toPosition } from '../demo/airfield/geometry.ts';
import type { DemoDiscrepancy } from '../demo/discrepancies.ts';
import { attachPicture, type PictureName } from '../demo/pictures/attachPicture.ts';

const ANSWER_INTERVAL_MS = 1200;

const DISCREPANCIES: (DemoDiscrepancy & { picture: PictureName })[] = [
  {
    fieldKey: 'pavement_cracks_spalls_heaves',
    description: 'Slab corner breaking up',
    severity: 'high',
    point: [460, 80],
    picture: 'cracks',
  },
  {
    fieldKey: 'markings_holding_position',
    description: 'Holding position marking peeling',
    severity: 'medium',
    point: [510, -524],
    picture: 'wornMarking',
  },
  {
    fieldKey: 'taxiways_centerline_lights',
    description: 'Two centerline lights out',
    severity: 'low',
    point: [-1300, 430],
    picture: 'edgeLights',
  },
  {
    fieldKey: 'taxiways_lighted_signs',
    description: 'Holding position sign dark',
    severity: 'high',
    point: [510, -524],
    picture: 'holdSign',
  },
];

/** Starts the member's earliest scheduled inspection, or else an unscheduled one. */
async function startNextInspection(client: ApiClient): Promise<Inspection> {
  const occurrences = await client.list<Inspection>('inspections?status=scheduled&limit=200');
  const occurrence = occurrences.findLast(
    ({ assigneeIds }) => assigneeIds.length === 0 || assigneeIds.includes(client.userId),
  );
  if (occurrence) return client.post(`inspections/${occurrence.id}/start`);

  const templates = await client.list<Template>('templates');
  return client.post('inspections', { templateId: templates.find(({ part139 }) => part139)?.id });
}

async function createAnswer(client: ApiClient, inspection: Inspection, field: FormField): Promise<Answer> {
  switch (field.type) {
    case 'condition':
      return 'satisfactory';
    case 'yes_no':
      return true;
    case 'number':
      return 12;
    case 'date':
      return inspection.dueAt.slice(0, 10);
    case 'photo':
    case 'annotation':
      return (await attachPicture(client, 'inspection', inspection.id, 'windsock')).id;
    case 'location':
      return { type: 'Point', coordinates: toPosition([460, 80]) };
    case 'line_drawing':
      return { type: 'LineString', coordinates: [toPosition([-400, 430]), toPosition([200, 430])] };
    default:
      return field.options?.[0] ?? 'Nothing further to report.';
  }
}

export async function simulateInspection(client: ApiClient): Promise<void> {
  let inspection = await startNextInspection(client);
  console.log(`${client.tokens.user.name} started: ${inspection.name}`);

  for (const field of getQuestions(inspection.fields)) {
    await sleep(ANSWER_INTERVAL_MS);
    const discrepancy = DISCREPANCIES.find(({ fieldKey }) => fieldKey === field.key);
    inspection = await client.patch(`inspections/${inspection.id}`, {
      version: inspection.version,
      answers: {
        [field.key]: discrepancy ? 'unsatisfactory' : await createAnswer(client, inspection, field),
      },
    });
    if (discrepancy) {
      const { id } = await client.post<{ id: string }>('discrepancies', {
        ...discrepancy,
        ...toLatLng(discrepancy.point),
        inspectionId: inspection.id,
      });
      await attachPicture(client, 'discrepancy', id, discrepancy.picture);
      console.log(`Reported: ${discrepancy.description}`);
    }
  }
  await client.post(`inspections/${inspection.id}/submit`);
  console.log(`Submitted: ${inspection.name}`);
}
