import { expect } from '@playwright/test';
import { createEmail, prepareContext, signIn, test } from './support/fixtures';
import { chooseOption, dragRuler, pressButton } from './support/interactions';

test.use({ locale: 'en-AU' });

async function completeOnboarding(page) {
  await chooseOption(page, /^Mounjaro/);
  await pressButton(page, 'Continue');
  await chooseOption(page, '2.5 mg');
  await chooseOption(page, "I haven't started yet");
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Female');
  await page.getByLabel('Birth year').fill(String(new Date().getFullYear() - 40));
  await page.getByLabel('Height, cm').fill('165');
  await pressButton(page, 'Continue');
  await page.getByLabel('Current weight, kg').fill('90');
  await page.getByLabel('Goal weight, kg').fill('75');
  await pressButton(page, 'Continue');
  await chooseOption(page, /^Moderate/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save my plan');
  await pressButton(page, 'Start free trial');
}

async function logMeal(page) {
  await pressButton(page, 'Log something');
  await pressButton(page, /^Meal/);
  await pressButton(page, 'Enter manually');
  await page.getByLabel('Name').fill('Lentil soup');
  await page.getByRole('textbox', { name: /^Calories/ }).fill('450');
  await pressButton(page, 'Save meal');
}

async function logWeight(page) {
  await pressButton(page, 'Weigh in');
  await dragRuler(page, 60);
  await pressButton(page, 'Done');
}

async function expectLoggedDay(page) {
  await expect(page.getByText(/in 7 days/).first()).toBeVisible();
  await expect(page.getByLabel(/^Calories: 450 of/)).toBeVisible();
  await expect(page.getByLabel('Water: 250 ml of 3,150 ml')).toBeVisible();
  await expect(page.getByLabel('Nausea · Mild')).toBeVisible();
  await expect(page.getByLabel(/^Weight: 8\d(\.\d)? kg today/)).toBeVisible();
}

test('a new user logs a whole day, partly offline, and finds it on a second device', async ({
  browser,
  context,
  page,
  problems,
  server,
}) => {
  const email = createEmail();
  await signIn(page, server, email);
  await completeOnboarding(page);

  await pressButton(page, 'Log dose');
  await logMeal(page);
  await context.setOffline(true);
  await pressButton(page, 'Add 250 ml of water');
  await pressButton(page, 'Nausea');
  await logWeight(page);
  await expectLoggedDay(page);

  await context.setOffline(false);
  await expect(page.getByText(/to sync/)).toBeHidden();
  const secondContext = await browser.newContext();
  await prepareContext(secondContext, server, problems);
  const secondPage = await secondContext.newPage();
  await signIn(secondPage, server, email);

  await expectLoggedDay(secondPage);
  await secondContext.close();
});
