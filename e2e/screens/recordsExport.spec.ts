import { createRecordsExport } from '@airfield/testing/factories/recordsExports';
import { signInAs, test } from '../support/fixtures.ts';

test('records export', async ({ app, airport }) => {
  await app.openPath('/records-exports', airport.manager);
  await app.captureScreen('records-exports-empty', 'Records for the inspector');

  await app.press('Export records');
  await app.captureScreen('records-export-new', 'What it holds');

  await createRecordsExport(airport, { startDate: '2026-12-01', endDate: '2026-12-31' });
  await app.press('Start export');
  await app.captureScreen('records-exports', 'Waiting to start. You can leave this screen.');
});

test('a finished export', async ({ app }) => {
  await app.openPath('/records-exports', await signInAs('manager'));
  await app.captureScreen('records-exports-ready', 'View PDF');
});

test('audit trail', async ({ app, page }) => {
  await app.openPath('/fod-reports', await signInAs('supervisor'));
  await app.press('Steel bolt');
  await page.getByText(/^Must be kept until/).scrollIntoViewIfNeeded();
  await app.captureScreen('audit-trail', 'Timeline');
});
