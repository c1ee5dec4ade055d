import { numericQuantity } from 'numeric-quantity';
import type { BundledFoods } from '../../foods/bundled/bundledFoods';
import { buildGrammar, type Meaning } from './grammar';
import { findCorrection } from './spelling';

const MIN_JOINED_WORD_LENGTH = 3;

export interface Lexicon {
  findMeaning: (words: string[]) => Meaning | undefined;
  correctSpelling: (word: string) => string;
}

/** A range is its midpoint. A time starts a course. A percentage or lean ratio (80/20) is a stop word. */
function parseNumeral(word: string): Meaning | undefined {
  if (!/\p{N}/u.test(word)) return undefined;
  if (/^at |:|[ap]m$/.test(word)) return { kind: 'link', link: 'then' };
  const hasDecimalComma = /,\d{1,2}$|^0,/.test(word);
  const [, low, high] = /^(\d+)(?: ?[-–] ?| to | or )(\d+)$/.exec(word) ?? [];
  const value = low
    ? (Number(low) + Number(high)) / 2
    : numericQuantity(word, { decimalSeparator: hasDecimalComma ? ',' : '.' });
  return Number.isNaN(value) || /^\d\d\//.test(word)
    ? { kind: 'stopWord' }
    : { kind: 'number', value };
}

export function buildLexicon({ everydayNames, findConfidentMatch }: BundledFoods): Lexicon {
  const grammar = buildGrammar();
  const { foodsByPhrase } = everydayNames;
  const knownWords = new Set(
    [...foodsByPhrase.keys(), ...grammar.keys()].flatMap((phrase) => phrase.split(' ')),
  );
  const vocabulary = [...knownWords];
  // Matches "oat meal" and "peanutbutter".
  const foodsByJoinedPhrase = new Map(
    [...foodsByPhrase].map(([phrase, food]) => [phrase.replaceAll(' ', ''), food]),
  );

  return {
    findMeaning(words) {
      const phrase = words.join(' ');
      if (grammar.has(phrase)) return grammar.get(phrase);
      const canJoin = words.every((word) => word.length >= MIN_JOINED_WORD_LENGTH);
      const food =
        foodsByPhrase.get(phrase) ??
        (canJoin ? foodsByJoinedPhrase.get(words.join('')) : undefined);
      if (food) return { kind: 'food', food };
      return words.length === 1 ? parseNumeral(phrase) : undefined;
    },
    correctSpelling(word) {
      const correction = knownWords.has(word) ? undefined : findCorrection(word, vocabulary);
      return correction && !findConfidentMatch(word) ? correction : word;
    },
  };
}
