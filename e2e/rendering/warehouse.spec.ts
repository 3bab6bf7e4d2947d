import { createPart } from '@airfield/testing/factories/warehouse';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';

test('dragging a bin onto another swaps them', async ({ app, page, airport }) => {
  await airport.manager.post('bins', { name: 'A1', x: 0, y: 0 });
  await airport.manager.post('bins', { name: 'B2', x: 2, y: 1 });
  await app.openPath('/bins', airport.maintenance);
  const target = await app.getLabeled(/^Bin B2/).evaluate((element) => element.getBoundingClientRect());

  await app.getLabeled(/^Bin A1/).hover();
  await page.mouse.down();
  await expect(page.getByText('A1', { exact: true })).toHaveCount(2);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
  await page.mouse.up();

  await expect
    .poll(() => airport.manager.list('bins'))
    .toMatchObject([
      { name: 'A1', x: 2, y: 1 },
      { name: 'B2', x: 0, y: 0 },
    ]);
  await expect(page).toHaveURL(/\/bins$/);
});

test('a 120-character part name at 320 points leaves the counter’s quantity control usable', async ({
  app,
  page,
  airport,
}) => {
  const part = await createPart(airport, { name: 'W'.repeat(120) });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openPath(`/parts/counter?mode=receive&partId=${part.id}`, airport.maintenance);

  await expect(app.getLabeled('Increase quantity')).toBeInViewport({ ratio: 1 });
  await app.press('Increase quantity');

  await expect(app.getText('Receive 2 units')).toBeVisible();
});
