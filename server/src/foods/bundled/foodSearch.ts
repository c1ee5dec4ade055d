import MiniSearch, { type SearchOptions } from 'minisearch';
import type { FoodEntry } from '../foodEntry';
import { VARIANTS_BY_SPELLING } from './synonyms';
import { singularizeWord, splitTypedWords, splitWords } from './tokens';

/** `name` is the name of `food` or one of its aliases. */
interface NamedFood {
  name: string;
  food: FoodEntry;
}

type FoodSearch = (query: string, mode: SearchOptions) => FoodEntry[];

const MAX_QUERY_WORD_COUNT = 10;
/** In characters of name length. */
const ALIAS_PENALTY = 14;
const INNER_WORD_PENALTY = 8;

export const MATCH_MODES = {
  exact: {},
  prefix: { prefix: true },
  oneTypo: { prefix: true, fuzzy: (word) => word.length >= 4 && 1 },
  twoTypos: { prefix: true, fuzzy: (word) => word.length >= 6 && 2 },
} satisfies Record<string, SearchOptions>;

/** Plurals and variants are indexed, because a partial word ("berri", "courg") cannot be normalized. */
function buildIndexTerms(name: string): string[] {
  const words = splitWords(name);
  const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  const variants = [...words, ...wordPairs].flatMap(
    (spelling) => VARIANTS_BY_SPELLING.get(spelling) ?? [],
  );
  return [...new Set([...words, ...splitTypedWords(name), ...variants])];
}

function splitQuery(query: string): string[] {
  return splitTypedWords(query).slice(0, MAX_QUERY_WORD_COUNT).map(singularizeWord);
}

/**
 * Lower ranks first: short names that start with the query. BM25 favors rare words, and so would
 * put "chickpeas" before "chicken" for "chick".
 */
function getRank({ name, food }: NamedFood, queryPhrase: string): number {
  const startsWithQuery = name.toLowerCase().startsWith(queryPhrase);
  return (
    name.length +
    (name === food.name ? 0 : ALIAS_PENALTY) +
    (startsWithQuery ? 0 : INNER_WORD_PENALTY)
  );
}

/** Indexes `entries` by name. The search returns the foods that match every word, best first. */
export function buildFoodSearch(entries: NamedFood[]): FoodSearch {
  const index = new MiniSearch({
    fields: ['name'],
    tokenize: buildIndexTerms,
    searchOptions: { combineWith: 'AND', tokenize: splitQuery },
  });
  index.addAll(entries.map(({ name }, id) => ({ id, name })));

  return (query, mode) => {
    const queryPhrase = splitQuery(query).join(' ');
    return index
      .search(query, mode)
      .flatMap(({ id }) => entries[Number(id)] ?? [])
      .map((entry) => ({ food: entry.food, rank: getRank(entry, queryPhrase) }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ food }) => food);
  };
}
