import { createHash, randomUUID } from 'node:crypto';
import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import type { Severity } from '@weektide/core/records/dailyLogs';
import { MEAL_SLOTS } from '@weektide/core/records/food';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import { getSideEffectId } from '@weektide/core/symptoms/symptoms';
import { roundToDecimals } from '@weektide/core/units/decimal';
import { DEMO_FOODS } from './demoFoods';

export const START_WEIGHT_KG = 98;
const EVENTUAL_LOSS_KG = 19;
const LOSS_TIME_CONSTANT_DAYS = 200;

/** The probability of each symptom on days 0 to 6 after a dose. */
const SYMPTOM_PROBABILITIES: Record<string, number[]> = {
  nausea: [0.35, 0.55, 0.25],
  fatigue: [0, 0.35, 0.25, 0.1],
  constipation: [0, 0, 0.2, 0.3, 0.2],
  heartburn: [0.1, 0.1, 0, 0, 0, 0.1],
};

export interface DemoDay {
  date: CalendarDate;
  /** Days since the first dose. */
  dayIndex: number;
  isToday: boolean;
}

/** Returns a pseudorandom number from 0 to 1 that is the same on every run. */
function getRandomFraction({ dayIndex }: DemoDay, purpose: string): number {
  return createHash('sha256').update(`${dayIndex}:${purpose}`).digest().readUInt32BE() / 2 ** 32;
}

function buildMeals(day: DemoDay): RecordChange[] {
  const slots = MEAL_SLOTS.filter((slot) => !day.isToday || slot !== 'dinner');
  return slots.flatMap((slot) => {
    const foodIndex = Math.floor(getRandomFraction(day, slot) * DEMO_FOODS[slot].length);
    const food = DEMO_FOODS[slot][foodIndex];
    if (!food) return [];
    const origin = {
      source: 'library',
      photoKey: null,
      libraryItemId: `${slot}-${foodIndex}`,
    } as const;
    return {
      type: 'meal',
      id: randomUUID(),
      payload: { ...food, ...origin, slot, date: day.date },
    };
  });
}

function buildWater(day: DemoDay): RecordChange[] {
  const length = day.isToday ? 5 : 5 + Math.floor(getRandomFraction(day, 'water') * 4);
  return Array.from({ length }, (_, index) => ({
    type: 'water',
    id: randomUUID(),
    payload: { date: day.date, ml: index % 2 === 0 ? 250 : 500 },
  }));
}

function buildWeighIn(day: DemoDay): RecordChange[] {
  if (day.isToday || getRandomFraction(day, 'skipWeighIn') < 0.25) return [];
  const lossKg = EVENTUAL_LOSS_KG * (1 - Math.exp(-day.dayIndex / LOSS_TIME_CONSTANT_DAYS));
  const kg = roundToDecimals(START_WEIGHT_KG - lossKg + getRandomFraction(day, 'weight') - 0.5, 1);
  return [{ type: 'weight', id: day.date, payload: { date: day.date, kg } }];
}

function getSeverity(fraction: number): Severity {
  if (fraction < 0.65) return 1;
  return fraction < 0.93 ? 2 : 3;
}

function buildSideEffects(day: DemoDay): RecordChange[] {
  return Object.entries(SYMPTOM_PROBABILITIES).flatMap(([symptom, probabilities]) => {
    if (day.isToday || getRandomFraction(day, symptom) >= (probabilities[day.dayIndex % 7] ?? 0))
      return [];
    const severity = getSeverity(getRandomFraction(day, `${symptom}Severity`));
    const note = severity === 3 ? 'Worst in the evening, better by the next morning.' : null;
    const payload = { date: day.date, symptom, severity, note };
    return { type: 'sideEffect', id: getSideEffectId(payload), payload };
  });
}

/** Returns about 12 logs. Today is half over, with its dose and weigh-in still to come. */
export function buildDayLogs(day: DemoDay): RecordChange[] {
  return [...buildMeals(day), ...buildWater(day), ...buildWeighIn(day), ...buildSideEffects(day)];
}
