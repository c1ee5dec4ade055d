import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseOption, dragRuler, pressButton } from '../support/interactions';

test.beforeEach(({ openAccount }) => openAccount());

test('Today and the + sheet', async ({ page }) => {
  await captureScreen(page, 'today');
  await pressButton(page, 'Log something');
  await captureScreen(page, 'log-sheet');
});

test('Log dose', async ({ page }) => {
  await pressButton(page, 'Dose details');
  await captureScreen(page, 'log-dose');
});

test('Weight', async ({ page }) => {
  await pressButton(page, 'Weigh in');
  await dragRuler(page, 40);
  await captureScreen(page, 'log-weight');
  await chooseOption(page, 'Stone');
  await captureScreen(page, 'log-weight-stone');
});

test('Water', async ({ page }) => {
  await pressButton(page, /^Water:/);
  await captureScreen(page, 'log-water');
});

test('Side effects', async ({ page }) => {
  await pressButton(page, 'Nausea');
  await pressButton(page, 'Nausea · Mild');
  await chooseOption(page, 'Strong');
  await captureScreen(page, 'log-side-effects');
});
