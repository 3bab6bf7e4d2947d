import { createWorkOrder } from '@airfield/testing/factories/workOrders';
import { test } from '../support/fixtures.ts';

test('loading', async ({ app, page, airport }) => {
  await page.route('**/tasks?*', () => undefined);
  await app.openPath('/tasks', airport.supervisor);
  await app.captureScreen('state-loading', 'Loading');
});

test('server error', async ({ app, page, airport }) => {
  await page.route('**/tasks?*', (route) =>
    route.fulfill({ status: 500, json: { title: '', status: 500, code: 'internal_error', detail: '' } }),
  );
  await app.openPath('/tasks', airport.supervisor);
  await app.captureScreen('state-error', 'This did not load');
});

test('offline with nothing cached', async ({ app, airport }) => {
  await app.openPath('/discrepancies', airport.supervisor);
  await app.getText('No new discrepancies').waitFor();
  await app.setOnline(false);
  await app.press('Corrected');
  await app.captureScreen('state-offline-uncached', 'Not available offline');
});

test('no access and not found', async ({ app, airport }) => {
  const workOrder = await createWorkOrder(airport, { scope: 'non_airfield' });
  await app.openPath(
    `/work-orders/${workOrder.id}`,
    await airport.addMember({ role: 'maintenance', scopes: ['airfield'] }),
  );
  await app.captureScreen('state-no-access', 'No access.');

  await app.openPath('/no-such-screen');
  await app.captureScreen('state-not-found', 'Not found');
});

test('read-only', async ({ app, airport }) => {
  const { supervisor } = airport;
  const workOrder = await createWorkOrder(airport);
  await app.openPath(`/work-orders/${workOrder.id}`, {
    ...supervisor,
    tokens: { ...supervisor.tokens, refreshExpiresAt: '2020-01-01T00:00:00Z' },
  });
  await app.captureScreen('state-read-only', workOrder.title);
});
