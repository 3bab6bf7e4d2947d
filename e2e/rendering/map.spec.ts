import type { NewAsset } from '@airfield/domain/assets/schemas';
import { createAsset } from '@airfield/testing/factories/assets';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';

const RUNWAY: NewAsset = {
  layer: 'Runways',
  name: 'Runway 9-27',
  geometry: {
    type: 'LineString',
    coordinates: [
      [-105.01, 40],
      [-105, 40],
    ],
  },
};

test('a tap on the map selects the runway under it, and nothing comes from a third party', async ({
  app,
  airport,
  page,
}) => {
  const hostNames = new Set();
  page.on('request', (request) => hostNames.add(new URL(new URL(request.url()).origin).hostname));
  await createAsset(airport, RUNWAY);
  await createAsset(airport, {
    status: 'degraded',
    geometry: { type: 'Point', coordinates: [-105.005, 40] },
  });
  await app.openPath('/map', airport.supervisor);
  await app.getText('9-27').waitFor();
  await page.locator('.maplibregl-map[aria-busy=false]').waitFor();

  const marker = await app.getLabeled('Windsock 3').evaluate((element) => element.getBoundingClientRect());
  await page.mouse.click(marker.x - 40, marker.y + marker.height / 2);

  await expect(app.getLabeled('Open Runway 9-27')).toBeVisible();
  expect(hostNames).toEqual(new Set(['127.0.0.1']));
});
