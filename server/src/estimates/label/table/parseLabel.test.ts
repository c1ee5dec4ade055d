import { estimateSchema } from '@weektide/core/api/food';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTextBoxes } from '../../../../test/drawLabel';
import { LABEL_LAYOUTS } from '../../../../test/labelLayouts';
import { parseLabel } from './parseLabel';

/** Parses a layout after replacing each key of `replacements`, as a misreading would. */
function parseLayout(layout, replacements = {}) {
  let { text } = LABEL_LAYOUTS[layout];
  for (const [printed, recognized] of Object.entries(replacements)) {
    expect(text).toContain(printed);
    text = text.replace(printed, recognized.padEnd(printed.length));
  }
  return parseLabel(buildTextBoxes(text));
}

describe.each(Object.keys(LABEL_LAYOUTS))('the %s layout', (layout) => {
  const { text, expected } = LABEL_LAYOUTS[layout];

  test('is read when flat', () => {
    expect(parseLayout(layout)).toMatchObject({ estimate: expected, isFallback: false });
  });

  test('is read when tilted', () => {
    const boxes = buildTextBoxes(text).map((box) => ({
      ...box,
      centerY: box.centerY + 0.08 * box.centerX,
      angle: 0.08,
    }));

    expect(parseLabel(boxes).estimate).toMatchObject(expected);
  });

  test('is read when bent around a can', () => {
    const boxes = buildTextBoxes(text).map((box) => ({
      ...box,
      centerY: box.centerY + (box.centerX - 400) ** 2 / 5000,
      angle: (box.centerX - 400) / 2500,
      bend: (box.width / 2) ** 2 / 5000,
    }));

    expect(parseLabel(boxes).estimate).toMatchObject(expected);
  });

  test('never yields another value when one box is missed', () => {
    const boxes = buildTextBoxes(text);
    const { kcal, proteinG, carbsG, fatG, basis } = expected;

    const readings = boxes.map((_, index) => parseLabel(boxes.toSpliced(index, 1)));

    for (const reading of readings.filter((reading) => reading && !reading.isFallback)) {
      expect(reading.estimate).toMatchObject({ kcal, proteinG, carbsG, fatG, basis });
    }
  });
});

test.each([
  ['"g" read as 9 after a name', 'us', { 'Protein 3g': 'Protein 39' }],
  ['"g" read as 9 in a cell', 'uk', { '27.0g': '27.09' }],
  ['"g" read as 8', 'usDualColumn', { '35g': '358' }],
  ['a decimal point read as a colon', 'uk', { '3.6g': '3:6g' }],
  ['dropped spaces', 'us', { 'Total Fat 8g': 'TotalFat8g' }],
  ['a plural name that touches its value', 'canadian', { 'Fibres 0 g': 'Fibres0g' }],
  ['0 read as O', 'canadian', { 'Fibres 0 g': 'FibresOg' }],
  ['a misspelled name', 'us', { Carbohydrate: 'Cartohydrale' }],
  ['a lost decimal point', 'euMultilingual', { '57,5 g': '575 g' }],
  ['two lost decimal points', 'indian', { '6.9': '69', '13.0': '130' }],
  ['two cells in one box', 'uk', { '8.0g      3.6g': '8.0g .... 3.6g' }],
  ['"total" on its own line', 'australian', { 'Fat, total ': 'Fat\n      - total    ' }],
  [
    'headers in one box',
    'uk',
    { 'values      Per 100g  Per 45g  %RI*  RI*': 'per 100g per serving of 45g' },
  ],
  [
    'names close to the first column',
    'australian',
    { 'Protein        ': 'Protein ...... ', 'total     ': 'total ... ', 'ate   ': 'ate . ' },
  ],
  ['calories from fat', 'us', { 'Amount per serving': 'Calories from Fat 220' }],
  ['"i" read as "l" beside another error', 'us', { Protein: 'Protoln' }],
  ['a claim above the panel', 'us', { Nutrition: '3g PROTEIN 4g FIBER\n      Nutrition' }],
  ['a net weight of 100 g', 'us', { Nutrition: 'NET WT 3.5 OZ (100g)\n      Nutrition' }],
  ['calories under their name', 'usTabular', { '170': '', 'Protein 4g': 'Protein 4g\n      170' }],
  [
    'calories above the % Daily Value',
    'usDualColumn',
    { '220          440': '        220          440' },
  ],
  [
    'a name that has only a percentage',
    'usLinear',
    { 'Sodium 220mg (10% DV), Total Carb.': '', '22g (8% DV)': 'Sodium (10% DV), Total Carb. 22g' },
  ],
  ['a footnote beside the panel', 'usTabular', { '13%': '13%    Calories: 2,000  2,500' }],
])('reads through %s', (_, layout, replacements) => {
  expect(parseLayout(layout, replacements).estimate).toMatchObject(LABEL_LAYOUTS[layout].expected);
});

