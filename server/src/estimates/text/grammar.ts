import numberToWords from 'number-to-words';
import { DESCRIPTORS } from '../../foods/bundled/descriptors';
import type { EverydayFood } from '../../foods/bundled/recipe';
import { splitPhrases } from '../../foods/bundled/tokens';
import {
  COURSE_PHRASES,
  DESCRIPTOR_PHRASES,
  EATING_VERBS,
  LEAVING_PHRASES,
  STOP_WORDS,
  UNFINISHED_PHRASES,
} from './grammarPhrases';
import { FACTOR_BY_SIZE, UNITS } from './units';

/** `then` starts another course. `contents` precedes each food of "omelet (3 eggs, ham)". */
export type Link = 'none' | 'comma' | 'then' | 'and' | 'or' | 'with' | 'on' | 'contents';

/** `leftSome` states that food was left, but not how much. */
export type Verb = 'ate' | 'ateOnly' | 'left' | 'leftSome';

/** The role of a word or phrase in a description. */
export type Meaning =
  | { kind: 'food'; food: EverydayFood }
  | { kind: 'exclusion'; foodPhrase: string }
  | { kind: 'number' | 'addend'; value: number }
  | { kind: 'unit'; unit: string }
  | { kind: 'length'; inches: number }
  | { kind: 'link'; link: Link }
  | { kind: 'verb'; verb: Verb }
  | { kind: 'size' | 'each' | 'descriptor' | 'negation' | 'stopWord' | 'unknown' };

const PHRASE_LISTS: [string, Meaning][] = [
  [STOP_WORDS, { kind: 'stopWord' }],
  [DESCRIPTOR_PHRASES, { kind: 'descriptor' }],
  [EATING_VERBS.join(), { kind: 'verb', verb: 'ate' }],
  [
    EATING_VERBS.map((verb) => `only ${verb}, ${verb} only, ${verb} just`).join(),
    { kind: 'verb', verb: 'ateOnly' },
  ],
  [LEAVING_PHRASES, { kind: 'verb', verb: 'left' }],
  [UNFINISHED_PHRASES, { kind: 'verb', verb: 'leftSome' }],
  [COURSE_PHRASES, { kind: 'link', link: 'then' }],
  ['but, because', { kind: 'link', link: 'comma' }],
  ['and, plus', { kind: 'link', link: 'and' }],
  ['or, nor', { kind: 'link', link: 'or' }],
  [
    'with, in, over, add, topped with, served with, filled with, dipped in',
    { kind: 'link', link: 'with' },
  ],
  ['on', { kind: 'link', link: 'on' }],
  [
    "no, not, without, with no, with out, hold, minus, sans, except, skip, skipped, didn't, instead of",
    { kind: 'negation' },
  ],
  [
    'bunless, protein style, lettuce wrap, lettuce wrapped, lettuce bun, in a lettuce wrap, wrapped in lettuce',
    { kind: 'exclusion', foodPhrase: 'bun' },
  ],
  ['skin removed, skin off', { kind: 'exclusion', foodPhrase: 'skin' }],
  ['a, an, another, single, whole, entire, extra', { kind: 'number', value: 1 }],
  ['couple, pair, double', { kind: 'number', value: 2 }],
  ['few, triple', { kind: 'number', value: 3 }],
  ['several', { kind: 'number', value: 4 }],
  ['dozen', { kind: 'number', value: 12 }],
  ['hundred', { kind: 'number', value: 100 }],
  ['half', { kind: 'number', value: 1 / 2 }],
  ['third', { kind: 'number', value: 1 / 3 }],
  ['quarter, fourth', { kind: 'number', value: 1 / 4 }],
  ['most', { kind: 'number', value: 3 / 4 }],
  ['and a half, and 1/2', { kind: 'addend', value: 1 / 2 }],
  ['each', { kind: 'each' }],
  ['g of protein', { kind: 'unit', unit: 'g protein' }],
  ['foot long', { kind: 'unit', unit: 'footlong' }],
  ['count, ct', { kind: 'unit', unit: 'piece' }],
  ['t', { kind: 'unit', unit: 'tsp' }],
];

const MAX_SPELLED_NUMBER = 500;
const MAX_LENGTH_INCHES = 20;

/** Returns the meaning of each normalized phrase that is not a food. Later entries take precedence. */
export function buildGrammar(): Map<string, Meaning> {
  const grammar = new Map<string, Meaning>();
  const addPhrases = (list: string, meaning: Meaning): void => {
    for (const phrase of splitPhrases(list)) grammar.set(phrase, meaning);
  };

  for (const word of DESCRIPTORS) grammar.set(word, { kind: 'descriptor' });
  for (const mark of ',;.+/\n') grammar.set(mark, { kind: 'link', link: 'comma' });
  for (const unit of UNITS) addPhrases(unit, { kind: 'unit', unit });
  for (const size of FACTOR_BY_SIZE.keys()) addPhrases(size, { kind: 'size' });
  for (let value = 1; value <= MAX_SPELLED_NUMBER; value++) {
    const words = numberToWords.toWords(value);
    addPhrases(words, { kind: 'number', value });
    addPhrases(words.replace('hundred ', 'hundred and '), { kind: 'number', value });
    if (value > MAX_LENGTH_INCHES) continue;
    for (const length of [value, words])
      addPhrases(`${length} inch`, { kind: 'length', inches: value });
  }
  for (const [list, meaning] of PHRASE_LISTS) addPhrases(list, meaning);
  return grammar;
}
