import { captureScreen } from '../support/captureScreen';
import { createEmail, test } from '../support/fixtures';
import { chooseOption, pressButton } from '../support/interactions';

test.use({ locale: 'en-GB' });

test('sign-in and onboarding', async ({ page, server }) => {
  const email = createEmail();
  await page.goto(server.url);
  await page.getByLabel('Email').waitFor();
  await captureScreen(page, 'welcome');

  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send code');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'code');

  await page
    .getByLabel('Code', { exact: true })
    .fill(await server.runCommand('getLatestCode', { email }));
  await chooseOption(page, /^Mounjaro/);
  await captureScreen(page, 'onboarding-medicine');

  await pressButton(page, 'Continue');
  await chooseOption(page, '5 mg');
  await chooseOption(page, "I've taken a dose");
  await captureScreen(page, 'onboarding-dose');

  await pressButton(page, 'Continue');
  await chooseOption(page, 'Female');
  await page.getByLabel('Birth year').fill('1987');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-body');

  await page.getByLabel('Height, ft').fill('5');
  await page.getByLabel('Height, in').fill('5');
  await pressButton(page, 'Continue');
  await page.getByLabel('Current weight, st').fill('14');
  await page.getByLabel('Goal weight, st').fill('12');
  await page.getByRole('switch').click();
  await page.getByLabel('Starting weight, st').fill('15');
  await captureScreen(page, 'onboarding-weight');

  await pressButton(page, 'Continue');
  await chooseOption(page, /^Moderate/);
  await captureScreen(page, 'onboarding-activity');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-plan');

  await pressButton(page, 'Save my plan');
  await pressButton(page, 'Start free trial');
  await page.getByRole('heading', { name: 'Due in 7 days' }).waitFor();
  await captureScreen(page, 'today-empty');
});
