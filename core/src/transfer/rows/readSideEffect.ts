import { SEVERITIES } from '../../records/dailyLogs';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../records/limits';
import { COMMON_SYMPTOMS, getSymptomKey, SEVERITY_NAMES } from '../../symptoms/symptoms';
import { parseSingleLine, parseText, toKeyword } from '../cells/text';
import { quoteCell, RowError } from '../importErrors';
import type { LogEntry } from '../importTypes';
import { getCell, getTextCell } from '../table/readTable';
import type { DatedRow, RowContext } from './rowContext';

export function parseNote(cell: string): string | null {
  return parseText(cell, MAX_NOTE_LENGTH) || null;
}

/** Reads a row that names one symptom. A numeric severity is refused, since its scale is unknown. */
export function readSideEffect(row: DatedRow, { columns }: RowContext): LogEntry[] {
  const name = parseSingleLine(getTextCell(row, columns.symptom), MAX_NAME_LENGTH);
  if (name === '') return [];
  const symptom = COMMON_SYMPTOMS.find((common) => common === getSymptomKey(name)) ?? name;

  const cell = getCell(row, columns.severity);
  const keyword = toKeyword(cell);
  const severity = SEVERITIES.find((level) => SEVERITY_NAMES[level].toLowerCase() === keyword);
  if (!severity) throw new RowError(`Severity: ${quoteCell(cell)} isn't mild, medium or strong.`);

  const note = parseNote(getTextCell(row, columns.note));
  return [{ type: 'sideEffect', payload: { date: row.date, symptom, severity, note } }];
}
