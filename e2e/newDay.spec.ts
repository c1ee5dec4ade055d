import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a new day opens on the dose card, wherever Today was scrolled to', async ({
  page,
  openAccount,
}) => {
  await page.clock.install();
  await openAccount({ weekCount: 4 });
  await page.getByLabel(/^Weight: /).scrollIntoViewIfNeeded();

  await page.clock.fastForward('24:00:00');

  await expect(page.getByRole('heading', { name: '1 day late' })).toBeInViewport();
});
