import type { TestAirport } from '@airfield/testing/airports';
import {
  createSubmittedInspection,
  createTemplate,
  startInspection,
} from '@airfield/testing/factories/inspections';
import { createOccurrence, createSchedule } from '@airfield/testing/factories/schedules';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

const OLD_FIELDS = [{ key: 'holes', type: 'condition', label: 'Holes' }];
const NEW_FIELDS = [{ key: 'cracks', type: 'condition', label: 'Cracks' }];

function replaceFields(airport: TestAirport, templateId: string) {
  return airport.manager.patch(`templates/${templateId}`, { version: 1, fields: NEW_FIELDS });
}

it('keeps the label and answer of a field that was since removed', async ({ airport }) => {
  const answers = { holes: 'satisfactory' };
  const { id, templateId } = await createSubmittedInspection(airport, { fields: OLD_FIELDS, answers });

  await replaceFields(airport, templateId);

  expect(await airport.supervisor.get(`inspections/${id}`)).toMatchObject({ fields: OLD_FIELDS, answers });
});

it('gives future occurrences the new fields', async ({ airport }) => {
  const { id, templateId } = await createOccurrence(airport, { fields: OLD_FIELDS });

  await replaceFields(airport, templateId);

  expect(await airport.supervisor.get(`inspections/${id}`)).toMatchObject({ fields: NEW_FIELDS });
});

it('starts an occurrence on the version that was answered offline', async ({ airport }) => {
  const { id, templateId, templateVersion } = await createOccurrence(airport, { fields: OLD_FIELDS });
  await replaceFields(airport, templateId);

  expect(await airport.field.post(`inspections/${id}/start`, { templateVersion })).toMatchObject({
    id,
    fields: OLD_FIELDS,
  });
});

it('creates an unscheduled inspection on the version that was answered offline', async ({ airport }) => {
  const { id, version } = await createTemplate(airport, { fields: OLD_FIELDS });
  await replaceFields(airport, id);

  expect(await airport.field.post('inspections', { templateId: id, templateVersion: version })).toMatchObject(
    { fields: OLD_FIELDS },
  );
});

it("refuses a supervisor's edit", async ({ airport }) => {
  const { id } = await createTemplate(airport);

  await expect(
    airport.supervisor.patch(`templates/${id}`, { version: 1, name: 'Renamed' }),
  ).rejects.toMatchObject({ status: 403 });
});

it('refuses a template without a question', async ({ airport }) => {
  await expect(
    createTemplate(airport, { fields: [{ key: 'signs', type: 'section', label: 'Signs' }] }),
  ).rejects.toMatchObject({ status: 400 });
});

it('refuses to archive a scheduled template', async ({ airport }) => {
  const { templateId } = await createSchedule(airport);

  await expect(
    airport.manager.patch(`templates/${templateId}`, { version: 1, isArchived: true }),
  ).rejects.toMatchObject({ code: 'template_scheduled' });
});

it('refuses to schedule an archived template', async ({ airport }) => {
  const { id } = await createTemplate(airport);
  await airport.manager.patch(`templates/${id}`, { version: 1, isArchived: true });

  await expect(createSchedule(airport, { templateId: id })).rejects.toMatchObject({
    code: 'template_archived',
  });
});

it('deletes an unused template', async ({ airport }) => {
  const { id } = await createTemplate(airport);

  await airport.manager.delete(`templates/${id}`);

  expect(await airport.manager.list('templates')).toEqual([]);
});

it('refuses to delete a template that has inspections', async ({ airport }) => {
  const { templateId } = await startInspection(airport);

  await expect(airport.manager.delete(`templates/${templateId}`)).rejects.toMatchObject({
    code: 'record_in_use',
    parameters: { dependents: '1 inspection' },
  });
});
