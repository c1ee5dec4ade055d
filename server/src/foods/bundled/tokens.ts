import pluralize from 'pluralize';
import { SPELLING_BY_VARIANT } from './synonyms';

export interface Token {
  /** Lower case, without accents, singular and in canonical spelling. */
  word: string;
  isPlural: boolean;
  /** Offsets in the source text. */
  start: number;
  end: number;
}

const TOKEN_PATTERNS = [
  /\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\d{1,2}:\d\d|\bat \d\d?(?![\d:]|\.\d| ?[ap]m)/, // 8am, 12:30, at 8
  /^\d\d?[.)](?= )/, // the number of a list item
  /\d+(?:\.\d+)?%|\d\d\/\d\d?/, // 2%, 80/20
  /(?:\d+[ -])?\d[/⁄]\d\d?|(?:\d+ ?)?[¼-¾⅐-⅞]/, // 1 1/2, 1½
  /\d+(?: ?[-–] ?| to | or )\d+(?![./]?\d)/, // 2-3, 2 or 3
  /\d+(?:[.,]\d+)?|(?<![a-z.])\.\d+/, // 2, 1.5, 1,5, .5
  /\bw\/(?:o(?:ut)?\b)?/, // w/, w/o
  /\p{L}[\p{L}\p{M}'’]*/u,
  /(?<!(?<![a-z])(?:c|g|ml|fl|oz|lbs?|tb?sp|pcs?|dr|approx))\./, // a full stop, but not in "oz."
  /[,;+/&\n]|(?<=\d)["”]|\p{Extended_Pictographic}/u,
];
const TOKEN_PATTERN = new RegExp(TOKEN_PATTERNS.map(({ source }) => source).join('|'), 'gimu');

// The default rules give "browny" and "quich".
pluralize.addSingularRule(/((?:bick|blond|brown|calor|hoag|sarn|smooth|toast|veg)ie)s$/, '$1');
pluralize.addSingularRule(/(brioche|quiche)s$/, '$1');

function foldWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '');
}

export function singularizeWord(word: string): string {
  return word.length > 2 && word.endsWith('s') ? pluralize.singular(word) : word;
}

/** Returns the alphabetic words of `text` as typed, apart from case and accents. */
export function splitTypedWords(text: string): string[] {
  return foldWord(text).match(/\p{L}+/gu) ?? [];
}

/** Splits `text` into words, numbers and separators. Other characters are dropped. */
export function tokenizeText(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].flatMap(({ 0: match, index: start }) => {
    const typedWord = foldWord(match);
    const singular = singularizeWord(typedWord);
    const spelling = SPELLING_BY_VARIANT.get(typedWord) ?? SPELLING_BY_VARIANT.get(singular);
    const words = spelling?.split(' ') ?? [singular];
    const isPlural = singular !== typedWord;
    return words.map((word) => ({ word, isPlural, start, end: start + match.length }));
  });
}

/** Returns the normalized words of a food name, without punctuation. */
export function splitWords(name: string): string[] {
  return tokenizeText(name)
    .map(({ word }) => word)
    .filter((word) => !/^[,;.+/\n]$/.test(word));
}

/** Returns the normalized phrases of a comma-separated list. */
export function splitPhrases(list: string): string[] {
  return list.split(',').map((phrase) => splitWords(phrase).join(' '));
}
