import { signInAs, test } from '../support/fixtures.ts';

test('FOD', async ({ app }) => {
  await app.openPath('/fod-reports', await signInAs('supervisor'));
  await app.press('Hot spots');
  await app.captureScreen('fod-hot-spots', 'Where debris collects');

  await app.press('Counts');
  await app.captureScreen('fod-counts', 'By surface');

  await app.press('Reports');
  await app.captureScreen('fod-reports', 'Removed');

  await app.press('Steel bolt');
  await app.captureScreen('fod-report', 'Mark removed');

  await app.press('More actions');
  await app.press('Edit report');
  await app.captureScreen('fod-report-edit', 'Save report');
});

test('the first report', async ({ app, airport }) => {
  await app.openPath('/fod-reports', airport.supervisor);
  await app.captureScreen('fod-reports-empty', 'No debris reported');

  await app.press('Report debris');
  await app.press('Save report');
  await app.captureScreen('fod-report-new-invalid', 'Choose a surface.');
});
