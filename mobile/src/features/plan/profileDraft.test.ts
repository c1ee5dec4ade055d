import { createFormatter } from '@weektide/core/format/formatter';
import { parseProfileDraft } from './profileDraft';

const buildText = (major, minor = '') => ({ major, minor });

function parseDraft(fields) {
  const draft = {
    sex: 'female',
    birthYear: '1987',
    heightUnit: 'cm',
    height: buildText('200'),
    weightUnit: 'kg',
    currentWeight: buildText('120'),
    goalWeight: buildText('100'),
    hasEarlierStart: false,
    activity: 'moderate',
    ...fields,
  };
  return parseProfileDraft(draft, '2027-01-08', createFormatter('en-US', false));
}

test.each([
  ['birthYear', '2009', '2010'],
  ['birthYear', '1907', '87'],
  ['height', buildText('120'), buildText('119.9')],
  ['height', buildText('230'), buildText('230.1')],
  ['currentWeight', buildText('350'), buildText('350.1')],
  ['goalWeight', buildText('119.9'), buildText('120')],
  // At 200 cm, 74 kg is a BMI of 18.5.
  ['goalWeight', buildText('74'), buildText('73.9')],
])('%s accepts %j and refuses %j', (field, validValue, invalidValue) => {
  expect(parseDraft({ [field]: validValue }).errors).toEqual({});
  expect(parseDraft({ [field]: invalidValue }).errors).toHaveProperty(field);
});

test('5 ft 10 in is 177.8 cm', () => {
  expect(
    parseDraft({ heightUnit: 'ft', height: buildText('5', '10') }).result.profile.heightCm,
  ).toBe(177.8);
});

test('5.10 typed as feet is refused', () => {
  expect(parseDraft({ heightUnit: 'ft', height: buildText('5.10') }).errors).toHaveProperty(
    'height',
  );
});

test('stone with blank pounds is a whole number of stone', () => {
  const { result } = parseDraft({
    weightUnit: 'st',
    currentWeight: buildText('16', '7'),
    goalWeight: buildText('14'),
  });

  expect(result.profile).toMatchObject({ startWeightKg: 104.779, goalWeightKg: 88.904 });
});
