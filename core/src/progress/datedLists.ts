import { bisector } from 'd3-array';
import type { CalendarDate, DateRange } from '../calendar/calendarDate';

interface Dated {
  date: CalendarDate;
}

const dateBisector = bisector(({ date }: Dated) => date);

/** Returns the items dated in `range`, by binary search. `items` is oldest first. */
export function sliceByDate<Item extends Dated>(items: Item[], { from, to }: DateRange): Item[] {
  return items.slice(dateBisector.left(items, from), dateBisector.right(items, to));
}

/** Returns the last item dated on or before `date`, by binary search. `items` is oldest first. */
export function findLatestByDate<Item extends Dated>(
  items: Item[],
  date: CalendarDate,
): Item | undefined {
  return items[dateBisector.right(items, date) - 1];
}
