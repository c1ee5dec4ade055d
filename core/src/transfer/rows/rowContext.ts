import type { CalendarDate } from '../../calendar/calendarDate';
import type { DecimalMark } from '../cells/quantity';
import type { DateOrder, WeightNotation } from '../importTypes';
import type { Table } from '../table/readTable';
import type { ZoneConverter } from '../zoneConverter';

/** Everything that is worked out once for all the rows of a table. */
export interface RowContext extends Pick<Table, 'columns' | 'commentUnit'> {
  todayEpochDay: number;
  timeZone: string;
  zones: ZoneConverter;
  dateOrder: DateOrder;
  weightUnit?: WeightNotation;
  /** True if weights such as 13.25 show that the digits after a point are not pounds. */
  hasDecimalWeights: boolean;
  hasKilojouleCells: boolean;
  /** False for our own export, in which "Total" can only be the name of a food. */
  canHaveTotals: boolean;
  /** Those of the energy or water column. No other quantity reaches 1,000. */
  thousandsMarks: DecimalMark[];
}

export interface DatedRow {
  cells: string[];
  date: CalendarDate;
  /** The local time in milliseconds from midnight, or null if the row has none. */
  timeMs: number | null;
  /** Null unless the row gives its offset from UTC. */
  instantMs: number | null;
}
