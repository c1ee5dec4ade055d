import type { LibraryItem } from '../records/food';
import type { StoredRecord } from '../records/recordTypes';

export type LibraryRecord = StoredRecord<'libraryItem'>;

/** Uses are counted in this many of the latest meals, so the cost does not grow with the history. */
export const USE_COUNT_MEAL_LIMIT = 100;

function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
}

/** Returns the ids of the library foods in `meals`. Equally used ones keep the order of `meals`. */
export function listMostUsedIds(meals: StoredRecord<'meal'>[]): string[] {
  const useCounts = new Map<string, number>();
  for (const id of meals.flatMap(({ payload }) => payload.libraryItemId ?? []))
    useCounts.set(id, (useCounts.get(id) ?? 0) + 1);
  return [...useCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([id]) => id);
}

/** Returns the most used first, then the unused from the newest. `library` is oldest first. */
export function rankLibrary(
  library: LibraryRecord[],
  meals: StoredRecord<'meal'>[],
): LibraryRecord[] {
  const ranks = new Map(listMostUsedIds(meals).map((id, index) => [id, index]));
  const getRank = ({ id }: LibraryRecord): number => ranks.get(id) ?? ranks.size;
  return [...library].reverse().sort((first, second) => getRank(first) - getRank(second));
}

/** Keeps the foods whose name contains each word of `query`, ignoring case, accents and apostrophes. */
export function searchLibrary(library: LibraryRecord[], query: string): LibraryRecord[] {
  if (query.trim() === '') return library;
  const words = normalizeName(query).split(/\s+/);
  return library.filter(({ payload }) => {
    const name = normalizeName(payload.name);
    return words.every((word) => name.includes(word));
  });
}

export function findByBarcode(
  library: LibraryRecord[],
  gtins: string[],
): LibraryRecord | undefined {
  return library.find(({ payload }) => payload.barcode && gtins.includes(payload.barcode));
}

/**
 * Returns the record that saving a food replaces: the one with its `barcode`, else the one with its
 * `name`. Foods with different barcodes never replace each other.
 */
export function findReplacedRecord(
  library: LibraryRecord[],
  { name, barcode }: Pick<LibraryItem, 'name' | 'barcode'>,
): LibraryRecord | undefined {
  const normalizedName = normalizeName(name);
  const hasSameName = ({ payload }: LibraryRecord): boolean =>
    normalizeName(payload.name) === normalizedName;
  if (!barcode) return library.find(hasSameName);
  return (
    findByBarcode(library, [barcode]) ??
    library.find((record) => !record.payload.barcode && hasSameName(record))
  );
}
