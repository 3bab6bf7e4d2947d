import type { TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import { uploadMedia } from '@airfield/testing/factories/media';
import { createPart } from '@airfield/testing/factories/warehouse';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';

test('a tap on a zoomed floor plan pins the point under it', async ({ app, airport }) => {
  const { id } = await airport.manager.post<TerminalMap>('terminal-maps', { name: 'Arrivals' });
  await uploadMedia(airport.manager, { entity: 'terminal_map', entityId: id });
  await app.openPath('/work-orders/new?title=Leak&category=Buildings', airport.maintenance);
  await app.press('Place on a terminal map');
  await app.press('Zoom in');
  const plan = app.getLabeled('Floor plan');
  const { width, height } = await plan.evaluate((element) => element.getBoundingClientRect());

  await plan.click({ position: { x: width * 0.9, y: height / 2 } });
  await app.press('Use this pin');
  await app.press('Submit for approval');

  await expect
    .poll(() => airport.manager.list('work-orders'))
    .toMatchObject([{ terminalPin: { x: expect.closeTo(0.7), y: expect.closeTo(0.5) } }]);
});

test('a 120-character part name at 320 points leaves the form’s quantity control usable', async ({
  app,
  page,
  airport,
}) => {
  const part = await createPart(airport, { name: 'W'.repeat(120) });
  await page.setViewportSize({ width: 320, height: 900 });
  await app.openPath(`/work-orders/new?partId=${part.id}`, airport.maintenance);

  await expect(app.getLabeled(`Increase quantity of ${part.name}`)).toBeInViewport({ ratio: 1 });
  await app.press(`Increase quantity of ${part.name}`);

  await expect(app.getLabeled(`Quantity of ${part.name}`)).toHaveValue('2');
});
