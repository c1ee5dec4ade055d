import type { LogType, RecordType, StoredRecord } from '../records/recordTypes';

export type TypedRecord<Types extends RecordType = RecordType> = {
  [Type in Types]: StoredRecord<Type> & { type: Type };
}[Types];

export type LogRecord = TypedRecord<LogType>;

/** A log record before it has an id. */
export type LogEntry = { [Type in LogType]: Omit<TypedRecord<Type>, 'id'> }[LogType];

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** 13.5 is 13 st 7 lb in `st`, and 13 st 5 lb in `st.lb`. */
export const WEIGHT_NOTATIONS = ['kg', 'lb', 'st', 'st.lb'] as const;
export type WeightNotation = (typeof WEIGHT_NOTATIONS)[number];

/** An answer applies only where the file itself leaves the point open. */
export interface ImportAnswers {
  weightUnit?: WeightNotation;
  dateOrder?: DateOrder;
}

export interface ImportQuestion {
  key: keyof ImportAnswers;
  /** The first ambiguous weight or date. */
  example: string;
}

/** The number of rows read between two progress reports. */
export const ROWS_PER_BATCH = 1000;

/** Receives a fraction from 0 to 1. It is awaited, so it can yield to the UI or throw to cancel. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export interface ImportOptions {
  now: Date;
  timeZone: string;
  answers: ImportAnswers;
  onProgress?: ProgressListener;
}

export interface SkippedRow {
  /** Such as "Line 4" or "weight.csv, line 4". */
  location: string;
  reason: string;
}

export interface ImportContent {
  records: LogRecord[];
  skippedRows: SkippedRow[];
}

export type ImportResult =
  | ({ status: 'ready' } & ImportContent)
  | { status: 'question'; question: ImportQuestion }
  | { status: 'refused'; message: string };
