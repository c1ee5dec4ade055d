import type { FoodEntry } from '../foodEntry';
import { DESCRIPTORS } from './descriptors';
import { splitWords } from './tokens';

/** Words that catalogues add to a name, such as "NFS" (not further specified). */
const CATALOG_WORDS = new Set(
  splitWords('and with or of in the NFS NS as to beverages fast foods restaurant snacks babyfood'),
);
/** A name starts with the food, or with its category or brand and then the food. */
const HEAD_SEGMENT_COUNT = 2;
const MIN_NAME_COVERAGE = 1 / 3;

function selectNouns(words: string[]): string[] {
  return [...new Set(words)].filter((word) => !DESCRIPTORS.has(word) && !CATALOG_WORDS.has(word));
}

function isNameOf(nouns: string[], { name }: FoodEntry): boolean {
  const nameNouns = selectNouns(splitWords(name));
  if (!nouns.every((noun) => nameNouns.includes(noun))) return false;
  if (nouns.length > 1 && nouns.length / nameNouns.length >= MIN_NAME_COVERAGE) return true;
  return name
    .split(/[,(]/, HEAD_SEGMENT_COUNT)
    .map((segment) => selectNouns(splitWords(segment)))
    .some((segment) => segment.length > 0 && segment.every((noun) => nouns.includes(noun)));
}

/**
 * Picks the search result that `words` name, rather than one that merely contains them: "quince"
 * names "Quinces, raw" but not "Quince and apple tart". The fewest differing words win.
 */
export function findClosestName(words: string[], candidates: FoodEntry[]): FoodEntry | undefined {
  const nouns = selectNouns(words);
  const countDifferences = ({ name }: FoodEntry): number => {
    const nameWords = splitWords(name);
    const sharedCount = words.filter((word) => nameWords.includes(word)).length;
    return words.length + nameWords.length - 2 * sharedCount;
  };
  return candidates
    .filter((candidate) => isNameOf(nouns, candidate))
    .toSorted((first, second) => countDifferences(first) - countDifferences(second))[0];
}
