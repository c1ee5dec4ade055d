import {
  listMostUsedIds,
  rankLibrary,
  USE_COUNT_MEAL_LIMIT,
  type LibraryRecord,
} from '@weektide/core/nutrition/library';
import type { RecordReader } from '@/db/recordReader';

const TOP_FOOD_COUNT = 6;

/** Returns the start of the ranked library. Reads all of it only if too few foods were used lately. */
export function readTopFoods(records: RecordReader): LibraryRecord[] {
  const meals = records.listLatest('meal', USE_COUNT_MEAL_LIMIT);
  const topFoods: LibraryRecord[] = [];
  for (const id of listMostUsedIds(meals)) {
    const payload = records.getById('libraryItem', id);
    if (payload) topFoods.push({ id, payload });
    if (topFoods.length === TOP_FOOD_COUNT) return topFoods;
  }
  return rankLibrary(records.listAll('libraryItem'), meals).slice(0, TOP_FOOD_COUNT);
}
