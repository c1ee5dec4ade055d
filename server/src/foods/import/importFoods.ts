import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { foods, type FoodRow } from '../../db/schema/foods';
import { buildFoodRow } from './foodRow';
import { readDownload } from './readDownload';
import type { SkipReason } from './sourceFood';
import { upsertFoods } from './upsertFoods';

const BATCH_RECORD_COUNT = 500;

export interface ImportCounts {
  readCount: number;
  importedCount: number;
  skippedCounts: Partial<Record<SkipReason, number>>;
}

/**
 * Loads the download at `filePath`. Each batch is committed alone and is idempotent, so an
 * interrupted import keeps its rows and is completed by running it again.
 */
export async function importFoods(
  database: Database,
  filePath: string,
  onProgress?: (counts: ImportCounts) => void,
): Promise<ImportCounts> {
  const counts: ImportCounts = { readCount: 0, importedCount: 0, skippedCounts: {} };
  const pendingRows: FoodRow[] = [];
  const flushRows = async (): Promise<void> => {
    const rows = pendingRows.splice(0);
    await upsertFoods(database, rows);
    counts.importedCount += rows.length;
    onProgress?.(counts);
  };

  for await (const food of readDownload(filePath)) {
    const result = food ? buildFoodRow(food) : 'malformed record';
    if (typeof result === 'string') {
      counts.skippedCounts[result] = (counts.skippedCounts[result] ?? 0) + 1;
    } else {
      pendingRows.push(result);
    }
    counts.readCount += 1;
    if (counts.readCount % BATCH_RECORD_COUNT === 0) await flushRows();
  }
  await flushRows();

  // Merges the GIN pending lists and gives the planner statistics before autovacuum would.
  await database.execute(sql`vacuum analyze ${foods}`);
  return counts;
}
