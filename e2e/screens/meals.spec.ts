import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseOption, pressButton } from '../support/interactions';
import { openAddMeal } from '../support/meals';

test('Describe and Review meal', async ({ page, openAccount }) => {
  await openAccount();
  await openAddMeal(page, 'Describe');
  await captureScreen(page, 'meal-describe-empty');
  await page.getByLabel('What did you eat?').fill('greek yog');
  await page.getByText('Matching foods').waitFor();
  await captureScreen(page, 'meal-describe-search');

  await page.getByLabel('What did you eat?').fill('2 eggs, toast, a latte and some zorblat');
  await pressButton(page, 'Estimate');
  await page.getByText('What we matched').waitFor();
  await captureScreen(page, 'meal-review');
  await pressButton(page, 'Add a food');
  await page.getByLabel('Search foods').fill('banana');
  const firstResult = page
    .getByRole('dialog')
    .getByRole('button', { name: /^Banana/ })
    .first();
  await firstResult.waitFor();
  await captureScreen(page, 'meal-food-picker');
  await firstResult.click();
  await pressButton(page, /^Banana/);
  await captureScreen(page, 'meal-review-item');
});

test('Photo', async ({ page, openAccount }) => {
  await openAccount();
  await openAddMeal(page, 'Photo');
  await captureScreen(page, 'meal-photo');
  await pressButton(page, 'Take photo');
  await page.getByLabel('Add a hint (optional)').waitFor();
  await captureScreen(page, 'meal-photo-hint');

  const heldRoute = new Promise((resolve) => page.route('**/estimate', resolve));
  await pressButton(page, 'Estimate');
  await captureScreen(page, 'meal-photo-progress');
  await (await heldRoute).abort();
  await page.getByText(/^Couldn't estimate/).waitFor();
  await captureScreen(page, 'meal-review-failed');
  await pressButton(page, 'Save meal');
  await captureScreen(page, 'meal-review-errors');
});

test('Barcode and Label', async ({ page, openAccount }) => {
  await openAccount();
  await openAddMeal(page, 'Barcode');
  await captureScreen(page, 'meal-barcode');
  await pressButton(page, 'Known sample barcode');
  await page.getByText(/^Per serving/).waitFor();
  await captureScreen(page, 'meal-review-barcode');
  await pressButton(page, 'Back');
  await pressButton(page, 'Unknown sample barcode');
  await page.getByText('No match for this barcode').waitFor();
  await captureScreen(page, 'meal-barcode-unmatched');
  await pressButton(page, 'Scan label');
  await captureScreen(page, 'meal-label');
});

test('Add meal without a vision model, the camera or a connection', async ({
  page,
  context,
  openAccount,
}) => {
  await openAccount();
  await page.route('**/estimate/capabilities', (route) =>
    route.fulfill({ json: { hasPhotoEstimator: false } }),
  );
  await openAddMeal(page, 'Photo');
  await captureScreen(page, 'meal-photo-no-model');
  await page.evaluate(() => localStorage.setItem('deniedPermissions', 'camera'));
  await chooseOption(page, 'Label');
  await captureScreen(page, 'meal-camera-denied');
  await context.setOffline(true);
  await captureScreen(page, 'meal-offline');
});

test('Food library', async ({ page, openAccount }) => {
  await openAccount();
  await pressButton(page, 'Library');
  await captureScreen(page, 'library');
  const deleteButtons = page.getByRole('button', { name: /^Delete / });
  while ((await deleteButtons.count()) > 0) await deleteButtons.first().click();
  await captureScreen(page, 'library-empty');
});
