import { expect, test } from 'vitest';
import { buildDose } from '../../test/builders';
import { buildTestReport, formatter } from '../../test/reportFixtures';
import { formatLateLoggingNote, listFacts } from './reportFacts';

test('a weight in stone is also given in kg', () => {
  const facts = listFacts(buildTestReport(), 'st', formatter);

  expect(facts).toContainEqual({
    label: 'Latest weight',
    value: '14 st 2.4 lb',
    detail: '90 kg, BMI 33.1 on Jan 1, 2027',
  });
});

test.each([
  ['the first dose is a week after the start', [{ date: '2027-01-08' }], '2027-01-01'],
  [
    'the range has only a later strength',
    [{ date: '2027-02-01' }, { date: '2027-03-01', doseMg: 1.7 }],
    '2027-03-01',
  ],
])('there is no note on late logging if %s', (_name, doseFields, from) => {
  const report = buildTestReport({ doses: doseFields.map(buildDose) }, { from });

  expect(formatLateLoggingNote(report, formatter)).toBe('');
});
