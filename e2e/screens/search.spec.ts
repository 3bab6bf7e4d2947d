import { signInAs, test } from '../support/fixtures.ts';

test('search', async ({ app }) => {
  await app.openPath('/more', await signInAs('supervisor'));
  await app.press('Search');
  await app.captureScreen('search-start', 'Find anything');

  await app.fillField('Search everything', 'windsock');
  await app.captureScreen('search', 'Replace torn windsock');
});
