import { createTask } from '@airfield/testing/factories/tasks';
import { test } from '../support/fixtures.ts';

test('pending, conflicting and rejected changes', async ({ app, airport }) => {
  const task = await createTask(airport, { title: 'Check gate 14 lock', assigneeId: airport.field.userId });
  const deletedTask = await createTask(airport, { title: 'Escort paint crew' });
  await app.openPath('/sync', airport.supervisor);
  await app.captureScreen('sync-empty', 'Everything is sent');

  await app.setOnline(false);
  await app.openPath(`/tasks/${task.id}/edit`);
  await app.fillField('Title', 'Check gate 14 and 15 locks');
  await app.press('Save task');
  await app.openPath('/tasks');
  await app.captureScreen('sync-pending-row', 'Pending');

  await app.press('Done: Escort paint crew');
  await airport.manager.patch(`tasks/${task.id}`, {
    version: 1,
    title: 'Replace gate 14 lock',
    priority: 'high',
  });
  await airport.manager.delete(`tasks/${deletedTask.id}`);
  await app.setOnline(true);
  await app.press('2 changes need your decision.');
  await app.captureScreen('sync-failures', 'Compare');

  await app.press('Compare');
  await app.captureScreen('sync-conflict', 'Keep my version');
});
