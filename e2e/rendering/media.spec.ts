import { attachPicture } from '@airfield/dev/demo/pictures/attachPicture';
import type { TestAirport } from '@airfield/testing/airports';
import { createTask } from '@airfield/testing/factories/tasks';
import { expect, type Page } from '@playwright/test';
import { chooseFiles } from '../support/chooseFiles.ts';
import { test } from '../support/fixtures.ts';
import type { PreviewDriver } from '../support/previewDriver.ts';

const TOUCH_Y = 420;
const TOUCH_STEP_COUNT = 10;

test.use({ hasTouch: true });

async function openFirstOfTwoPhotos(app: PreviewDriver, page: Page, airport: TestAirport) {
  const task = await createTask(airport);
  const { fileName } = await attachPicture(airport.manager, 'task', task.id, 'edgeLights');
  await attachPicture(airport.manager, 'task', task.id, 'fence');
  await app.openPath(`/tasks/${task.id}`, airport.supervisor);
  await app.press(`Open ${fileName}`);
  const photo = page.getByAltText(fileName).last();
  await photo.waitFor();
  return { getPhotoWidth: async () => (await photo.boundingBox())?.width };
}

/** Moves each finger horizontally from its first x to its second. */
async function dragFingers(page: Page, fingers: [startX: number, endX: number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
        y: TOUCH_Y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('an uploaded video plays', async ({ app, page, airport }) => {
  const task = await createTask(airport);
  await app.openPath(`/tasks/${task.id}`, airport.supervisor);
  await app.press('Add photos or files');
  await chooseFiles(page, ['video']);
  await app.press('Attach 1 file');
  await expect.poll(() => airport.manager.list('tasks')).toMatchObject([{ media: [{ kind: 'video' }] }]);
  await app.getLabeled('Uploading video.mp4').waitFor({ state: 'hidden' });

  await app.press('Play video.mp4');

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5);
});

test('a double tap zooms a photo', async ({ app, page, airport }) => {
  const { getPhotoWidth } = await openFirstOfTwoPhotos(app, page, airport);

  await page.mouse.dblclick(195, TOUCH_Y);

  await expect.poll(getPhotoWidth).toBeCloseTo(390 * 2.5);
});

test('a pinch zooms a photo', async ({ app, page, airport }) => {
  const { getPhotoWidth } = await openFirstOfTwoPhotos(app, page, airport);

  await dragFingers(page, [
    [170, 40],
    [220, 350],
  ]);

  await expect.poll(getPhotoWidth).toBeGreaterThan(390 * 2);
});

test('a swipe shows the next photo', async ({ app, page, airport }) => {
  await openFirstOfTwoPhotos(app, page, airport);

  await dragFingers(page, [[360, 30]]);

  await expect(app.getText('2 of 2')).toBeVisible();
});
