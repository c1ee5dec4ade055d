import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildProduct, toJsonLines, writeDownload } from '../../../test/foodDownloads';
import { createTemporaryDatabase } from '../../../test/localPostgres';

let temporaryDatabase;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
});
afterAll(() => temporaryDatabase.drop());

const SCRIPT_PATH = path.join(import.meta.dirname, 'importFoods.cli.ts');
const runScript = (filePath, databaseUrl = temporaryDatabase.url) =>
  spawnSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH, filePath], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });

test('imports into an unmigrated database and prints the counts', async () => {
  const filePath = await writeDownload(
    'products.jsonl',
    toJsonLines([buildProduct(), buildProduct({ code: 'none' })]),
  );

  expect(runScript(filePath)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/2 read, 1 imported, 1 skipped\s+invalid barcode: 1/),
  });
});

test('fails for a file that holds no foods', async () => {
  const filePath = await writeDownload('foundation.json', '{"FoundationFoods": []}');

  expect(runScript(filePath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no usable food found'),
  });
});

test('names DATABASE_URL if it is not set', () => {
  expect(runScript('products.jsonl', '')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DATABASE_URL is not set'),
  });
});
