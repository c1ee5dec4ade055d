import type { LogType } from '../../records/recordTypes';
import { UNITS_BY_SPELLING, type Unit } from '../cells/quantity';
import { toKeyword } from '../cells/text';
import { EXCLUDED_TABLE_HEADERS, HEADER_NAMES, type Field } from './headerNames';

export interface Column {
  index: number;
  /** The unit that the header names. */
  unit?: Unit;
}

/** `stone` is a second weight column, in a sheet that puts stone and pounds side by side. */
export type Columns = Partial<Record<Field | 'stone', Column>>;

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

export function mapColumns(header: string[]): Columns {
  const keywords = header.map(toKeyword);
  const columns: Columns = Object.fromEntries(
    Object.entries(HEADER_NAMES).map(([field, names]) => [field, findColumns(keywords, names)[0]]),
  );

  const weightColumns = findColumns(keywords, HEADER_NAMES.weight);
  const preferredWeight = weightColumns.find(({ unit }) => unit === 'kg' || unit === 'lb');
  return {
    ...columns,
    time: columns.time?.index === columns.date?.index ? undefined : columns.time,
    weight: preferredWeight ?? columns.weight,
    stone: preferredWeight && weightColumns.find(({ unit }) => unit === 'st'),
  };
}

/** Returns the types of log that a table with `header` holds: none if it is not a header row. */
export function listLogTypes(header: string[], columns: Columns): LogType[] {
  if (!columns.date || EXCLUDED_TABLE_HEADERS.some((name) => hasColumn(header, name))) return [];

  // Calories with no food or meal beside them are a daily total.
  if (columns.energy && (columns.foodName ?? columns.slot)) {
    // In a food log, a weight in grams or with no unit is that of the food.
    return (columns.weight?.unit ?? 'g') === 'g' ? ['meal'] : ['meal', 'weight'];
  }

  const logTypes: LogType[] = [];
  if (columns.medication) logTypes.push('dose');
  if (columns.weight ?? (columns.metric && columns.amount)) logTypes.push('weight');
  if (columns.dayNote ?? (columns.symptom && columns.severity)) logTypes.push('sideEffect');
  // Beside other logs, water is a daily total.
  if (logTypes.length === 0 && columns.water?.unit === 'ml') logTypes.push('water');
  return logTypes;
}
