import pluralize from 'pluralize';

const MIN_PREFIX_LENGTH = 3;
const MAX_QUERY_WORD_COUNT = 12;

export interface QueryTerms {
  /** A food matches if its search terms contain all of these. */
  prefixes: string[];
  /** A match that also contains all of these ranks higher: "ham" before "hamburger". */
  wholeWords: string[];
}

/** Ignores case, accents and apostrophes, so that "Reese's" and "reeses" are the same word. */
export function splitWords(text: string): string[] {
  const folded = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '');
  return folded.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

function toSingular(word: string): string {
  return word.length > MIN_PREFIX_LENGTH && word.endsWith('s') ? pluralize.singular(word) : word;
}

function toWholeWordTerm(singular: string): string {
  return `${singular}$`;
}

/**
 * Returns the index terms of `name`: each word's prefixes, singular and whole-word term.
 * Prefixes are stored because a full-text prefix query (`cho:*`) first collects every matching row.
 */
export function buildSearchTerms(name: string): string[] {
  const terms = new Set<string>();
  for (const word of splitWords(name)) {
    for (let length = MIN_PREFIX_LENGTH; length <= word.length; length++) {
      terms.add(word.slice(0, length));
    }
    const singular = toSingular(word);
    terms.add(singular).add(toWholeWordTerm(singular));
  }
  return [...terms];
}

/** A word shorter than the stored prefixes affects only ranking, unless all words are short ("V8"). */
export function parseQuery(query: string): QueryTerms {
  const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT).map(toSingular);
  const longWords = words.filter((word) => word.length >= MIN_PREFIX_LENGTH);
  return {
    prefixes: longWords.length > 0 ? longWords : words,
    wholeWords: words.map(toWholeWordTerm),
  };
}
