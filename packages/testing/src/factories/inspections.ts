import type { Answers } from '@airfield/domain/forms/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { NewTemplate, Template } from '@airfield/domain/templates/schemas';
import type { TestAirport } from '../airports.ts';

export function createTemplate(airport: TestAirport, fields: Partial<NewTemplate> = {}): Promise<Template> {
  return airport.manager.post('templates', {
    name: 'Daily self-inspection',
    fields: [
      { key: 'pavement', type: 'section', label: 'Pavement' },
      { key: 'holes', type: 'condition', label: 'Holes' },
    ],
    ...fields,
  });
}

export async function startInspection(
  airport: TestAirport,
  templateFields: Partial<NewTemplate> = {},
): Promise<Inspection> {
  const template = await createTemplate(airport, templateFields);
  return airport.field.post('inspections', { templateId: template.id });
}

export async function createSubmittedInspection(
  airport: TestAirport,
  { answers = {}, ...templateFields }: Partial<NewTemplate> & { answers?: Answers } = {},
): Promise<Inspection> {
  const { id, version } = await startInspection(airport, templateFields);
  await airport.field.patch(`inspections/${id}`, { version, answers });
  return airport.field.post(`inspections/${id}/submit`);
}
