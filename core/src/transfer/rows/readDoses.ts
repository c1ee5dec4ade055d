import { millisecondsInHour } from 'date-fns/constants';
import type { Dose } from '../../records/medication';
import { parseTime } from '../cells/time';
import { catchRowError, quoteCell, RowError } from '../importErrors';
import type { LogEntry } from '../importTypes';
import { getCell } from '../table/readTable';
import { parseSite, readMedication } from './readMedication';
import type { DatedRow, RowContext } from './rowContext';
import { getUnitCell } from './unitCell';

const DEFAULT_TIME_MS = 12 * millisecondsInHour;
const MAX_DOSES_PER_ROW = 20;
/** A column such as "Shot #" counts the shots and names no medicine. */
const SHOT_NUMBER = /^#?\d+$/;

/** Shotsy has one row a day, and gives each shot of that day its own line inside the cells. */
function splitIntoShots(row: DatedRow, { columns }: RowContext): DatedRow[] {
  const shotCount = getCell(row, columns.shot ?? columns.medication).split('\n').length;
  if (shotCount === 1) return [row];
  if (shotCount > MAX_DOSES_PER_ROW) throw new RowError(`One cell lists ${shotCount} doses.`);

  const cellLines = row.cells.map((cell) => cell.split('\n'));
  return Array.from({ length: shotCount }, (_, shotIndex) => ({
    ...row,
    cells: cellLines.map((lines) => lines[lines.length === 1 ? 0 : shotIndex] ?? ''),
  }));
}

function readInstantMs(row: DatedRow, timeZone: string, { columns, zones }: RowContext): number {
  if (row.instantMs !== null) return row.instantMs;

  const cell = getCell(row, columns.time);
  const timeMs = cell === '' ? (row.timeMs ?? DEFAULT_TIME_MS) : parseTime(cell);
  if (timeMs === null) throw new RowError(`${quoteCell(cell)} isn't a time of day.`);
  return zones.toInstantMs(Date.parse(row.date) + timeMs, timeZone);
}

function readDose(row: DatedRow, context: RowContext): Dose {
  const { columns } = context;
  const unit = getUnitCell(row, columns, ['kg', 'lb', 'st']) || (columns.dose?.unit ?? '');
  const shot = getCell(row, columns.shot).replace(SHOT_NUMBER, '');
  const name = `${shot} ${getCell(row, columns.medication)}`.trim();
  const amount = `${getCell(row, columns.dose)} ${unit}`;
  const siteCell = getCell(row, columns.site);
  const formHint = `${getCell(row, columns.form)} ${siteCell}`;
  const { drug, form, productId, doseMg } = readMedication(name, amount, formHint);

  const timeZone = getCell(row, columns.timeZone) || context.timeZone;
  if (!context.zones.isValidZone(timeZone)) {
    throw new RowError(`${quoteCell(timeZone)} isn't a time zone.`);
  }

  return {
    drug,
    form,
    productId,
    doseMg,
    takenAt: new Date(readInstantMs(row, timeZone, context)).toISOString(),
    date: row.date,
    timeZone,
    site: form === 'tablet' ? null : parseSite(siteCell),
  };
}

function hasDose(row: DatedRow, { columns }: RowContext): boolean {
  const { shot, medication, dose, site } = columns;
  return [shot, medication, dose, site].some((column) => getCell(row, column) !== '');
}

export function readDoses(row: DatedRow, context: RowContext, skipReasons: string[]): LogEntry[] {
  const doses = splitIntoShots(row, context)
    .filter((shot) => hasDose(shot, context))
    .flatMap((shot) => catchRowError(skipReasons, () => readDose(shot, context)) ?? []);

  // A shot that is repeated exactly within a row was taken once.
  const distinctDoses = new Map(doses.map((dose) => [JSON.stringify(dose), dose]));
  return [...distinctDoses.values()].map((payload) => ({ type: 'dose', payload }));
}
