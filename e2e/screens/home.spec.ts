import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { signInAs, test } from '../support/fixtures.ts';

test("a supervisor's Home", async ({ app }) => {
  await app.openPath('/', await signInAs('supervisor'));
  await app.captureScreen('home', 'Needs attention');

  await app.press(/^See all \d+$/);
  await app.captureScreen('home-attention', 'Replace torn windsock');

  await app.openPath('/alerts');
  await app.captureScreen('inbox', 'Mark all read');
});

test("a maintenance lead's Home", async ({ app }) => {
  await app.openPath('/', await signInAs('maintenance'));
  await app.captureScreen('home-maintenance', 'Needs attention');
});

test('a live alert', async ({ app, airport }) => {
  await app.openPath('/alerts', airport.supervisor);
  await app.captureScreen('inbox-empty', 'No alerts');

  await reportDiscrepancy(airport, { severity: 'high' });
  await app.captureScreen('inbox-live-alert', 'Mark all read');
});

test("a new airport's Home", async ({ app, airport }) => {
  await app.openPath('/', airport.manager);
  await app.captureScreen('home-setup', 'Set up this airport');
});
