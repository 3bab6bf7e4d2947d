import { setTimeout as sleep } from 'node:timers/promises';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import { getQuestions } from '@airfield/domain/forms/answers';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { DAILY_SELF_INSPECTION } from '@airfield/domain/templates/dailySelfInspection';
import type { Template } from '@airfield/domain/templates/schemas';
import type { ApiClient } from '@airfield/testing/apiClient';
import { toLatLng } from '../demo/airfield/geometry.ts';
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
    fieldKey: 'lighting_taxiway',
    description: 'Two centerline lights out',
    severity: 'low',
    point: [-1300, 430],
    picture: 'edgeLights',
  },
];

export async function simulateInspection(client: ApiClient): Promise<void> {
  const templates = await client.list<Template>('templates');
  let inspection = await client.post<Inspection>('inspections', {
    templateId: templates.find(({ name }) => name === DAILY_SELF_INSPECTION.name)?.id,
  });
  console.log(`${client.tokens.user.name} started: ${inspection.name}`);

  for (const { key } of getQuestions(inspection.fields)) {
    await sleep(ANSWER_INTERVAL_MS);
    const discrepancy = DISCREPANCIES.find(({ fieldKey }) => fieldKey === key);
    inspection = await client.patch(`inspections/${inspection.id}`, {
      version: inspection.version,
      answers: { [key]: discrepancy ? 'unsatisfactory' : 'satisfactory' },
    });
    if (discrepancy) {
      const { id } = await client.post<Discrepancy>('discrepancies', {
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
