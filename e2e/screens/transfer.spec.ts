import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { buildPlan, buildProfile, buildTargets } from '@weektide/core/test/builders';
import { readSample } from '@weektide/core/test/importFiles';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton } from '../support/interactions';

const HOME_MADE_SHEET = 'Date;Weight\n03/02/2026;231,4\n05/02/2026;230,2\n07/02/2026;22\nholiday;';
const PLAN_RECORDS = [
  { type: 'profile', id: 'profile', payload: buildProfile() },
  { type: 'medicationPlan', id: '2027-01-01', payload: buildPlan() },
  { type: 'targets', id: '2027-01-01', payload: buildTargets() },
];

async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('Import', async ({ page, server, openAccount }) => {
  await openAccount();
  await page.goto(`${server.url}/import`);
  await page.getByText('Bring your history').waitFor();
  await captureScreen(page, 'import');

  await chooseFile(page, 'weights.csv', HOME_MADE_SHEET);
  await page.getByText('Month first').waitFor();
  await captureScreen(page, 'import-question');
  await pressButton(page, /^Day first/);
  await pressButton(page, 'Pounds (lb)');
  await page.getByText('2 skipped').waitFor();
  await captureScreen(page, 'import-skipped');
  await pressButton(page, 'Cancel');

  await chooseFile(page, 'notes.txt', 'Not a table');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-refused');

  await chooseFile(page, 'shotsy.csv', readSample('shotsy-lbs.csv'));
  await page.getByText('Check your import').waitFor();
  await captureScreen(page, 'import-preview');
  await pressButton(page, /^Import \d entries/);
  await page.getByText('Undo import').waitFor();
  await captureScreen(page, 'import-done');
});

test('Export with no logs', async ({ page, server, openAccount }) => {
  await openAccount({ weekCount: 0, records: PLAN_RECORDS });
  await page.goto(`${server.url}/export`);
  await page.getByText('Your data is yours').waitFor();
  await captureScreen(page, 'export-empty');
});

test('Export, and its file on the Import screen', async ({ page, server, openAccount }) => {
  await openAccount();
  await page.goto(`${server.url}/export`);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export everything');
  const archive = readFileSync(await (await download).path());
  await captureScreen(page, 'export');

  await page.goto(`${server.url}/import`);
  await chooseFile(page, 'weektide.zip', archive);
  await expect(page.getByText('Nothing to add')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
});
