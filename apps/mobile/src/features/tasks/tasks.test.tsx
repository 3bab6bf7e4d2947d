import { createTask } from '@airfield/testing/factories/tasks';
import { screen } from '@testing-library/react-native';
import { createAirport, renderApp, restartApp, waitUntilSynced } from '../../../test/renderApp.tsx';
import { fillField, openRoute, press } from '../../../test/userActions.ts';

it("creates a task that is due at the airport's local time", async () => {
  const airport = await createAirport({ timezone: 'America/Denver' });
  const phone = await renderApp(airport.supervisor, '/tasks/new');

  await fillField('Title', 'Escort paint crew');
  await press('Assignee: Unassigned');
  await press('Dana Ortiz');
  await press('Choose a date');
  await fillField('Picker', '2027-07-01');
  await press('Save task');
  await waitUntilSynced(phone);

  expect(await airport.field.list('tasks')).toMatchObject([
    { title: 'Escort paint crew', dueAt: '2027-07-01T23:00:00.000Z' },
  ]);
});

it('filters by assignee', async () => {
  const airport = await createAirport();
  await createTask(airport, { title: 'Task for Dana', assigneeId: airport.field.userId });
  await createTask(airport, { title: 'Task for Sam', assigneeId: airport.maintenance.userId });
  await renderApp(airport.supervisor, '/tasks');

  await press('Assignee: Anyone');
  await press('Sam Reyes');

  expect(screen.getByText(/^Task for/)).toHaveTextContent('Task for Sam');
});

it('lists a task under "Done today" when its assignee finishes it', async () => {
  const airport = await createAirport();
  const { id, version } = await createTask(airport, { assigneeId: airport.field.userId });
  await renderApp(airport.supervisor, '/tasks');

  await airport.field.patch(`tasks/${id}`, { version, status: 'done' });

  expect(await screen.findByText('Done today')).toBeOnTheScreen();
});

it('reopens a task when its checkbox is pressed again', async () => {
  const airport = await createAirport();
  await createTask(airport, { title: 'Sweep' });
  const phone = await renderApp(airport.supervisor, '/tasks');
  await press('Done: Sweep');
  await waitUntilSynced(phone);

  await press('Done: Sweep');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('tasks')).toMatchObject([{ status: 'open', version: 3 }]);
});

it('assigns a task from its screen', async () => {
  const airport = await createAirport();
  const { id } = await createTask(airport, { assigneeId: null });
  const phone = await renderApp(airport.supervisor, `/tasks/${id}`);

  await press('Assign');
  await press('Dana Ortiz');
  await waitUntilSynced(phone);

  expect(await airport.field.list('tasks')).toMatchObject([{ id }]);
});

it('adds a comment', async () => {
  const airport = await createAirport();
  const task = await createTask(airport);
  const phone = await renderApp(airport.supervisor, `/tasks/${task.id}`);

  await fillField('Add a comment', 'Key is in the truck.');
  await press('Send comment');
  await waitUntilSynced(phone);

  expect(await airport.manager.get(`tasks/${task.id}`)).toMatchObject({
    comments: [{ body: 'Key is in the truck.' }],
  });
});

it('deletes a task after confirming', async () => {
  const airport = await createAirport();
  const task = await createTask(airport);
  const phone = await renderApp(airport.supervisor, `/tasks/${task.id}`);

  await press('More actions');
  await press('Delete task');
  await press('Delete');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('tasks')).toEqual([]);
});

it("shows a colleague's deletion on the open detail screen", async () => {
  const airport = await createAirport();
  const task = await createTask(airport);
  await renderApp(airport.supervisor, `/tasks/${task.id}`);

  await airport.manager.delete(`tasks/${task.id}`);

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

describe('a draft', () => {
  it('survives a restart', async () => {
    const phone = await renderApp((await createAirport()).supervisor, '/tasks/new');
    await fillField('Title', 'Escort paint');

    await restartApp(phone, '/tasks/new');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Escort paint');
  });

  it('is gone once it is saved', async () => {
    await renderApp((await createAirport()).supervisor, '/tasks/new');
    await fillField('Title', 'Escort paint crew');
    await press('Save task');

    await openRoute('/tasks/new');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});
