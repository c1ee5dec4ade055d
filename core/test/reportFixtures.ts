import { addCalendarDays } from '../src/calendar/calendarDate';
import { createFormatter } from '../src/format/formatter';
import { buildReportDocument } from '../src/report/export/reportDocument';
import { buildReport } from '../src/report/report';
import { getSideEffectId } from '../src/symptoms/symptoms';
import { buildDose, buildPlan, buildProfile, buildSideEffect } from './builders';

export const formatter = createFormatter('en-US', false);

/** Returns `count` weights, `intervalDays` apart, on a straight line. */
export function buildWeights({
  from = '2027-01-01',
  count,
  startKg = 90,
  stepKg = 0,
  intervalDays = 1,
}) {
  return Array.from({ length: count }, (_, index) => ({
    date: addCalendarDays(from, index * intervalDays),
    kg: startKg + index * stepKg,
  }));
}

export function buildSideEffectRecord(fields) {
  const payload = buildSideEffect(fields);
  return { type: 'sideEffect', id: getSideEffectId(payload), payload };
}

/** Returns the report of January to March 2027. By default it has one dose, on 1 January. */
export function buildTestReport(sources = {}, filter = {}) {
  return buildReport(
    {
      profile: buildProfile(),
      plans: [buildPlan()],
      doses: [buildDose()],
      sideEffects: [],
      weighIns: [],
      dailyIntake: [],
      ...sources,
    },
    { from: '2027-01-01', to: '2027-03-31', ...filter },
  );
}

export function buildTestDocument(sources, filter) {
  const report = buildTestReport(sources, filter);
  return buildReportDocument(report, { weightUnit: 'kg', waterUnit: 'ml' }, formatter);
}
