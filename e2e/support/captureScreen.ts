import { writeFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = 'screenshots';
/** Long enough for a sheet's slide and a theme change to finish. */
const SETTLE_DELAY_MS = 250;
const THEME_TIMEOUT_MS = 5000;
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

const BACKGROUND_COLORS = { light: 'rgb(243, 245, 249)', dark: 'rgb(9, 15, 25)' };

/** The preview can miss a change of scheme, so the change is repeated until the app has the theme's background. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const background = page.locator(`[style*="background-color: ${BACKGROUND_COLORS[colorScheme]}"]`).first();
  await expect(async () => {
    if ((await background.count()) === 0) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      // Media query listeners run with the next frame.
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await page.emulateMedia({ colorScheme });
    await background.waitFor({ state: 'attached', timeout: THEME_TIMEOUT_MS });
  }).toPass();
}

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
    await applyColorScheme(page, colorScheme);
    await page.setViewportSize({ width, height });
    // Resize listeners run with the next frame, which a busy machine delays.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await expect(page.locator('.maplibregl-map[aria-busy=true]:visible')).toHaveCount(0);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.${colorScheme}.${width}.png` });
    if (width === 390)
      expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme} theme`).toEqual([]);
  }
  await writeFile(`${SCREENSHOT_DIRECTORY}/${name}.url`, page.url());
}
