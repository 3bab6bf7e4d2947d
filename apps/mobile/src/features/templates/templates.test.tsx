import { createTemplate } from '@airfield/testing/factories/inspections';
import { createSchedule } from '@airfield/testing/factories/schedules';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, openRoute, press } from '../../../test/userActions.ts';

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

it('adds a field at the end of its section', async () => {
  const airport = await createAirport();
  const { id } = await createTemplate(airport, {
    fields: [
      { key: 'pavement', type: 'section', label: 'Pavement' },
      { key: 'holes', type: 'condition', label: 'Holes' },
      { key: 'signs', type: 'section', label: 'Signs' },
    ],
  });
  const phone = await renderApp(airport.manager, `/templates/${id}/edit`);

  await press('Add a field to Pavement');
  await press('Yes or no');
  await fillField('Label', 'Swept');
  await press('Done');
  await press('Save template');
  await waitUntilSynced(phone);

  expect(await airport.manager.get(`templates/${id}`)).toMatchObject({
    fields: [{ label: 'Pavement' }, { label: 'Holes' }, { label: 'Swept' }, { label: 'Signs' }],
  });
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

it("keeps a schedule's weekdays when its frequency is pressed again", async () => {
  const airport = await createAirport();
  const { id } = await createSchedule(airport, { rrule: 'FREQ=WEEKLY;BYDAY=MO,FR' });
  await renderApp(airport.supervisor, `/schedules/${id}/edit`);

  await press('Weekly');

  expect(screen.getByLabelText('Monday')).toBeChecked();
});

it('leaves no schedule form in the stack after the first template was added from it', async () => {
  await renderApp((await createAirport()).manager);
  await openRoute('/schedules/new');
  await press('Add a template');
  await press('Asset check');

  await press('Save template');
  await screen.findByText('Add a schedule');

  expect(screen.queryByText('New schedule', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
