import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseOption, openTab, pressButton } from '../support/interactions';
import { buildAccount, buildWeighIns } from '../support/progressRecords';

const ACCOUNTS = {
  empty: buildAccount(0),
  single: [
    ...buildAccount(10, { weightUnit: 'lb' }),
    ...buildWeighIns({ daysAgo: 0, dayCount: 1, startKg: 88.8, dailyChangeKg: 0 }),
  ],
  gain: [
    ...buildAccount(40),
    ...buildWeighIns({ daysAgo: 40, dayCount: 41, startKg: 90, dailyChangeKg: 0.06 }),
  ],
  gap: [
    ...buildAccount(170, { weightUnit: 'st' }),
    ...buildWeighIns({ daysAgo: 170, dayCount: 50, startKg: 90, dailyChangeKg: -0.08 }),
    ...buildWeighIns({ daysAgo: 29, dayCount: 30, startKg: 83, dailyChangeKg: -0.08 }),
  ],
  goal: [
    ...buildAccount(200),
    ...buildWeighIns({ daysAgo: 200, dayCount: 201, startKg: 90, dailyChangeKg: -0.078 }),
  ],
};

test('Progress', async ({ page, openAccount }) => {
  await openAccount();
  await openTab(page, 'Progress');
  await captureScreen(page, 'progress');
  await chooseOption(page, 'Month');
  await page.getByRole('img', { name: /^Weight chart/ }).click();
  await captureScreen(page, 'progress-month');
  await pressButton(page, 'See all');
  await captureScreen(page, 'weigh-ins');
});

for (const [name, records] of Object.entries(ACCOUNTS)) {
  test(`Progress: ${name}`, async ({ page, openAccount }) => {
    await openAccount({ weekCount: 0, records });
    await openTab(page, 'Progress');
    await captureScreen(page, `progress-${name}`);
  });
}
