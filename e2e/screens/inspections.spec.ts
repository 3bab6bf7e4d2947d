import { signInAs, test } from '../support/fixtures.ts';

test('inspection review', async ({ app }) => {
  await app.openPath('/inspections', await signInAs('supervisor'));
  await app.captureScreen('inspections', '3 findings');

  await app.press('3 findings');
  await app.captureScreen('inspection-review', 'Mark reviewed');

  await app.press('Answers 52');
  await app.captureScreen('inspection-answers', 'Holes');

  await app.press('Media 5');
  await app.captureScreen('inspection-media', 'Inspection photos and files');
});
