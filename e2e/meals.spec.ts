import { expect } from '@playwright/test';
import { createImage } from '@weektide/server/test/images';
import { prepareContext, signIn, test } from './support/fixtures';
import { pressButton } from './support/interactions';
import { openAddMeal } from './support/meals';

const getPhotoSize = (page) =>
  page.getByAltText('Meal photo').evaluate((image) => [image.naturalWidth, image.naturalHeight]);

test('a photo whose upload failed is uploaded after a restart, and shows on a second device', async ({
  page,
  browser,
  server,
  problems,
  openAccount,
}) => {
  const email = await openAccount({ weekCount: 1 });
  await page.route('**/media', (route) => route.abort());
  await openAddMeal(page, 'Photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Estimate');
  await pressButton(page, 'Save meal');
  const secondContext = await browser.newContext();
  await prepareContext(secondContext, server, problems);
  const secondPage = await secondContext.newPage();
  await signIn(secondPage, server, email);
  await secondPage.getByText('Sample meal (not from your photo)').waitFor();

  await page.goto('about:blank');
  await page.unroute('**/media');
  await page.goto(server.url);

  await expect.poll(() => getPhotoSize(secondPage), { timeout: 60_000 }).toEqual([960, 1280]);
  await secondContext.close();
});

test('a large gallery PNG is resized to 1280 px', async ({ page, openAccount }) => {
  const buffer = await createImage({ width: 4000, height: 3000 }).png().toBuffer();
  await openAccount({ weekCount: 1 });
  await openAddMeal(page, 'Photo');
  const fileChooser = page.waitForEvent('filechooser');

  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles({ name: 'lunch.png', mimeType: 'image/png', buffer });

  await expect.poll(() => getPhotoSize(page)).toEqual([1280, 960]);
});

test('a swipe deletes a library food without logging it', async ({ page, openAccount }) => {
  await openAccount({ weekCount: 1 });
  await pressButton(page, 'Library');
  const row = page.getByRole('button', { name: /^Protein shake/ });
  await row.hover();
  const { x, y, height } = await row.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(row).toBeHidden();
  await expect(page.getByText('Protein shake deleted')).toBeVisible();
});