test.each([
  ['the energy contradicts the macronutrients', 'us', { 230: '280' }],
  ['only the % Daily Value of fat is legible', 'us', { 'Total Fat 8g': 'Total Fat', '10%': '8%' }],
  ['only saturated fat is legible', 'us', { 'Total Fat 8g': '', 'Fat 1g': 'Fat 8g' }],
  ['"Saturated" and "Fat" are two boxes', 'us', { 'Total Fat 8g': '', ' Fat 1g': '  Fat 8g' }],
  ['a final digit may be a misread "g"', 'usDualColumn', { '35g': '353' }],
  ['kJ and kcal disagree', 'euMultilingual', { '539 kcal': '589 kcal' }],
  ['one value is out of proportion to the other column', 'uk', { '5.0g': '3.0g' }],
  ['only the per-container column is legible', 'usDualColumn', { '35g': '' }],
  [
    'the serving weight contradicts the headers',
    'uk',
    { 'Per 100g  Per 45g': 'Per 45g  Per 100g' },
  ],
  ['no header states the basis', 'indian', { 'Per 100 g': '' }],
  [
    'only the title of an "Energy" table suggests a serving',
    'indian',
    { 'NUTRITIONAL INFORMATION': 'NUTRITION FACTS', 'Per 100 g': '' },
  ],
  ['a value fits with and without a decimal point', 'indian', { '454': '431', '6.9': '13' }],
])('returns null if %s', (_, layout, replacements) => {
  expect(parseLayout(layout, replacements)).toBeNull();
});

test('falls back to the 100 g column if the serving column is illegible', () => {
  expect(parseLayout('uk', { '27.0g': '' })).toMatchObject({
    estimate: { kcal: 372, proteinG: 11, carbsG: 60, fatG: 8, basis: '100g' },
    isFallback: true,
  });
});

test('reads a table that is printed as two halves', () => {
  const boxes = buildTextBoxes(`
                       Per 100 g                    Per 100 g
    Energy (kcal)      454        Protein (g)       6.9
    Total Fat (g)      13.0       Carbohydrate (g)  77.3`);

  expect(parseLabel(boxes).estimate).toMatchObject({
    kcal: 454,
    proteinG: 6.9,
    carbsG: 77.3,
    fatG: 13,
  });
});

test('reads a wrapped "100 g" header in the row of the serving size', () => {
  const boxes = buildTextBoxes(`
                        Per       Per
    Serving size: 50 g  Serving   100 g
    Energy              735 kJ    1470 kJ
    Protein             5.0 g     9.9 g
    Fat                 2.4 g     4.8 g
    Carbohydrate        33.5 g    67.0 g`);

  expect(parseLabel(boxes).estimate).toMatchObject({ kcal: 176, basis: 'serving', servingG: 50 });
});

test('reads a label whose zeros are all recognized as letters', () => {
  const boxes = buildTextBoxes(
    'NutritionFacts\nCaloriesO\nTotalFatOg\nTotalCarbohydrateOg\nProtein Dg',
  );

  expect(parseLabel(boxes).estimate).toMatchObject({ kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 });
});

test('ignores the reference values in a footnote', () => {
  const footnote = `Protein 3g
      Calories:                  2,000
      Total Fat  Less than 65g
      Total Carbohydrate  300g
      Calories per gram:
      Fat 9 • Carbohydrate 4 • Protein 4`;

  expect(parseLayout('us', { 'Protein 3g': footnote }).estimate).toMatchObject(
    LABEL_LAYOUTS.us.expected,
  );
});

test('omits a serving weight that is less than its nutrients', () => {
  expect(parseLayout('us', { '(55g)': '(5g)' }).estimate.servingG).toBeUndefined();
});

test.each([
  ['us', { 'Fiber 4g': 'Fiber 48g' }],
  ['uk', { '4.1g': '41g' }],
])('omits an impossible fiber value in the %s layout', (layout, replacements) => {
  expect(parseLayout(layout, replacements).estimate.fiberG).toBeUndefined();
});

test('returns null or a valid estimate for arbitrary boxes', () => {
  const layouts = Object.values(LABEL_LAYOUTS).map(({ text }) => buildTextBoxes(text));
  const word = fc.oneof(
    fc.constantFrom(...layouts.flat().map(({ text }) => text)),
    fc.stringMatching(/^[\dOlS.,· ]{1,8}(g|kcal|kJ|%)?$/),
    fc.string({ unit: 'grapheme' }),
  );
  const box = fc.record({
    text: fc.array(word, { maxLength: 3 }).map((words) => words.join('')),
    confidence: fc.constantFrom(0, 0.7, 1),
    centerX: fc.nat(900),
    centerY: fc.nat(900),
    width: fc.integer({ min: 1, max: 900 }),
    height: fc.integer({ min: 1, max: 90 }),
    angle: fc.double({ min: -0.8, max: 0.8, noNaN: true }),
  });
  const page = fc.tuple(
    fc.constantFrom([], ...layouts),
    fc.array(box, { maxLength: 60, size: 'max' }),
  );

  fc.assert(
    fc.property(page, (boxGroups) => {
      const reading = parseLabel(boxGroups.flat());
      return reading === null || estimateSchema.safeParse(reading.estimate).success;
    }),
    { seed: 1, numRuns: 500 },
  );
});
