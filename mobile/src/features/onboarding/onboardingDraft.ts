import { addCalendarDays, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import {
  getCalendarDate,
  getClockTime,
  getInstant,
  type ClockTime,
} from '@weektide/core/calendar/timeZone';
import type { Formatter } from '@weektide/core/format/formatter';
import { buildScheduleChange } from '@weektide/core/medication/planChanges';
import { calculateTargets } from '@weektide/core/plan/targets';
import type { MedicationPlan } from '@weektide/core/records/medication';
import type { Preferences, WaterUnit } from '@weektide/core/records/profile';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import { getDefaultUnits } from '@weektide/core/units/defaultUnits';
import type { DeviceLocale } from '@/services/device/deviceLocale';
import { FUTURE_DOSE_ERROR } from '../doses/doseValidation';
import { EMPTY_MEASUREMENT } from '../plan/measurementText';
import { parseMedicationDraft, type MedicationDraft } from '../plan/medicationDraft';
import { parseProfileDraft, type ParsedProfile, type ProfileDraft } from '../plan/profileDraft';
import type { DraftErrors } from '../common/useDraft';

export interface OnboardingDraft extends MedicationDraft, ProfileDraft {
  /** Null until the user answers. */
  hasStarted: boolean | null;
  lastDoseDate: CalendarDate;
  lastDoseTime: ClockTime;
  firstDoseDate: CalendarDate;
  waterUnit: WaterUnit;
}

export interface OnboardingAnswers extends ParsedProfile {
  plan: MedicationPlan;
  /** Null if the user has started. */
  firstDoseDate: CalendarDate | null;
  preferences: Preferences;
}

export function createOnboardingDraft(
  now: Date,
  { regionCode, timeZone }: DeviceLocale,
): OnboardingDraft {
  const today = getCalendarDate(now, timeZone);
  const units = getDefaultUnits(regionCode);
  return {
    ...units,
    regimen: null,
    doseText: '',
    hasStarted: null,
    lastDoseDate: today,
    lastDoseTime: getClockTime(now, timeZone),
    firstDoseDate: today,
    sex: null,
    birthYear: '',
    heightUnit: units.weightUnit === 'kg' ? 'cm' : 'ft',
    height: EMPTY_MEASUREMENT,
    currentWeight: EMPTY_MEASUREMENT,
    goalWeight: EMPTY_MEASUREMENT,
    hasEarlierStart: false,
    startDate: addCalendarDays(today, -28),
    startWeight: EMPTY_MEASUREMENT,
    activity: null,
  };
}

/** `answers` is null if there is an error. */
export function parseOnboardingDraft(
  draft: OnboardingDraft,
  now: Date,
  timeZone: string,
  formatter: Formatter,
): { errors: DraftErrors<OnboardingDraft>; answers: OnboardingAnswers | null } {
  const { hasStarted, lastDoseDate, weightUnit, waterUnit } = draft;
  const today = getCalendarDate(now, timeZone);
  const lastDoseAt = getInstant(lastDoseDate, draft.lastDoseTime, timeZone);
  const { medication, errors: medicationErrors } = parseMedicationDraft(draft);
  const { result, errors: profileErrors } = parseProfileDraft(draft, today, formatter);

  const errors: DraftErrors<OnboardingDraft> = { ...medicationErrors, ...profileErrors };
  if (hasStarted === null) errors.hasStarted = 'Tell us whether you have taken a dose yet.';
  if (hasStarted && lastDoseAt > now) errors.lastDoseTime = FUTURE_DOSE_ERROR;
  if (!medication || !result || Object.keys(errors).length > 0) return { errors, answers: null };

  const plan = hasStarted
    ? {
        ...medication,
        lastDoseAt: lastDoseAt.toISOString(),
        lastDoseTimeZone: timeZone,
        activeFrom: lastDoseDate,
      }
    : { ...medication, lastDoseAt: null, activeFrom: today };
  const firstDoseDate = hasStarted ? null : draft.firstDoseDate;
  return {
    errors,
    answers: { ...result, plan, firstDoseDate, preferences: { weightUnit, waterUnit } },
  };
}

export function buildOnboardingChanges(
  answers: OnboardingAnswers,
  now: Date,
  today: CalendarDate,
): RecordChange[] {
  const { profile, currentWeightKg, plan, firstDoseDate, preferences } = answers;
  const { targets } = calculateTargets(profile, currentWeightKg, today);
  const changes: RecordChange[] = [
    { type: 'profile', id: 'profile', payload: profile },
    { type: 'preferences', id: 'preferences', payload: preferences },
    { type: 'medicationPlan', id: plan.activeFrom, payload: plan },
    { type: 'targets', id: today, payload: { ...targets, computedAt: now.toISOString() } },
    { type: 'weight', id: today, payload: { date: today, kg: currentWeightKg } },
  ];
  return firstDoseDate ? [...changes, buildScheduleChange(firstDoseDate, now)] : changes;
}
