import { getYear, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import type { Formatter } from '@weektide/core/format/formatter';
import { calculateBmi, MINIMUM_GOAL_BMI } from '@weektide/core/plan/bmi';
import { MINIMUM_AGE_YEARS } from '@weektide/core/plan/targets';
import { HEIGHT_CM_RANGE, isInRange, WEIGHT_KG_RANGE } from '@weektide/core/records/limits';
import type { Activity, Profile, Sex, WeightUnit } from '@weektide/core/records/profile';
import type { DraftErrors } from '../common/useDraft';
import {
  parseHeightCm,
  parseWeightKg,
  type HeightUnit,
  type MeasurementText,
} from './measurementText';

const AGE_YEARS_RANGE = { min: 0, max: 120 };

const HEIGHT_ERRORS: Record<HeightUnit, string> = {
  cm: `Enter a height from ${HEIGHT_CM_RANGE.min} to ${HEIGHT_CM_RANGE.max} cm.`,
  ft: 'Enter a height from 4 ft to 7 ft 6 in, with inches in the second box.',
};

export interface ProfileDraft {
  sex: Sex | null;
  birthYear: string;
  heightUnit: HeightUnit;
  height: MeasurementText;
  weightUnit: WeightUnit;
  currentWeight: MeasurementText;
  goalWeight: MeasurementText;
  /** If false, the start is today's date and `currentWeight`. */
  hasEarlierStart: boolean;
  startDate: CalendarDate;
  startWeight: MeasurementText;
  activity: Activity | null;
}

export interface ParsedProfile {
  profile: Profile;
  currentWeightKg: number;
}

type Errors = DraftErrors<ProfileDraft>;
type WeightField = 'currentWeight' | 'startWeight' | 'goalWeight';

function validateBirthYear(birthYear: number, today: CalendarDate): Errors {
  const ageYears = getYear(today) - birthYear;
  if (!Number.isInteger(ageYears) || !isInRange(ageYears, AGE_YEARS_RANGE)) {
    return { birthYear: 'Enter the year you were born, like 1985.' };
  }
  if (ageYears >= MINIMUM_AGE_YEARS) return {};
  return {
    birthYear: `Weektide is for people aged ${MINIMUM_AGE_YEARS} or over, because its formulas are for adults.`,
  };
}

function validateWeights(
  weightsKg: Record<WeightField, number>,
  heightCm: number,
  formatKg: (kg: number) => string,
): Errors {
  const rangeError = `Enter a weight from ${formatKg(WEIGHT_KG_RANGE.min)} to ${formatKg(WEIGHT_KG_RANGE.max)}.`;
  const invalidFields = Object.entries(weightsKg).filter(
    ([, kg]) => !isInRange(kg, WEIGHT_KG_RANGE),
  );
  if (invalidFields.length > 0)
    return Object.fromEntries(invalidFields.map(([field]) => [field, rangeError]));

  if (weightsKg.goalWeight >= weightsKg.startWeight) {
    return {
      goalWeight: `Choose a goal below your starting weight, ${formatKg(weightsKg.startWeight)}.`,
    };
  }
  if (calculateBmi(weightsKg.goalWeight, heightCm) < MINIMUM_GOAL_BMI) {
    return {
      goalWeight: `For your height that is a BMI under ${MINIMUM_GOAL_BMI}, which counts as underweight. Choose a higher goal.`,
    };
  }
  return {};
}

/** `result` is null if there is an error. Unreadable numbers become NaN, which fails every range. */
export function parseProfileDraft(
  draft: ProfileDraft,
  today: CalendarDate,
  { formatWeight }: Formatter,
): { errors: Errors; result: ParsedProfile | null } {
  const { sex, activity, weightUnit, heightUnit, hasEarlierStart } = draft;
  const birthYear = Number(draft.birthYear);
  const heightCm = parseHeightCm(draft.height, heightUnit) ?? NaN;
  const parseKg = (field: WeightField): number => parseWeightKg(draft[field], weightUnit) ?? NaN;
  const weightsKg = {
    currentWeight: parseKg('currentWeight'),
    startWeight: parseKg(hasEarlierStart ? 'startWeight' : 'currentWeight'),
    goalWeight: parseKg('goalWeight'),
  };

  const errors = {
    ...validateBirthYear(birthYear, today),
    ...validateWeights(weightsKg, heightCm, (kg) => formatWeight(kg, weightUnit)),
  };
  if (!isInRange(heightCm, HEIGHT_CM_RANGE)) errors.height = HEIGHT_ERRORS[heightUnit];
  if (!sex) errors.sex = 'Choose one. The calorie formula needs it.';
  if (!activity) errors.activity = 'Choose the closest match.';
  if (!sex || !activity || Object.keys(errors).length > 0) return { errors, result: null };

  const profile = {
    sex,
    birthYear,
    heightCm,
    activity,
    startDate: hasEarlierStart ? draft.startDate : today,
    startWeightKg: weightsKg.startWeight,
    goalWeightKg: weightsKg.goalWeight,
  };
  return { errors, result: { profile, currentWeightKg: weightsKg.currentWeight } };
}
