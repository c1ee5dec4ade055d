import { expect, test } from 'vitest';
import { buildProfile } from '../../test/builders';
import { calculateBmi } from './bmi';
import { projectWeight } from './projection';
import { calculateTargets } from './targets';

const TODAY = '2027-01-08';

test('calculates the targets of a moderately active woman of 40, 165 cm and 90 kg', () => {
  // (900 + 1031.25 − 200 − 161) × 1.5 − 500 = 1855.4
  expect(calculateTargets(buildProfile(), 90, TODAY)).toEqual({
    targets: { kcal: 1855, proteinG: 108, carbsG: 217, fatG: 62, fiberG: 25, waterMl: 3150 },
    isKcalFloorApplied: false,
    isWeightCapApplied: false,
  });
});

test.each([
  [{ sex: 'male' }, 2104],
  [{ activity: 'low' }, 1541],
  [{ activity: 'high' }, 2169],
  [{ isMaintaining: true }, 2355],
])('%o changes the calorie target to %i', (fields, expected) => {
  expect(calculateTargets(buildProfile(fields), 90, TODAY).targets.kcal).toBe(expected);
});

test.each([
  ['female', 1200],
  ['male', 1500],
])('the %s calorie floor is %i', (sex, kcal) => {
  const profile = buildProfile({ sex, birthYear: 1950, heightCm: 150, activity: 'low' });

  expect(calculateTargets(profile, 60, TODAY)).toMatchObject({
    targets: { kcal },
    isKcalFloorApplied: true,
  });
});

test.each([
  [120, false],
  [250, true],
])('protein and water at %i kg are those of 120 kg', (weightKg, isWeightCapApplied) => {
  expect(calculateTargets(buildProfile(), weightKg, TODAY)).toMatchObject({
    targets: { proteinG: 144, waterMl: 4200 },
    isWeightCapApplied,
  });
});

test('the projection compounds weekly and ends at the goal', () => {
  expect(projectWeight({ date: TODAY, kg: 100 }, 98)).toEqual([
    { date: '2027-01-08', kg: 100 },
    { date: '2027-01-15', kg: expect.closeTo(99.25) },
    { date: '2027-01-22', kg: expect.closeTo(98.5056, 4) },
    { date: '2027-01-29', kg: 98 },
  ]);
});

test('81 kg at 180 cm is a BMI of 25', () => {
  expect(calculateBmi(81, 180)).toBeCloseTo(25);
});
