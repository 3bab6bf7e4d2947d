import { createCustomFieldSet } from '@airfield/testing/factories/customFields';
import { signInAs, test } from '../support/fixtures.ts';

test('templates', async ({ app, page }) => {
  await app.openPath('/templates', await signInAs('manager'));
  await app.captureScreen('templates', 'Asset check');

  await app.press('Fuel farm inspection');
  await app.captureScreen('template', 'Add a schedule');

  await app.press('More actions');
  await app.press('Edit template');
  await app.captureScreen('template-edit', 'Save template');

  await app.press('Edit Sump sample');
  await app.captureScreen('template-field', 'Position');

  await app.press('Done');
  await page.getByLabel('Preview').last().click();
  await app.captureScreen('template-preview', 'Try it out. Nothing here is saved.');
});

test('a new template', async ({ app, airport }) => {
  await app.openPath('/templates', airport.manager);
  await app.press('Add a template');
  await app.captureScreen('template-starters', 'Blank template');

  await app.press('Blank template');
  await app.press('Save template');
  await app.captureScreen('template-new-invalid', 'Add at least one question.');

  await app.press('Add field');
  await app.captureScreen('template-field-types', 'Add a field');
});

test('schedules', async ({ app }) => {
  await app.openPath('/schedules', await signInAs('supervisor'));
  await app.captureScreen('schedules', 'Night lighting check');

  await app.press('Fuel farm inspection');
  await app.captureScreen('schedule', 'Coming up');

  await app.press('Edit schedule');
  await app.captureScreen('schedule-edit', 'Save schedule');

  await app.openPath('/schedules/new');
  await app.press('Monthly');
  await app.press('Save schedule');
  await app.captureScreen('schedule-new-invalid', 'Choose a template.');
});

test('custom fields', async ({ app, airport }) => {
  await app.openPath('/custom-field-sets', airport.manager);
  await app.press('Hazards');
  await app.press('Add field');
  await app.press('Yes or no');
  await app.fillField('Label', 'Tower told');
  await app.press('Done');
  await app.captureScreen('custom-field-set', 'Tower told');

  await app.press('Save fields');
  await app.captureScreen('custom-field-sets', 'FOD reports');
});

test('saved custom fields', async ({ app, airport }) => {
  const { id } = await createCustomFieldSet(airport, 'fod', [
    { key: 'bag', type: 'text', label: 'Bag number' },
  ]);
  await app.openPath(`/custom-field-sets/${id}`, airport.manager);
  await app.captureScreen('custom-field-set-link', 'Bag number');

  await app.openPath(`/custom-field-sets/${id}/edit`);
  await app.captureScreen('custom-field-set-edit', 'Bag number');
});
