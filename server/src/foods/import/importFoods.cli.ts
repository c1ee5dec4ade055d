import path from 'node:path';
import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../../config';
import { connectDatabase, migrateDatabase, type Database } from '../../db/database';
import { getRootMessage } from '../../rootCause';
import { importFoods, type ImportCounts } from './importFoods';

const PROGRESS_INTERVAL_MS = 5000;

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

function formatProgress({ readCount, importedCount }: ImportCounts): string {
  const skippedCount = readCount - importedCount;
  return `  ${formatCount(readCount)} read, ${formatCount(importedCount)} imported, ${formatCount(skippedCount)} skipped`;
}

async function importFile(database: Database, filePath: string): Promise<void> {
  console.log(`Importing ${filePath}`);
  let lastReportMs = Date.now();
  const counts = await importFoods(database, filePath, (progress) => {
    if (Date.now() - lastReportMs < PROGRESS_INTERVAL_MS) return;
    lastReportMs = Date.now();
    console.log(formatProgress(progress));
  });

  console.log(formatProgress(counts));
  for (const [reason, count] of Object.entries(counts.skippedCounts)) {
    console.log(`    ${reason}: ${formatCount(count)}`);
  }
  if (counts.importedCount === 0) {
    throw new Error(
      'no usable food found; expected USDA Survey or Branded foods in JSON (not CSV), or Open Food Facts in JSONL',
    );
  }
}

async function runImport(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('no file given; run npm run foods:import -- FILE');
  const { DATABASE_URL } = parseEnvironment(
    z.object({ DATABASE_URL: databaseUrlSchema }),
    process.env,
  );
  const database = connectDatabase(DATABASE_URL, (error) => console.error(error.message));
  try {
    await migrateDatabase(database).catch((error: unknown) => {
      throw new Error(`cannot migrate the database in DATABASE_URL (${getRootMessage(error)})`);
    });
    for (const filePath of filePaths) {
      // npm runs scripts in the repository root, and passes the caller's directory in INIT_CWD.
      await importFile(database, path.resolve(process.env.INIT_CWD ?? '', filePath));
    }
  } finally {
    await database.$client.end();
  }
}

try {
  await runImport(process.argv.slice(2));
} catch (error) {
  console.error(`Import failed: ${getRootMessage(error)}`);
  process.exitCode = 1;
}
