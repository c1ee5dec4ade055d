import { addCalendarDays } from '@weektide/core/calendar/calendarDate';
import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import { COMMON_SYMPTOMS } from '@weektide/core/symptoms/symptoms';
import {
  buildDose,
  buildMeal,
  buildPlan,
  buildProfile,
  buildTargets,
} from '@weektide/core/test/builders';
import { buildSideEffectRecord } from '@weektide/core/test/reportFixtures';

const TODAY = getCalendarDate(new Date(), 'America/New_York');
const SAXENDA = { drug: 'liraglutide', productId: 'saxenda' };

export const MARKUP_NOTE = `<script>alert("x")</script> it's "bad" & 🤢 بعد العشاء غثيان\nבחילה בערב`;

const getPastDate = (daysAgo) => addCalendarDays(TODAY, -daysAgo);

const listIndexes = (length) => Array.from({ length }, (_, index) => index);

/** Returns the records of an account that started `daysAgo` at 90 kg, with a goal of 75 kg. */
export function buildAccount(daysAgo, { weightUnit = 'kg', plan = {} } = {}) {
  const startDate = getPastDate(daysAgo);
  return [
    { type: 'profile', id: 'profile', payload: buildProfile({ startDate }) },
    { type: 'preferences', id: 'preferences', payload: { weightUnit, waterUnit: 'ml' } },
    { type: 'targets', id: startDate, payload: buildTargets() },
    {
      type: 'medicationPlan',
      id: startDate,
      payload: buildPlan({ activeFrom: startDate, lastDoseAt: null, ...plan }),
    },
  ];
}

/** Returns daily weigh-ins that fluctuate around a straight line. */
export function buildWeighIns({ daysAgo, dayCount, startKg, dailyChangeKg }) {
  return listIndexes(dayCount).map((index) => {
    const date = getPastDate(daysAgo - index);
    const kg = startKg + index * dailyChangeKg + 0.4 * Math.sin(index ** 2);
    return { type: 'weight', id: date, payload: { date, kg } };
  });
}

/** Daily dosing, 19 dose changes, every listed symptom, typed ones, and notes of the maximum length. */
export function buildCrowdedAccount() {
  const symptoms = [...COMMON_SYMPTOMS, 'Tingling hands', 'כאב גב', 'Hiccups'];
  const notes = [MARKUP_NOTE, 'A long note. '.repeat(76), 'x'.repeat(1000)];
  const doses = listIndexes(80).map((index) => ({
    type: 'dose',
    id: `dose-${index}`,
    payload: buildDose({
      ...SAXENDA,
      date: getPastDate(79 - index),
      doseMg: [0.6, 1.2, 1.8, 2.4, 3][Math.floor(index / 4) % 5],
    }),
  }));
  const sideEffects = listIndexes(250).map((index) =>
    buildSideEffectRecord({
      date: getPastDate(Math.floor(index / 3)),
      symptom: symptoms[index % symptoms.length],
      severity: [3, 1, 1, 2, 1, 1, 2][index % 7],
      note: notes[index] ?? null,
    }),
  );
  return [
    ...buildAccount(100, { weightUnit: 'st', plan: { ...SAXENDA, intervalDays: 1 } }),
    ...buildWeighIns({ daysAgo: 99, dayCount: 100, startKg: 90, dailyChangeKg: -0.12 }),
    { type: 'meal', id: 'meal', payload: buildMeal({ date: TODAY, fiberG: 4 }) },
    { type: 'water', id: 'water', payload: { date: TODAY, ml: 1500 } },
    ...doses,
    ...sideEffects,
  ];
}
