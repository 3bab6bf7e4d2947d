import { signInAs, test } from '../support/fixtures.ts';

test('tasks', async ({ app }) => {
  await app.openPath('/tasks', await signInAs('supervisor'));
  await app.captureScreen('tasks', 'Escort paint crew');

  await app.press('Check gate 14 and 15 locks');
  await app.captureScreen('task', 'Comments');

  await app.press('More actions');
  await app.captureScreen('task-menu', 'Cancel task');

  await app.press('Delete task');
  await app.captureScreen('task-delete', 'Go back');

  await app.press('Go back');
  await app.press('More actions');
  await app.press('Edit task');
  await app.captureScreen('task-edit', 'Save task');
});

test('the first task', async ({ app, airport }) => {
  await app.openPath('/tasks', airport.supervisor);
  await app.captureScreen('tasks-empty', 'No open tasks');

  await app.press('Assignee');
  await app.captureScreen('tasks-filter', 'Dana Ortiz');

  await app.press('Dana Ortiz');
  await app.captureScreen('tasks-no-matches', 'Clear filters');

  await app.press('New task');
  await app.press('Save task');
  await app.captureScreen('task-new-invalid', 'Enter a title.');
});
