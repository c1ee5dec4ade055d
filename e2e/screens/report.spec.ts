import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseOption, openTab, pressButton } from '../support/interactions';
import { buildAccount, buildCrowdedAccount, MARKUP_NOTE } from '../support/progressRecords';

const PDF_DIRECTORY = path.join(import.meta.dirname, '../output/reports');
/** The width of A4 and the height of US Letter inside the margins, at iOS's 1.25 pixels a point. */
const SMALLEST_PAGE = { width: 653, height: 900 };

const ACCOUNTS = {
  demo: {},
  empty: { weekCount: 0, records: buildAccount(100) },
  crowded: { weekCount: 0, records: buildCrowdedAccount() },
  twoYears: { weekCount: 104 },
};

async function openReport(page) {
  await openTab(page, 'Progress');
  await pressButton(page, /^Report for your appointment/);
}

/** Shares the PDF, and opens its HTML in a new page. */
async function openPrintPreview(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share PDF'),
  ]);
  const preview = await page.context().newPage();
  await preview.setViewportSize(SMALLEST_PAGE);
  await preview.setContent(await readFile(await download.path(), 'utf8'));
  return preview;
}

for (const name of ['demo', 'empty']) {
  test(`Report: ${name}`, async ({ page, openAccount }) => {
    await openAccount(ACCOUNTS[name]);
    await openReport(page);
    await captureScreen(page, `report-${name}`);
  });
}

test('Report: daily dosing and entries', async ({ page, openAccount }) => {
  await openAccount(ACCOUNTS.crowded);
  await openReport(page);
  await chooseOption(page, 'Custom');
  await captureScreen(page, 'report-crowded');
  await pressButton(page, /^Nausea\. Week/);
  await captureScreen(page, 'report-entries');
});

for (const [name, account] of Object.entries(ACCOUNTS)) {
  test(`the PDF's summary fits its first page: ${name}`, async ({ page, openAccount }) => {
    await openAccount(account);
    await openReport(page);
    if (name === 'twoYears') await chooseOption(page, 'All');

    const preview = await openPrintPreview(page);
    for (const format of ['Letter', 'A4'])
      await preview.pdf({ format, path: path.join(PDF_DIRECTORY, `${name}-${format}.pdf`) });

    const { height } = await preview.getByRole('main').boundingBox();
    const width = await preview.evaluate(() => document.documentElement.scrollWidth);
    expect(height).toBeLessThanOrEqual(SMALLEST_PAGE.height);
    expect(width).toBeLessThanOrEqual(SMALLEST_PAGE.width);
  });
}

test("the PDF's summary fits its first page when it also names a filter", async ({
  page,
  openAccount,
}) => {
  await openAccount(ACCOUNTS.crowded);
  await openReport(page);
  await chooseOption(page, '3 mg');

  const preview = await openPrintPreview(page);

  const { height } = await preview.getByRole('main').boundingBox();
  expect(height).toBeLessThanOrEqual(SMALLEST_PAGE.height);
});

test('the PDF shows a note as it was typed', async ({ page, openAccount }) => {
  await openAccount(ACCOUNTS.crowded);
  await openReport(page);

  const preview = await openPrintPreview(page);

  expect(await preview.getByRole('cell').allInnerTexts()).toContain(MARKUP_NOTE);
});
