import { createTask } from '@airfield/testing/factories/tasks';
import { chooseFiles } from '../support/chooseFiles.ts';
import { signInAs, test } from '../support/fixtures.ts';

test('the viewer', async ({ app }) => {
  await app.openPath('/discrepancies', await signInAs('supervisor'));
  await app.press('Hole in pavement, loose stone');
  await app.press('Open IMG_2042.jpg');
  await app.captureScreen('media-photo', '2 of 3');

  await app.press('Next file');
  await app.captureScreen('media-video', '3 of 3');

  await app.press('Close viewer');
  await app.setOnline(false);
  await app.press('Play IMG_2060.mp4');
  await app.captureScreen('media-offline', 'This video is not on this phone');
});

test('a document', async ({ app }) => {
  await app.openPath('/tasks', await signInAs('supervisor'));
  await app.press('Check gate 14 and 15 locks');
  await app.captureScreen('media-section', 'Open Gate locks.csv');

  await app.press('Open Gate locks.csv');
  await app.captureScreen('media-document', 'Preview');

  await app.press('Remove file');
  await app.captureScreen('media-remove', 'Remove');
});

test('picking and uploading', async ({ app, page, airport }) => {
  const task = await createTask(airport);
  await app.openPath(`/tasks/${task.id}`, airport.supervisor);
  await app.press('Add photos or files');
  await app.captureScreen('media-sources', 'Take photo');

  await app.setOnline(false);
  await chooseFiles(page, ['fence', 'looseBolt', 'holdSign', 'video']);
  await app.captureScreen('media-preview', 'Attach 4 files');

  await app.press('Attach 4 files');
  await app.captureScreen('media-waiting', 'Pending');

  await airport.manager.delete(`tasks/${task.id}`);
  await app.setOnline(true);
  await app.press('4 changes need your decision.');
  await app.captureScreen('sync-uploads', 'Not sent');
});
