import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { foldText } from './text';

/** 19:15, 19:15:30.482, 19h15, 7.15 pm, 7 p.m. */
const TIME = /^(\d{1,2})(?:[:.h](\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m\.?)?$/;
/** EST, (CEST), ET. Not GMT, which states an offset. */
const ZONE_ABBREVIATION = / \(?(?!gmt)[a-z]{1,3}t\)?$/;
/** AM or PM alone, which is read as 8 o'clock. */
const BARE_PERIOD = /^[ap]\.?m\.?$/;

/** Returns the milliseconds from midnight to the time in `cell`, or null if it holds no time. */
export function parseTime(cell: string): number | null {
  const text = foldText(cell).replace(ZONE_ABBREVIATION, '').replace(BARE_PERIOD, '8 $&');
  const [, hourText, minuteText, secondText, period] = TIME.exec(text) ?? [];
  if (minuteText === undefined && period === undefined) return null;

  const writtenHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (writtenHour > 23 || minute > 59 || second > 59) return null;

  const isTwelveHour = period !== undefined && writtenHour <= 12;
  const hour = isTwelveHour ? (writtenHour % 12) + (period === 'p' ? 12 : 0) : writtenHour;
  return hour * millisecondsInHour + minute * millisecondsInMinute + second * millisecondsInSecond;
}
