import type { FoodEntry } from '../foodEntry';
import { DESCRIPTORS } from './descriptors';
import { splitPhrases, splitWords } from './tokens';

/** Words that carry no meaning in a catalog's name, such as "NFS" (not further specified). */
const STOP_WORDS = new Set(splitWords('and with or of in the NFS NS as to'));
/** SR28 puts one of these before the food: "Fish, monkfish, cooked". */
const CATEGORIES = splitPhrases(`
  alcoholic beverage, beans, beverages, bread, candies, cheese, cookies, crustaceans, fast foods, fish,
  game meat, melons, mollusks, mushrooms, nuts, sauce, seaweed, seeds, snacks, spices, squash`);
const MIN_NAME_COVERAGE = 1 / 3;
const MAX_CANDIDATE_COUNT = 30;

function selectNouns(words: string[]): string[] {
  return [...new Set(words)].filter((word) => !DESCRIPTORS.has(word) && !STOP_WORDS.has(word));
}

/** Returns the nouns that say what the food is, which precede any comma, bracket or "with". */
function selectHeadNouns(name: string): string[] {
  const [first = [], second = first] = name.split(/[,(]| with /).map(splitWords);
  return selectNouns(CATEGORIES.includes(first.join(' ')) ? second : first);
}

function isNameOf(nouns: string[], { name }: FoodEntry): boolean {
  const nameNouns = selectNouns(splitWords(name));
  if (!nouns.every((noun) => nameNouns.includes(noun))) return false;
  const headNouns = selectHeadNouns(name);
  if (!nouns.some((noun) => noun === headNouns.at(-1))) return false;
  const coversName = nouns.length > 1 && nouns.length / nameNouns.length >= MIN_NAME_COVERAGE;
  return coversName || headNouns.every((noun) => nouns.includes(noun));
}

/** Returns `typedName` without its descriptors, which a catalog's name need not contain. */
export function buildNameQuery(typedName: string): string {
  return typedName
    .split(/\s+/)
    .filter((typedWord) => selectNouns(splitWords(typedWord)).length > 0)
    .join(' ');
}

/**
 * Picks the search result that `typedName` denotes, not one that merely contains it: "quince"
 * names "Quinces, raw" but not "Quince and apple tart". Of several, it prefers the one with the most
 * typed words, then the shortest.
 */
export function findClosestName(typedName: string, candidates: FoodEntry[]): FoodEntry | undefined {
  const words = splitWords(typedName);
  const nouns = selectNouns(words);
  const countSharedWords = ({ name }: FoodEntry): number => {
    const nameWords = splitWords(name);
    return words.filter((word) => nameWords.includes(word)).length;
  };
  return candidates
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter((candidate) => isNameOf(nouns, candidate))
    .map((food) => ({ food, sharedCount: countSharedWords(food) }))
    .sort(
      (first, second) =>
        second.sharedCount - first.sharedCount || first.food.name.length - second.food.name.length,
    )[0]?.food;
}
