import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../output/screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const MAX_EXTRA_HEIGHT = 1400;

/** Returns the height of the content that is scrolled out of view. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function checkContrast(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(['color-contrast'])
    .analyze();
  const failures = violations.flatMap(({ nodes }) =>
    nodes.map((node) => `${node.html}: ${node.failureSummary}`),
  );
  expect.soft(failures, `Text contrast of ${name}`).toEqual([]);
}

/**
 * Saves the whole screen as `output/screenshots/<name>-<width>-<scheme>.png`, at both widths, light
 * and dark, and checks its text contrast. The page ends light and 390 wide.
 */
export async function captureScreen(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(150);
    const extraHeight = Math.min(await page.evaluate(measureOverflow), MAX_EXTRA_HEIGHT);
    await page.setViewportSize({ width: viewport.width, height: viewport.height + extraHeight });

    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(150);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}-${viewport.width}-${colorScheme}.png`),
      });
      if (viewport.width === 390) await checkContrast(page, `${name}, ${colorScheme}`);
    }
    await page.setViewportSize(viewport);
  }
}
