import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Dose, DoseForm, Drug } from '../records/medication';
import { sortDoses } from './doseHistory';
import { hasSameDrugAndForm } from './products';

/** Elimination half-lives. Orforglipron's is the middle of its label's range, 29 to 49 hours. */
const HALF_LIFE_HOURS: Record<Drug, number> = {
  semaglutide: 165,
  tirzepatide: 120,
  dulaglutide: 113,
  liraglutide: 13,
  orforglipron: 39,
};

export const LEVEL_PAST_DAY_COUNT = 28;
export const LEVEL_FUTURE_DAY_COUNT = 7;
/** An older dose is over ten half-lives old when the chart starts, so under 0.1% of it remains. */
export const LEVEL_HISTORY_DAY_COUNT = LEVEL_PAST_DAY_COUNT + 70;

const SAMPLES_PER_DAY = 4;
/** A discontinued medicine leaves the chart once its whole series is under this part of its peak. */
const MIN_VISIBLE_FRACTION = 0.05;

export interface LevelPoint {
  /** Days after `now`; negative in the past. */
  dayOffset: number;
  /** The sum of `doseMg × 0.5 ^ (hours since the dose / half-life)`. */
  level: number;
  /** Set on the point just after this dose. */
  dose?: Dose;
}

export interface LevelSeries {
  drug: Drug;
  form: DoseForm;
  /** Oldest first. A dose has two points, before and after it. */
  points: LevelPoint[];
  /** The highest of `points` and of the last dose's point, which can precede them. */
  peak: LevelPoint;
}

type Sample = Omit<LevelPoint, 'level'>;

const REGULAR_SAMPLES: Sample[] = Array.from(
  { length: (LEVEL_PAST_DAY_COUNT + LEVEL_FUTURE_DAY_COUNT) * SAMPLES_PER_DAY + 1 },
  (_, index) => ({ dayOffset: index / SAMPLES_PER_DAY - LEVEL_PAST_DAY_COUNT }),
);

/** All of `doses` share a half-life, so their sum decays as one amount between samples. */
function calculatePoints(doses: Dose[], drug: Drug, now: Date): LevelPoint[] {
  const halfLifeDays = (HALF_LIFE_HOURS[drug] * millisecondsInHour) / millisecondsInDay;
  const doseSamples = doses.map((dose) => ({
    dayOffset: (Date.parse(dose.takenAt) - now.getTime()) / millisecondsInDay,
    dose,
  }));
  const samples = [...doseSamples, ...REGULAR_SAMPLES]
    .filter(({ dayOffset }) => dayOffset <= LEVEL_FUTURE_DAY_COUNT)
    .sort((first, second) => first.dayOffset - second.dayOffset);

  const points: LevelPoint[] = [];
  for (const { dayOffset, dose } of samples) {
    const previous = points.at(-1) ?? { dayOffset, level: 0 };
    const level = previous.level * 0.5 ** ((dayOffset - previous.dayOffset) / halfLifeDays);
    points.push({ dayOffset, level });
    if (dose) points.push({ dayOffset, level: level + dose.doseMg, dose });
  }
  return points;
}

function buildSeries({ drug, form }: Dose, doses: Dose[], now: Date): LevelSeries {
  const seriesDoses = doses.filter((dose) => hasSameDrugAndForm(dose, { drug, form }));
  const allPoints = calculatePoints(seriesDoses, drug, now);
  const points = allPoints.filter(({ dayOffset }) => dayOffset >= -LEVEL_PAST_DAY_COUNT);
  const peak = points.reduce(
    (highest, point) => (point.level > highest.level ? point : highest),
    allPoints.findLast(({ dose }) => dose) ?? { dayOffset: 0, level: 0 },
  );
  return { drug, form, points, peak };
}

/** Returns one series per drug and form, whose amounts are not comparable, latest taken first. */
export function buildLevelSeries(doses: Dose[], now: Date): LevelSeries[] {
  const latestDoses: Dose[] = [];
  for (const dose of sortDoses(doses).reverse()) {
    if (!latestDoses.some((latest) => hasSameDrugAndForm(latest, dose))) latestDoses.push(dose);
  }
  return latestDoses
    .map((latest) => buildSeries(latest, doses, now))
    .filter(({ points, peak }) =>
      points.some(({ level }) => level > peak.level * MIN_VISIBLE_FRACTION),
    );
}
