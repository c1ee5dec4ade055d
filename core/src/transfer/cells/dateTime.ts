import { millisecondsInMinute, secondsInDay } from 'date-fns/constants';
import { DATE_ORDERS, type DateOrder } from '../importTypes';
import { parseEpochDay } from './date';
import { foldText } from './text';
import { parseTime } from './time';

/** Bounds the time that the patterns can take. */
const MAX_DATE_TIME_LENGTH = 80;
/** A spreadsheet's day count, from 1982 to 2064. */
const SERIAL_DATE = /^([345]\d{4})(?:[.,](\d+))?$/;
const SERIAL_DATE_OF_EPOCH = 25_569;
/**
 * Captures a trailing time, a name for UTC, and the sign, hours and minutes of an offset. Ignores
 * words after them, such as "EST": an abbreviation can stand for several zones.
 */
const TIME_SUFFIX =
  /(\d{1,2}:\d{2}[\d:.,]*(?: ?[ap]\.? ?m\.?)?| [01]?\d(?:\.\d\d)? ?[ap]m) ?\(?(z|utc|gmt)?(?:([+-])([01]?\d):?(\d{2})?)?\)?(?: \D+)?$/;

export interface DateTime {
  epochDay: number;
  /** Milliseconds from midnight, or null if the cell has no time. */
  timeMs: number | null;
  /** The offset from UTC, or null if the cell names none. */
  offsetMs: number | null;
}

function parseSerialDate([, days, fraction = '0']: RegExpExecArray): DateTime {
  const seconds = Math.round(Number(`0.${fraction}`) * secondsInDay);
  const timeMs = seconds === 0 ? null : seconds * 1000;
  return { epochDay: Number(days) - SERIAL_DATE_OF_EPOCH, timeMs, offsetMs: null };
}

function parseOffsetMs([, , utcName, sign, hours, minutes = '0']: RegExpExecArray): number | null {
  if (!sign) return utcName ? 0 : null;
  const offsetMs = (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute;
  return sign === '-' ? -offsetMs : offsetMs;
}

/** Parses a date with an optional time and offset. Returns null for other text. */
export function parseDateTime(cell: string, dateOrder: DateOrder): DateTime | null {
  if (cell.length > MAX_DATE_TIME_LENGTH) return null;
  const text = foldText(cell);

  const serialMatch = SERIAL_DATE.exec(text);
  if (serialMatch) return parseSerialDate(serialMatch);

  const timeMatch = TIME_SUFFIX.exec(text);
  const epochDay = parseEpochDay(text.slice(0, timeMatch?.index), dateOrder);
  if (epochDay === null) return null;
  if (!timeMatch) return { epochDay, timeMs: null, offsetMs: null };

  const timeMs = parseTime(timeMatch[1]?.trim() ?? '');
  return timeMs === null ? null : { epochDay, timeMs, offsetMs: parseOffsetMs(timeMatch) };
}

export function isDate(cell: string): boolean {
  return DATE_ORDERS.some((dateOrder) => parseDateTime(cell, dateOrder) !== null);
}
