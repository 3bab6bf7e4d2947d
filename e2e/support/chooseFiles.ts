import { readFile } from 'node:fs/promises';
import { renderPicture, type PictureName } from '@airfield/dev/demo/pictures/attachPicture';
import { DEMO_VIDEO_PATH } from '@airfield/dev/demo/pictures/attachVideo';
import type { Page } from '@playwright/test';

/** In an open picker sheet, chooses demo pictures (as `<name>.jpg`) and the demo video (as `video.mp4`). */
export async function chooseFiles(page: Page, names: (PictureName | 'video')[]): Promise<void> {
  const files = await Promise.all(
    names.map(async (name) =>
      name === 'video'
        ? { name: 'video.mp4', mimeType: 'video/mp4', buffer: await readFile(DEMO_VIDEO_PATH) }
        : { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer: await renderPicture(name) },
    ),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByText('Choose from library').click();
  await (await fileChooser).setFiles(files);
}
