import { createTemplate } from '@airfield/testing/factories/inspections';
import { createSchedule } from '@airfield/testing/factories/schedules';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, press } from '../../../test/userActions.ts';

it('builds a template with a dropdown', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.manager, '/templates/new');

  await fillField('Name', 'Gate check');
  await press('Add field');
  await press('Dropdown');
  await fillField('Label', 'Lock');
  await fillField('Option', 'Padlock');
  await press('Done');
  await press('Save template');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('templates')).toMatchObject([
    { name: 'Gate check', fields: [{ type: 'dropdown', label: 'Lock', options: ['Padlock'] }] },
  ]);
});

it('duplicates a template', async () => {
  const airport = await createAirport();
  const { id, fields } = await createTemplate(airport, { name: 'Gate check' });
  const phone = await renderApp(airport.manager, `/templates/${id}`);

  await press('More actions');
  await press('Duplicate template');
  await press('Save template');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('templates')).toMatchObject([
    { id },
    { name: 'Gate check (copy)', fields },
  ]);
});

it('archives a scheduled template', async () => {
  const airport = await createAirport();
  const { templateId } = await createSchedule(airport);
  const phone = await renderApp(airport.manager, `/templates/${templateId}`);

  await press('More actions');
  await press('Archive template');
  await press('Archive');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('templates')).toMatchObject([{ isArchived: true }]);
});

it('does not let a supervisor edit a template', async () => {
  const airport = await createAirport();
  const { id } = await createTemplate(airport);

  await renderApp(airport.supervisor, `/templates/${id}/edit`);

  expect(screen.getByText('No access.')).toBeOnTheScreen();
});

it('schedules a template in plain words', async () => {
  const airport = await createAirport();
  const { id } = await createTemplate(airport);
  const phone = await renderApp(airport.supervisor, `/templates/${id}`);

  await press('Add a schedule');
  await press('Monthly');
  await press(/^Day of the month:/);
  await press('The last day');
  await press('Dana Ortiz');
  await press('Save schedule');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('schedules')).toMatchObject([
    { templateId: id, rrule: 'FREQ=MONTHLY;BYMONTHDAY=-1', assigneeIds: [airport.field.userId] },
  ]);
});

it('defines a custom field for hazards', async () => {
  const airport = await createAirport();
  const phone = await renderApp(airport.manager, '/custom-field-sets');

  await press('Hazards');
  await press('Add field');
  await press('Yes or no');
  await fillField('Label', 'Tower told');
  await press('Done');
  await press('Save fields');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('custom-field-sets')).toMatchObject([
    { module: 'hazard', fields: [{ type: 'yes_no', label: 'Tower told' }] },
  ]);
});
