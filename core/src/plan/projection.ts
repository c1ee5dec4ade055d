import { addCalendarDays } from '../calendar/calendarDate';
import type { Weight } from '../records/dailyLogs';

const WEEKLY_LOSS_FRACTION = 0.0075;

/** Returns `start` and one point per week after it, compounding until `goalWeightKg` is reached. */
export function projectWeight(start: Weight, goalWeightKg: number): Weight[] {
  const points = [start];
  let point = start;
  while (point.kg > goalWeightKg) {
    point = {
      date: addCalendarDays(point.date, 7),
      kg: Math.max(goalWeightKg, point.kg * (1 - WEEKLY_LOSS_FRACTION)),
    };
    points.push(point);
  }
  return points;
}
