import { countDaysBetween } from '../calendar/calendarDate';
import { findLatestByDate } from '../progress/datedLists';
import { getStrengthKey, type DosePeriod } from '../progress/dosePeriods';
import type { SideEffect } from '../records/dailyLogs';
import type { Dose } from '../records/medication';

export interface DoseTiming {
  /** The latest dose dated on or before the entry. */
  dose: Dose;
  period: DosePeriod;
  daysAfterDose: number;
  /** Whole weeks since `period` began. */
  weeksAfterChange: number;
}

export interface ReportEntry extends SideEffect {
  /** Null before the first dose. */
  timing: DoseTiming | null;
}

/** `periods` is oldest first. An entry dated the day of a dose counts as following that dose. */
export function buildReportEntry(sideEffect: SideEffect, periods: DosePeriod[]): ReportEntry {
  const { date } = sideEffect;
  const period = periods.findLast(({ from }) => from <= date);
  const dose = period && findLatestByDate(period.doses, date);
  if (!dose) return { ...sideEffect, timing: null };

  const daysAfterDose = countDaysBetween(dose.date, date);
  const weeksAfterChange = Math.floor(countDaysBetween(period.from, date) / 7);
  return { ...sideEffect, timing: { dose, period, daysAfterDose, weeksAfterChange } };
}

export function isAfterStrength({ timing }: ReportEntry, strengthKey: string): boolean {
  return timing !== null && getStrengthKey(timing.dose) === strengthKey;
}
