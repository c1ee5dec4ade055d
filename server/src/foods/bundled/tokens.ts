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
  /\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\d{1,2}:\d\d/, // 8am, 12:30
  /\d+(?:\.\d+)?%|\d\d\/\d\d?/, // 2%, 80/20
  /(?:\d+[ -])?\d[/⁄]\d+|(?:\d+ ?)?[¼-¾⅐-⅞]/, // 1 1/2, 1½
  /\d+(?:[.,]\d+)?|(?<![a-z.])\.\d+/, // 2, 1.5, 1,5, .5
  /\bw\/o(?:ut)?\b/,
  /\p{L}[\p{L}\p{M}'’]*/u,
  /[,;.+&×*\n]|(?<=\d ?)[-–](?= ?\d)|(?<=\d)["”]|\p{Extended_Pictographic}/u,
];
const TOKEN_PATTERN = new RegExp(TOKEN_PATTERNS.map(({ source }) => source).join('|'), 'giu');

// The default rules give "browny" and "quich".
pluralize.addSingularRule(/(brownie|blondie|toastie|hoagie|sarnie|quiche|brioche)s$/, '$1');

/** Splits `text` into words, numbers and separators. Other characters are dropped. */
export function tokenizeText(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].flatMap(({ 0: match, index: start }) => {
    const typedWord = match
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\p{M}'’]/gu, '');
    const isInflected = typedWord.length > 2 && typedWord.endsWith('s');
    const singular = isInflected ? pluralize.singular(typedWord) : typedWord;
    const words = SPELLING_BY_VARIANT.get(singular)?.split(' ') ?? [singular];
    const isPlural = singular !== typedWord;
    return words.map((word) => ({ word, isPlural, start, end: start + match.length }));
  });
}

/** Returns the normalized words of a food name, without punctuation. */
export function splitWords(name: string): string[] {
  return tokenizeText(name)
    .map(({ word }) => word)
    .filter((word) => !/^[,;.+\n]$/.test(word));
}
