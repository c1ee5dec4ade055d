import type { LogType } from '../../records/recordTypes';
import { UNITS_BY_SPELLING, type Unit } from '../cells/quantity';
import { toKeyword } from '../cells/text';
import {
  EXCLUDED_TABLE_HEADERS,
  HEADER_NAMES,
  WEIGHT_UNIT_HEADERS,
  type Field,
} from './headerNames';

export interface Column {
  index: number;
  /** The unit that the header names. */
  unit?: Unit;
}

/**
 * Beside a `weight` in kg or lb, `otherWeight` is in the other of the two, and `stone` in stone.
 * After any other `weight`, `unnamedPounds` is a column without a header, as under a merged cell.
 */
export type Columns = Partial<Record<Field | 'otherWeight' | 'stone' | 'unnamedPounds', Column>>;

/** Returns the columns that have one of `names`, in the order of `names`. */
function findColumns(keywords: string[], names: string[]): Column[] {
  return names.map(toKeyword).flatMap((name) =>
    keywords.flatMap((keyword, index) => {
      if (keyword === name) return { index, unit: UNITS_BY_SPELLING.get(name) };
      if (!keyword.startsWith(name)) return [];
      const unit = UNITS_BY_SPELLING.get(keyword.slice(name.length).replace(/^(in|en)/, ''));
      return unit ? { index, unit } : [];
    }),
  );
}

export function hasColumn(header: string[], name: string): boolean {
  return findColumns(header.map(toKeyword), [name]).length > 0;
}

function findUnnamedNeighbor(keywords: string[], column: Column | undefined): Column | undefined {
  return column && keywords[column.index + 1] === '' ? { index: column.index + 1 } : undefined;
}

function mapWeightColumns(keywords: string[]): Columns {
  const candidates = [
    ...findColumns(keywords, HEADER_NAMES.weight),
    ...findColumns(keywords, WEIGHT_UNIT_HEADERS).sort((left, right) => left.index - right.index),
  ];
  const [weight, ...otherWeights] = candidates.filter(({ unit }) => unit === 'kg' || unit === 'lb');
  if (!weight)
    return { weight: candidates[0], unnamedPounds: findUnnamedNeighbor(keywords, candidates[0]) };
  return {
    weight,
    otherWeight: otherWeights.find(({ unit }) => unit !== weight.unit),
    stone: candidates.find(({ unit }) => unit === 'st'),
  };
}

export function mapColumns(header: string[]): Columns {
  const keywords = header.map(toKeyword);
  const columns: Columns = Object.fromEntries(
    Object.entries(HEADER_NAMES).map(([field, names]) => [field, findColumns(keywords, names)[0]]),
  );

  return {
    ...columns,
    ...mapWeightColumns(keywords),
    time: columns.time?.index === columns.date?.index ? undefined : columns.time,
  };
}

/** Returns the types of log that a table with `header` holds: none if it is not a header row. */
export function listLogTypes(header: string[], columns: Columns): LogType[] {
  if (!columns.date || EXCLUDED_TABLE_HEADERS.some((name) => hasColumn(header, name))) return [];

  const logTypes: LogType[] = (columns.medication ?? columns.shot ?? columns.dose) ? ['dose'] : [];
  // Calories with no food or meal beside them are a daily total.
  if (columns.energy && (columns.foodName ?? columns.slot)) {
    // In a food log, a weight in grams or with no unit is that of the food.
    const hasBodyWeight = (columns.weight?.unit ?? 'g') !== 'g';
    return logTypes.concat(hasBodyWeight ? ['meal', 'weight'] : ['meal']);
  }

  if (columns.weight ?? (columns.metric && columns.amount)) logTypes.push('weight');
  if (columns.dayNote ?? (columns.symptom && columns.severity)) logTypes.push('sideEffect');
  // Beside other logs, water is a daily total.
  if (logTypes.length === 0 && columns.water?.unit === 'ml') logTypes.push('water');
  return logTypes;
}

export function isHeader(cells: string[]): boolean {
  return cells.length > 1 && listLogTypes(cells, mapColumns(cells)).length > 0;
}
