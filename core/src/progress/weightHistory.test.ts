import { expect, test } from 'vitest';
import { buildProfile } from '../../test/builders';
import { buildWeightHistory } from './weightHistory';

const START = { date: '2027-01-01', kg: 90 };
const EARLIER = { date: '2026-06-01', kg: 84 };
const ON_START_DATE = { date: '2027-01-01', kg: 90.5 };
const LATER = { date: '2027-01-05', kg: 89 };

test.each([
  ['no weigh-in', [], [START]],
  ['a later weigh-in', [LATER], [START, LATER]],
  ['a weigh-in on the start date', [ON_START_DATE], [ON_START_DATE]],
  ['only an earlier weigh-in', [EARLIER], [EARLIER, START]],
  ['weigh-ins on both sides', [EARLIER, LATER], [EARLIER, START, LATER]],
])('merges the start weight with %s', (_name, weighIns, expected) => {
  expect(buildWeightHistory(weighIns, buildProfile())).toEqual({
    weights: expected,
    latest: expected.at(-1),
  });
});
