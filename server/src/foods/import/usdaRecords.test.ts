import { expect, test } from 'vitest';
import { buildBrandedFood, buildSurveyFood, buildUsdaNutrients } from '../../../test/foodDownloads';
import { parseBrandedRecord, parseSurveyRecord } from './usdaRecords';

test.each([
  [1008, 'kcal'],
  [2047, 'kcal'],
  [2048, 'kcal'],
  [1062, 'kilojoules'],
  [1079, 'fiberG'],
])('reads nutrient %i as %s', (id, field) => {
  const record = buildBrandedFood({ foodNutrients: buildUsdaNutrients({ [id]: 42 }) });

  expect(parseBrandedRecord(record).nutrients).toEqual({ [field]: 42 });
});

test.each(['g', 'GRM', 'ml', 'MLT', 'MG', undefined])(
  'reads a serving in unit %s as grams',
  (servingSizeUnit) => {
    const record = buildBrandedFood({
      servingSize: 40,
      servingSizeUnit,
      householdServingFullText: '1 BAR',
    });

    expect(parseBrandedRecord(record).portions).toEqual([{ label: '1 bar', grams: 40 }]);
  },
);

test.each([
  [{ brandName: 'Acme', brandOwner: 'Holdings Inc.' }, 'Oat bar (Acme)'],
  [{ brandOwner: 'Holdings Inc.' }, 'Oat bar (Holdings Inc.)'],
  [{ brandOwner: 'NOT A BRANDED ITEM' }, 'Oat bar'],
])('names a product with %j as %j', (fields, expected) => {
  expect(parseBrandedRecord(buildBrandedFood(fields)).name).toBe(expected);
});

test.each([
  [360, ['1 can', '1 cup']],
  [300, ['1 serving', '1 cup', '1 can']],
  [0, ['1 cup', '1 can']],
])('an unspecified Survey quantity of %i g gives the portions %j', (gramWeight, expected) => {
  const record = buildSurveyFood({
    foodPortions: [
      { sequenceNumber: 2, portionDescription: '1 can', gramWeight: 360 },
      { sequenceNumber: 1, portionDescription: '1 cup', gramWeight: 240 },
      { sequenceNumber: 3, portionDescription: 'Guideline amount per sandwich', gramWeight: 15 },
      { sequenceNumber: 4, portionDescription: 'Quantity not specified', gramWeight },
    ],
  });

  expect(parseSurveyRecord(record).portions.map(({ label }) => label)).toEqual(expected);
});
