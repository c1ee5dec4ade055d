import { expect, test } from 'vitest';
import { buildDose, buildProfile, buildSideEffect } from '../../../test/builders';
import { buildTestDocument } from '../../../test/reportFixtures';
import { renderReportText } from './reportText';

test('the text has every section of the report', () => {
  const document = buildTestDocument({
    profile: buildProfile({ startDate: '2026-12-01', startWeightKg: 100, heightCm: 200 }),
    doses: [buildDose({ date: '2027-01-02' })],
    sideEffects: [
      buildSideEffect({ date: '2027-01-01', symptom: 'headache' }),
      buildSideEffect({ date: '2027-01-03', severity: 3, note: '<b>"Bad"</b> 🤢 غثيان' }),
    ],
    weighIns: [
      { date: '2027-01-02', kg: 91 },
      { date: '2027-01-16', kg: 92 },
    ],
    dailyIntake: [{ kcal: 1400 }, { kcal: 1600 }],
  });

  expect(renderReportText(document)).toBe(`SIDE-EFFECT REPORT
Jan 1, 2027 – Mar 31, 2027
All entries were logged by the patient

Latest dose: Wegovy 1 mg. First logged on Jan 2, 2027
Doses logged: 1 dose. Last on Jan 2, 2027
Side effects: On 2 days. Strong on 1 day
Latest weight: 92 kg. BMI 23 on Jan 16, 2027
Change in this period: +1 kg. From 91 kg on Jan 2, 2027
Change since the start: −8 kg (−8%). From 100 kg on Dec 1, 2026

Start date: Dec 1, 2026. Doses were first logged on Jan 2, 2027, so that day may not be a dose change.

DAYS AFTER A DOSE
Nausea
- Day 1: strong, 1 time

BEFORE THE FIRST LOGGED DOSE
- Jan 1, 2027 · Symptom: Headache · Rating: Mild

DOSE CHANGES
- Wegovy 1 mg · First logged: Jan 2, 2027 · Doses in period: 1 · Weight per week: +0.5 kg · Side effects: strong, 1 time

AVERAGE INTAKE
- Calories · Per day: 1,500 kcal · Days logged: 2

NOTES
- Jan 3, 2027 · Symptom: Nausea · Rating: Strong · When: Day 1 after Wegovy 1 mg · Note: <b>"Bad"</b> 🤢 غثيان

DOSES
- Jan 2, 2027 · Dose: Wegovy 1 mg · Site: Left arm

Weektide is not a medical device and gives no diagnosis or treatment. Always follow your prescriber.
`);
});

test('without data, the text says that nothing was logged', () => {
  const document = buildTestDocument({ doses: [] }, { from: '2027-02-01' });

  expect(renderReportText(document)).toContain(
    'Doses: None logged\nSide effects: None logged\nWeight: No weigh-ins\n\nWeektide',
  );
});
