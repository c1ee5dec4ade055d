import { unescapeFormula } from '../formulaEscape';

const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Spaces and punctuation. `%` stays, so that "Fat (%)" differs from "Fat". */
const SEPARATORS = /[\s!-$&-/:-@[-`{-~®\u2010-\u2027]/g;
// eslint-disable-next-line no-control-regex -- Matches control characters other than tab and line feed.
const CONTROL_CHARACTERS = /[\0-\x08\x0b-\x1f\x7f]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Hermes calls into the platform for each `normalize`, which ASCII text does not need. */
function normalizeText(text: string, form: 'NFC' | 'NFKD'): string {
  return NON_ASCII.test(text) ? text.normalize(form) : text;
}

/** Returns `text` in lower case, without accents and with full-width forms as ASCII. */
export function foldText(text: string): string {
  return normalizeText(text, 'NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Returns the same keyword for spellings that differ in case, accents, spaces or punctuation. */
export function toKeyword(text: string): string {
  return foldText(text).replace(SEPARATORS, '').replaceAll('ß', 'ss');
}

/** Returns the user's own words in `cell`, cut to `maxLength` UTF-16 code units. */
export function parseText(cell: string, maxLength: number): string {
  const text = normalizeText(unescapeFormula(cell), 'NFC').replace(CONTROL_CHARACTERS, '').trim();
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

export function parseSingleLine(cell: string, maxLength: number): string {
  return parseText(cell.replace(/\s+/g, ' '), maxLength);
}
