import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  getYear,
  listDates,
  type CalendarDate,
} from '@weektide/core/calendar/calendarDate';
import { getInstant } from '@weektide/core/calendar/timeZone';
import { calculateTargets } from '@weektide/core/plan/targets';
import { INJECTION_SITES } from '@weektide/core/records/medication';
import type { Profile } from '@weektide/core/records/profile';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import { buildDayLogs, START_WEIGHT_KG, type DemoDay } from './demoDay';
import { DEMO_FOODS } from './demoFoods';

const WEGOVY = { drug: 'semaglutide', form: 'injection', productId: 'wegovy' } as const;
const DOSE_STEPS = [
  { firstWeekIndex: 0, doseMg: 0.25 },
  { firstWeekIndex: 4, doseMg: 0.5 },
  { firstWeekIndex: 12, doseMg: 1 },
  { firstWeekIndex: 22, doseMg: 1.7 },
];

/** Returns the dose of a dose day, preceded by a new plan if the strength changed. */
function buildDoseRecords({ date, dayIndex, isToday }: DemoDay, timeZone: string): RecordChange[] {
  const weekIndex = dayIndex / 7;
  const step = DOSE_STEPS.findLast(({ firstWeekIndex }) => firstWeekIndex <= weekIndex);
  if (!step || !Number.isInteger(weekIndex) || isToday) return [];

  const medication = { ...WEGOVY, doseMg: step.doseMg };
  const takenAt = getInstant(date, `08:${10 + ((weekIndex * 17) % 45)}`, timeZone).toISOString();
  const site = INJECTION_SITES[weekIndex % INJECTION_SITES.length] ?? null;
  const dose: RecordChange = {
    type: 'dose',
    id: randomUUID(),
    payload: { ...medication, takenAt, date, timeZone, site },
  };
  if (weekIndex !== step.firstWeekIndex) return [dose];
  return [
    {
      type: 'medicationPlan',
      id: date,
      payload: { ...medication, intervalDays: 7, lastDoseAt: null, activeFrom: date },
    },
    dose,
  ];
}

function buildAccountRecords(startDate: CalendarDate): RecordChange[] {
  const profile: Profile = {
    sex: 'female',
    birthYear: getYear(startDate) - 44,
    heightCm: 168,
    startDate,
    startWeightKg: START_WEIGHT_KG,
    goalWeightKg: 76,
    activity: 'moderate',
  };
  const { targets } = calculateTargets(profile, START_WEIGHT_KG, startDate);
  const libraryItems = Object.entries(DEMO_FOODS).flatMap(([slot, foods]) =>
    foods.map((payload, index): RecordChange => ({
      type: 'libraryItem',
      id: `${slot}-${index}`,
      payload,
    })),
  );
  return [
    { type: 'profile', id: 'profile', payload: profile },
    {
      type: 'targets',
      id: startDate,
      payload: { ...targets, computedAt: new Date(startDate).toISOString() },
    },
    ...libraryItems,
  ];
}

/** Returns an invented account that started `weekCount` weeks before `today`, so a dose is due. */
export function buildDemoHistory(
  today: CalendarDate,
  timeZone: string,
  weekCount = 26,
): RecordChange[] {
  const startDate = addCalendarDays(today, -7 * weekCount);
  const days = listDates({ from: startDate, to: today }).map((date, dayIndex) => ({
    date,
    dayIndex,
    isToday: date === today,
  }));
  return [
    ...buildAccountRecords(startDate),
    ...days.flatMap((day) => [...buildDoseRecords(day, timeZone), ...buildDayLogs(day)]),
  ];
}
