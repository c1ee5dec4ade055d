import type { TextRange } from './vocabulary';

type Unit = 'kcal' | 'kj' | 'g' | 'percent' | 'other';

export interface Quantity {
  /** Digits with at most one decimal point. A string, since "05" and "5" differ to OCR repair. */
  digits: string;
  unit: Unit | null;
}

/** Each pattern includes the usual misreadings of its unit. An earlier entry wins. */
const UNIT_PATTERNS: [Unit, string][] = [
  ['kcal', 'k ?[ce][ao]?[l1i]?|\\(?ca[l1i](?![oc])'],
  ['other', 'mc?[gq9]|[uμk]g|m[l1i]|oz'],
  ['kj', 'k[j\\])]?'],
  ['g', '[gq]'],
  ['percent', '%'],
];

const DIGITS_PATTERN = [
  // Letters that resemble digits count directly before "g", as in "og" and "l.sg".
  /(?:(?<![a-z])(?:[ol]|[sdi](?=g))|\d)[\dol]{0,2}(?:[.,:][\dols]{1,2})?(?= ?g(?![a-z]))/,
  /\d(?:\d|o(?![a-z]))*(?:(?:[,·]|\. ?)\d+)?/,
  // The zeros of "carbohydrateog", "fibresog" and "calories o".
  /(?<=[es])o(?= ?g(?![a-z]))|(?<![a-z])o$/,
  // The 1 of "lessthanlg".
  /(?<=than)[il](?= ?g)/,
]
  .map(({ source }) => source)
  .join('|');

const QUANTITY_PATTERN = new RegExp(
  `(?<digits>${DIGITS_PATTERN})(?: ?(?:${UNIT_PATTERNS.map(([unit, pattern]) => `(?<${unit}>${pattern})`).join('|')}))?`,
  'g',
);
const NEGLIGIBLE_PATTERN = /^\s*(?:traces?|nil|negligible)\s*$/;

function normalizeDigits(text: string): string {
  return text
    .replace(/[od]/g, '0')
    .replace(/[il]/g, '1')
    .replaceAll('s', '5')
    .replace(/[.,:·] ?/, '.');
}

/** `text` must be the result of `normalizeText`. "<1g" yields 1, the printed bound. */
export function findQuantities(text: string): (TextRange & Quantity)[] {
  if (NEGLIGIBLE_PATTERN.test(text)) {
    return [{ digits: '0', unit: 'g', start: text.search(/\S/), end: text.length }];
  }
  return [...text.matchAll(QUANTITY_PATTERN)].map(({ 0: match, index, groups = {} }) => {
    const unit = UNIT_PATTERNS.find(([name]) => groups[name])?.[0] ?? null;
    const digits = normalizeDigits(groups.digits ?? '');
    return { digits, unit, start: index, end: index + match.length };
  });
}

/** Energy never has three decimals, so the mark in "1,060" separates thousands. */
export function parseEnergy({ digits }: Quantity): number {
  return Number(digits.replace(/\.(?=\d{3}$)/, ''));
}

/**
 * Returns the digits of `quantity` as grams, or null if it cannot be a mass in grams.
 * If `isUnitExpected`, the label prints "g" after each value, so a final 8 or 9 is a misread "g".
 */
export function getGramDigits({ digits, unit }: Quantity, isUnitExpected: boolean): string | null {
  if (unit !== null && unit !== 'g') return null;
  const withoutUnit = unit === null && isUnitExpected ? digits.replace(/(?<=\d)[89]$/, '') : digits;
  // No label prints a leading zero without a decimal mark after it.
  return withoutUnit.replace(/^0(?=\d+$)/, '0.');
}
