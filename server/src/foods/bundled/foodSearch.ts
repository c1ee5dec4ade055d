import MiniSearch, { type SearchOptions } from 'minisearch';
import type { FoodEntry } from '../foodEntry';
import { splitWords } from './tokens';

const MAX_QUERY_WORD_COUNT = 10;
const MIN_FUZZY_WORD_LENGTH = 4;

export const MATCH_MODES = {
  exact: {},
  prefix: { prefix: true },
  fuzzy: {
    prefix: true,
    fuzzy: (word) => word.length >= MIN_FUZZY_WORD_LENGTH && 0.3,
    maxFuzzy: 2,
  },
} satisfies Record<string, SearchOptions>;

type FoodSearch = (query: string, mode: SearchOptions) => FoodEntry[];

/** Indexes `entries` by name. The search returns the foods that match every word, best first. */
export function buildFoodSearch(entries: { name: string; food: FoodEntry }[]): FoodSearch {
  const index = new MiniSearch({
    fields: ['name'],
    tokenize: splitWords,
    searchOptions: {
      combineWith: 'AND',
      tokenize: (query) => splitWords(query).slice(0, MAX_QUERY_WORD_COUNT),
    },
  });
  index.addAll(entries.map(({ name }, id) => ({ id, name })));

  return (query, mode) =>
    index.search(query, mode).flatMap(({ id }) => entries[Number(id)]?.food ?? []);
}
