import { parseDecimal } from '../../units/decimal';
import { foldText, toKeyword } from './text';

/** Each spelling is a keyword, as `toKeyword` returns it. */
const UNITS = [
  { unit: 'kg', spellings: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'] },
  { unit: 'st', spellings: ['stlb', 'stlbs', 'st', 'stone', 'stones'] },
  { unit: 'lb', spellings: ['lb', 'lbs', 'pound', 'pounds'] },
  { unit: 'mg', spellings: ['mg', 'milligram', 'milligrams'] },
  { unit: 'g', spellings: ['g', 'gram', 'grams'] },
  { unit: 'kcal', spellings: ['kcal', 'cal', 'cals', 'calories'] },
  { unit: 'kJ', spellings: ['kj', 'kilojoules'] },
  { unit: 'ml', spellings: ['ml'] },
  { unit: 'UTC', spellings: ['utc'] },
] as const;
export type Unit = (typeof UNITS)[number]['unit'];

export const UNITS_BY_SPELLING = new Map<string, Unit>(
  UNITS.flatMap(({ unit, spellings }) => spellings.map((spelling) => [spelling, unit] as const)),
);

export type DecimalMark = '.' | ',';

export interface Quantity {
  value: number;
  /** Undefined if the cell names no unit. */
  unit?: Unit;
}

/** Bounds the time that the patterns below can take. */
const MAX_QUANTITY_LENGTH = 40;
const PLAIN_NUMBER = /^\d+(\.\d\d?)?$/;
const NUMBER_AND_UNIT = /^([\d.,'’ ]*\d)(e[+-]?\d+)?\s*([a-z]*)\.?$/;
/** 1,014 and 1.014, in which the mark can be either a decimal mark or a thousands separator. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the integer part, its thousands separator and a fraction with a different mark. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d+)?$/;
/** A last mark that is followed by other than three digits can only be a decimal mark. */
const CERTAIN_DECIMAL_MARK = /([.,])(?:\d{1,2}|\d{4,20})(?![\d.,])/;

export function findUnit(text: string): Unit | undefined {
  return text === '' ? undefined : UNITS_BY_SPELLING.get(toKeyword(text));
}

/** Returns the marks that no cell of a column uses as a decimal mark. */
export function findThousandsMarks(cells: string[]): DecimalMark[] {
  const decimalMarks = new Set(cells.map((cell) => CERTAIN_DECIMAL_MARK.exec(cell)?.[1]));
  return (['.', ','] as const).filter((mark) => !decimalMarks.has(mark));
}

function parseDigits(digits: string, thousandsMarks: DecimalMark[]): number | null {
  const isFraction =
    AMBIGUOUS_NUMBER.test(digits) && !thousandsMarks.some((mark) => digits.includes(mark));
  const match = isFraction ? null : GROUPED_NUMBER.exec(digits);
  if (!match) return parseDecimal(digits);

  const [, integer = '', , fraction = ''] = match;
  return parseDecimal(integer.replace(/\D/g, '') + fraction);
}

/**
 * Parses a non-negative number with an optional unit. Returns null for other text. `1,014` is 1014
 * if `thousandsMarks` includes the comma, and 1.014 otherwise.
 */
export function parseQuantity(cell: string, thousandsMarks: DecimalMark[] = []): Quantity | null {
  if (cell.length > MAX_QUANTITY_LENGTH) return null;
  if (PLAIN_NUMBER.test(cell)) return { value: Number(cell) };

  const [, digits = '', exponent = '', spelling = ''] = NUMBER_AND_UNIT.exec(foldText(cell)) ?? [];
  const mantissa = parseDigits(digits, thousandsMarks);
  const unit = UNITS_BY_SPELLING.get(spelling);
  if (mantissa === null || (spelling !== '' && !unit)) return null;
  return { value: Number(`${mantissa}${exponent}`), unit };
}
