import { strToU8, zipSync, type Zippable } from 'fflate';
import Papa from 'papaparse';
import { getMedicationName } from '../medication/products';
import { SITE_NAMES } from '../medication/sites';
import { MEAL_SLOT_NAMES } from '../nutrition/mealSlots';
import { LOG_TYPES, type LogType } from '../records/recordTypes';
import { SEVERITY_NAMES } from '../symptoms/symptoms';
import { roundToDecimals } from '../units/decimal';
import { convertFromKg, splitIntoStoneAndPounds } from '../units/weight';
import { FORMULA_PATTERN } from './formulaEscape';
import type { LogRecord, TypedRecord } from './importTypes';
import { formatRecordsFile, RECORDS_FILE_NAME } from './recordsFile';
import { MEAL_EXPORT_HEADER } from './table/headerNames';
import { createZoneConverter, formatClockTime, type ZoneConverter } from './zoneConverter';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** The import recognizes each of these tables by its header. */
const LOG_TABLES: Record<LogType, { fileName: string; header: string[] }> = {
  dose: {
    fileName: 'doses.csv',
    header: ['Date', 'Time', 'Time zone', 'Medication', 'Form', 'Dose (mg)', 'Site'],
  },
  meal: { fileName: 'meals.csv', header: MEAL_EXPORT_HEADER },
  sideEffect: { fileName: 'side-effects.csv', header: ['Date', 'Symptom', 'Severity', 'Note'] },
  water: { fileName: 'water.csv', header: ['Date', 'Water (ml)'] },
  weight: {
    fileName: 'weights.csv',
    header: ['Date', 'Weight (kg)', 'Weight (lb)', 'Stone and pounds'],
  },
};

/** Returns the cells that follow the date. */
function buildCells({ type, payload }: LogRecord, zones: ZoneConverter): unknown[] {
  switch (type) {
    case 'dose': {
      const { takenAt, timeZone, form, doseMg, site } = payload;
      const time = formatClockTime(zones.toWallClockMs(Date.parse(takenAt), timeZone));
      return [time, timeZone, getMedicationName(payload), form, doseMg, site && SITE_NAMES[site]];
    }
    case 'meal': {
      const { slot, name, kcal, proteinG, carbsG, fatG, fiberG } = payload;
      return [MEAL_SLOT_NAMES[slot], name, kcal, proteinG, carbsG, fatG, fiberG];
    }
    case 'sideEffect':
      return [payload.symptom, SEVERITY_NAMES[payload.severity], payload.note];
    case 'water':
      return [payload.ml];
    case 'weight': {
      const { kg } = payload;
      const { stone, pounds } = splitIntoStoneAndPounds(kg);
      return [kg, roundToDecimals(convertFromKg(kg, 'lb'), 1), `${stone} st ${pounds} lb`];
    }
  }
}

function formatLogTable(logType: LogType, records: TypedRecord[]): string {
  const zones = createZoneConverter();
  const rows = records
    .filter((record): record is LogRecord => record.type === logType)
    .sort((first, second) => Date.parse(first.payload.date) - Date.parse(second.payload.date))
    .map((record) => [record.payload.date, ...buildCells(record, zones)]);
  const table = [LOG_TABLES[logType].header, ...rows];
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}

/** Returns a ZIP archive with one CSV file per type of log and a JSON file of all `records`. */
export function buildExport(records: TypedRecord[], now: Date): Uint8Array<ArrayBuffer> {
  const files: Zippable = { [RECORDS_FILE_NAME]: strToU8(formatRecordsFile(records, now)) };
  for (const logType of LOG_TYPES) {
    files[LOG_TABLES[logType].fileName] = strToU8(formatLogTable(logType, records));
  }
  return zipSync(files, { mtime: now });
}
