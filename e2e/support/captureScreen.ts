import { writeFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = 'screenshots';
/** Long enough for a sheet's slide and a theme change to finish. */
const SETTLE_DELAY_MS = 250;
const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'label',
  'image-alt',
  'role-img-alt',
  'nested-interactive',
];

/** Ends on the configured viewport and theme, so the test goes on as it began. */
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Saves the screen in both themes at both widths, and fails on a missing label or low contrast. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    // Media query listeners run with the next frame, which a busy machine delays.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await expect(page.locator('.maplibregl-map[aria-busy=true]:visible')).toHaveCount(0);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.${colorScheme}.${width}.png` });
    if (width === 390)
      expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme} theme`).toEqual([]);
  }
  await writeFile(`${SCREENSHOT_DIRECTORY}/${name}.url`, page.url());
}
