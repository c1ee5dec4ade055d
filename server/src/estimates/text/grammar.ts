import numberToWords from 'number-to-words';
import { DESCRIPTORS } from '../../foods/bundled/descriptors';
import type { EverydayFood } from '../../foods/bundled/recipe';
import { splitPhrases } from '../../foods/bundled/tokens';
import { FACTOR_BY_SIZE, UNITS } from './units';

export type Link = 'comma' | 'and' | 'or' | 'with' | 'on';

/** The role of a word or phrase in a description. */
export type Meaning =
  | { kind: 'food'; food: EverydayFood }
  | { kind: 'exclusion'; foodPhrase: string }
  | { kind: 'number' | 'addend'; value: number }
  | { kind: 'unit'; unit: string }
  | { kind: 'link'; link: Link }
  | { kind: 'size' | 'each' | 'descriptor' | 'negation' | 'stopWord' | 'unknown' };

const STOP_WORDS = `
  i, i've, i'm, we, me, my, our, his, her, their, the, some, any, of, it, that, this, them, had,
  have, having, has, ate, eat, eaten, eating, drank, drink, got, grabbed, ordered, made, make,
  finished, snacked, was, were, is, just, only, about, around, approx, approximately, roughly,
  maybe, like, ish, think, very, really, so, quick, for, from, at, as, to, x, today, tonight,
  yesterday, morning, afternoon, evening, night, last, earlier, work, home, home made,
  restaurant, cafe, takeaway, takeout, take out, store bought, regular, normal, standard, level,
  size, sized, style, total, more, rare, well done, medium rare, neat, on the rocks,
  on the side, on top, to go`;

/** Qualifiers that are not `DESCRIPTORS`, because their words also name or distinguish foods. */
const DESCRIPTOR_PHRASES = `
  greek, whole wheat, whole grain, multigrain, wheat, sugar free, no sugar added,
  no added sugar, low sugar, zero sugar, gluten free, dairy free, lactose free, low carb,
  low kcal, low sodium, high protein, high fiber, grass fed, free range, plant based,
  extra lean, extra firm, bone in, skin on, thin crust, deep dish, stuffed crust, air fryer,
  burger king, chick fil a, five guys, in and out, jimmy dean, olive garden, panda express,
  papa john's, pizza hut, taco bell, tim hortons, trader joe's, ben and jerry's`;

const PHRASE_LISTS: [string, Meaning][] = [
  [STOP_WORDS, { kind: 'stopWord' }],
  [DESCRIPTOR_PHRASES, { kind: 'descriptor' }],
  [
    'then, and then, also, but, after, followed by, breakfast, brunch, lunch, dinner, supper, snack, dessert',
    { kind: 'link', link: 'comma' },
  ],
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
  ['12 inch, foot long', { kind: 'unit', unit: 'footlong' }],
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
    for (const length of [value, words]) addPhrases(`${length} inch`, { kind: 'stopWord' });
  }
  for (const [list, meaning] of PHRASE_LISTS) addPhrases(list, meaning);
  return grammar;
}
