import type { Severity } from '../../records/dailyLogs';
import { MAX_NAME_LENGTH } from '../../records/limits';
import { getSymptomKey, getSymptomName } from '../../symptoms/symptoms';
import { parseQuantity } from '../cells/quantity';
import { parseSingleLine, toKeyword } from '../cells/text';
import { quoteCell, RowError } from '../importErrors';
import type { LogEntry } from '../importTypes';
import type { Column } from '../table/columns';
import { SYMPTOMS_BY_HEADER } from '../table/headerNames';
import { getCell, type Table } from '../table/readTable';
import { parseNote } from './readSideEffect';
import type { DatedRow, RowContext } from './rowContext';

const MAX_RATING = 10;

interface RatingColumn extends Column {
  symptom: string;
}

/** An empty cell is 0, which means that the symptom was absent. */
function parseRating(cell: string): number | null {
  const rating = cell === '' ? 0 : parseQuantity(cell)?.value;
  return rating !== undefined && Number.isInteger(rating) && rating <= MAX_RATING ? rating : null;
}

function convertToSeverity(rating: number): Severity {
  if (rating <= 3) return 1;
  return rating <= 6 ? 2 : 3;
}

/**
 * Shotsy's header ends with "Day Notes" and then the symptoms. A column with an unknown name is
 * the user's own symptom if it comes after every field and holds nothing but ratings.
 */
export function findRatingColumns({ header, columns, rows }: Table): RatingColumn[] {
  if (!columns.dayNote) return [];
  const knownSymptoms = header.map((name) => SYMPTOMS_BY_HEADER.get(toKeyword(name)));
  const lastFieldIndex = Math.max(...Object.values(columns).map((column) => column?.index ?? 0));

  return header.flatMap((name, index) => {
    const knownSymptom = knownSymptoms[index];
    if (knownSymptom) return { index, symptom: knownSymptom };

    const symptom = parseSingleLine(getSymptomKey(name), MAX_NAME_LENGTH);
    if (symptom === '' || index <= lastFieldIndex) return [];
    const hasOnlyRatings = rows.every((row) => parseRating(getCell(row, { index })) !== null);
    return hasOnlyRatings ? { index, symptom } : [];
  });
}

export function readRating(row: DatedRow, column: RatingColumn, context: RowContext): LogEntry[] {
  const { symptom } = column;
  const cell = getCell(row, column);
  const rating = parseRating(cell);
  if (rating === 0) return [];
  if (rating === null) {
    throw new RowError(
      `${getSymptomName(symptom)}: ${quoteCell(cell)} isn't a rating from 0 to 10.`,
    );
  }

  const severity = convertToSeverity(rating);
  const note = parseNote(getCell(row, context.columns.dayNote));
  return [{ type: 'sideEffect', payload: { date: row.date, symptom, severity, note } }];
}
