import { millisecondsInDay } from 'date-fns/constants';
import type { DateOrder } from '../importTypes';

const MIN_YEAR = 1900;

/** 2026-03-02, 2026.3.2, 2026年3月2日 */
const YEAR_FIRST = /^\D*(\d{4})\D{1,2}(\d{1,2})\D{1,2}(\d{1,2})\D*$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})\D*$/;
/** 03/02/2026, 2.3.26, Mon 02-03-2026. Also matches when a time follows. */
const YEAR_LAST = /^\D*(\d{1,2})[./-] ?(\d{1,2})[./-] ?(\d{4}|\d{2})(?!\d)/;

/** Month names in English, German, French, Spanish, Portuguese, Italian and Dutch. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|maa|mrt|mrz)/,
  /^(apr|abr|avr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^(sep|set)/,
  /^(oct|okt|out|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

function buildEpochDay(yearText: string, month: number, day: number): number | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= MIN_YEAR ? date.getTime() / millisecondsInDay : null;
}

/** 2 mar 2026, march 2nd, 2026, 02-mar-26, 2026-mar-02 */
function parseNamedMonthDate(text: string): number | null {
  // The last match, because a weekday comes first and "mardi" and "martes" also match March.
  const month = (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .findLast((candidate) => candidate > 0);
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!month || !first || !second || otherNumbers.length > 0) return null;

  return first.length === 4
    ? buildEpochDay(first, month, Number(second))
    : buildEpochDay(second, month, Number(first));
}

/** Returns the days from 1970-01-01 to the date in `text`, a result of `foldText`, or null. */
export function parseEpochDay(text: string, dateOrder: DateOrder): number | null {
  const yearFirstMatch = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirstMatch) {
    const [, year = '', month, day] = yearFirstMatch;
    return buildEpochDay(year, Number(month), Number(day));
  }

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return parseNamedMonthDate(text);
  return dateOrder === 'month-first'
    ? buildEpochDay(year, Number(first), Number(second))
    : buildEpochDay(year, Number(second), Number(first));
}

/** Returns a date such as 03/02/2026 in `text`, a result of `foldText`, without weekday or time. */
export function findYearLastDate(text: string): string | undefined {
  return YEAR_LAST.exec(text)?.[0].replace(/^\D+/, '');
}

/** Returns the order that `text`, a result of `foldText`, proves. Null if the order is irrelevant. */
export function inferDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST.exec(text);
  if (!match) return null;

  const first = Number(match[1]);
  const second = Number(match[2]);
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return null;
  if (first > 12) return 'day-first';
  return second > 12 ? 'month-first' : 'ambiguous';
}
