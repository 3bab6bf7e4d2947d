import type { Inspection } from '@airfield/domain/inspections/schemas';
import { createTemplate } from '@airfield/testing/factories/inspections';
import { chooseFiles } from '../support/chooseFiles.ts';
import { signInAs, test } from '../support/fixtures.ts';
import type { PreviewDriver } from '../support/previewDriver.ts';

async function openInspection(app: PreviewDriver, query: string) {
  const client = await signInAs('supervisor');
  const [inspection] = await client.list<Inspection>(`inspections?${query}`);
  await app.openPath(`/inspections/${inspection?.id}`, client);
}

async function scrollToTop(app: PreviewDriver, text: string) {
  await app.getText(text).evaluate((element) => element.scrollIntoView());
}

test('inspection review', async ({ app }) => {
  await app.openPath('/inspections', await signInAs('supervisor'));
  await app.captureScreen('inspections', '3 discrepancies');

  await app.press('3 discrepancies');
  await app.captureScreen('inspection-review', 'Mark reviewed');

  await app.press('Answers 52');
  await app.captureScreen('inspection-answers', 'Holes');

  await app.press('Unsatisfactory 3');
  await app.captureScreen('inspection-unsatisfactory', 'Holes');

  await app.press('Media 5');
  await app.captureScreen('inspection-media', 'Inspection photos and files');
});

test('every answer type', async ({ app }) => {
  await openInspection(app, 'status=submitted&search=fuel');
  await app.captureScreen('inspection-values', 'Jet A tank 2');

  await scrollToTop(app, 'Site');
  await app.captureScreen('inspection-drawings', 'Spill kit');

  await app.press('Enlarge Loading pad');
  await app.captureScreen('annotation', 'Original');
});

test('missed and scheduled inspections', async ({ app }) => {
  await app.openPath('/inspections', await signInAs('supervisor'));
  await app.press('Status');
  await app.press('Missed');
  await app.captureScreen('inspections-missed', 'Night lighting check');

  await app.press('Night lighting check');
  await app.captureScreen('inspection-missed', 'Start inspection');

  await openInspection(app, 'status=scheduled');
  await app.captureScreen('inspection-scheduled', 'Start early');
});

test('running and reviewed inspections', async ({ app }) => {
  await openInspection(app, 'status=reviewed&search=daily');
  await app.captureScreen('inspection-reviewed', /^Reviewed by/);

  await openInspection(app, 'status=in_progress');
  await app.captureScreen('inspection-in-progress', 'Answered so far');
});

test('running an inspection', async ({ app, page }) => {
  await app.openPath('/inspections/new', await signInAs('supervisor'));
  await app.press('Fuel farm inspection');
  await app.captureScreen('inspection-new', 'Start inspection');

  await app.setOnline(false);
  await app.press('Start inspection');
  await app.press('Next section');
  await app.press('Add a photo to mark up');
  await chooseFiles(page, ['cracks']);
  await app.captureScreen('inspection-run-site', 'Mark up');

  await app.press('Mark up');
  await app.captureScreen('annotation-editor', 'Arrow');

  await app.press('Done');
  await app.press('Next section');
  await app.press('Bonding cables: Satisfactory');
  await app.press('Hoses and nozzles: Unsatisfactory');
  await app.fillField('Description', 'Hose cover worn through');
  await app.captureScreen('discrepancy-new', 'Report discrepancy');

  await app.press('Report discrepancy');
  await app.captureScreen('inspection-run', 'Report another');

  await app.press('Submit inspection');
  await app.captureScreen('inspection-run-invalid', 'Answer “Tank sampled” to continue.');
});

test('forms and inspections on Home', async ({ app }) => {
  await app.openPath('/', await signInAs('supervisor'));
  await app.getText('Asset check').waitFor();
  await app.getText('Needs attention').waitFor();
  await scrollToTop(app, 'Forms and inspections');
  await app.captureScreen('home-forms', 'Apron safety walk');

  await app.press('Grid view');
  await scrollToTop(app, 'Forms and inspections');
  await app.captureScreen('home-forms-grid', 'Apron safety walk');
});

test('no inspections', async ({ app, airport }) => {
  await app.openPath('/inspections', airport.manager);
  await app.captureScreen('inspections-no-templates', 'No templates yet');

  await app.press('New inspection');
  await app.captureScreen('inspection-new-empty', 'Close');

  await app.press('Close');
  await createTemplate(airport);
  await app.captureScreen('inspections-empty', 'No inspections due');
});
