import { startTestServer } from '@airfield/testing/server/startTestServer';
import { expect, it } from 'vitest';

it('serves a disabled flag as off, without a token', async ({ onTestFinished }) => {
  const server = await startTestServer({ services: { disabledFlags: ['pm_compliance'] } });
  onTestFinished(server.stop);

  const response = await fetch(`${server.url}/config/flags`);

  expect(await response.json()).toMatchObject({ pm_compliance: false, warehouse_map_dnd: true });
});
