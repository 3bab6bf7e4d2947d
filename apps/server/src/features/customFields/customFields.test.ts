import { createCustomFieldSet } from '@airfield/testing/factories/customFields';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';

const WEATHER_FIELD = { key: 'weather', type: 'text', label: 'Weather' };

it('lets every member read the definitions', async ({ airport }) => {
  await createCustomFieldSet(airport, 'hazard', [WEATHER_FIELD]);

  expect(await airport.maintenance.list('custom-field-sets')).toMatchObject([
    { module: 'hazard', fields: [WEATHER_FIELD] },
  ]);
});

it("refuses a supervisor's definitions", async ({ airport }) => {
  await expect(
    airport.supervisor.post('custom-field-sets', { module: 'fod', fields: [] }),
  ).rejects.toMatchObject({ status: 403 });
});

it('refuses a second set for one module', async ({ airport }) => {
  await createCustomFieldSet(airport, 'fod', []);

  await expect(createCustomFieldSet(airport, 'fod', [])).rejects.toMatchObject({ code: 'already_exists' });
});

it('keeps a removed definition', async ({ airport }) => {
  const { id, version } = await createCustomFieldSet(airport, 'hazard', [WEATHER_FIELD]);

  const fieldSet = await airport.manager.patch(`custom-field-sets/${id}`, { version, fields: [] });

  expect(fieldSet).toMatchObject({ fields: [], removedFields: [WEATHER_FIELD] });
});

it("refuses to change a key's type", async ({ airport }) => {
  const { id, version } = await createCustomFieldSet(airport, 'hazard', [WEATHER_FIELD]);

  await expect(
    airport.manager.patch(`custom-field-sets/${id}`, {
      version,
      fields: [{ ...WEATHER_FIELD, type: 'number' }],
    }),
  ).rejects.toMatchObject({ status: 400 });
});
