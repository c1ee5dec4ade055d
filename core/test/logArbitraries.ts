import fc from 'fast-check';
import { PRODUCTS } from '../src/medication/products';
import { MEAL_SLOTS } from '../src/records/food';
import { INJECTION_SITES } from '../src/records/medication';
import { COMMON_SYMPTOMS, getSideEffectId } from '../src/symptoms/symptoms';

export const TIME_ZONES = [
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Africa/Casablanca',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const instantArbitrary = fc
  .integer({ min: Date.parse('2015-01-01') / 60_000, max: Date.parse('2027-01-01') / 60_000 })
  .map((minutes) => new Date(minutes * 60_000));

const date = instantArbitrary.map((instant) => instant.toISOString().slice(0, 10));
const grams = fc.option(fc.integer({ min: 0, max: 12_500 }).map((tenths) => tenths / 10));

const word = fc.string({ unit: fc.constantFrom(...`aZ9é鮭🥑=+-@'",;|#\\`), minLength: 1 });
const reservedWord = fc.constantFrom('n/a', '-', 'None', 'Total', 'Date', 'Exercise');
const line = fc
  .array(fc.oneof(word, reservedWord), { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const paragraph = fc.array(line, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n'));

const dose = fc
  .record({
    product: fc.constantFrom(...PRODUCTS),
    isBranded: fc.boolean(),
    micrograms: fc.integer({ min: 100, max: 50_000 }),
    instant: instantArbitrary,
    timeZone: fc.constantFrom(...TIME_ZONES),
    site: fc.option(fc.constantFrom(...INJECTION_SITES)),
  })
  .map(({ product, isBranded, micrograms, instant, timeZone, site }) => ({
    drug: product.drug,
    form: product.form,
    productId: isBranded ? product.id : null,
    doseMg: micrograms / 1000,
    takenAt: instant.toISOString(),
    date: instant.toLocaleDateString('sv', { timeZone }),
    timeZone,
    site: product.form === 'tablet' ? null : site,
  }));

const meal = fc.record({
  date,
  slot: fc.constantFrom(...MEAL_SLOTS),
  name: line,
  kcal: fc.integer({ min: 0, max: 5000 }),
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
  fiberG: grams,
  source: fc.constant('text'),
  photoKey: fc.constant(null),
  libraryItemId: fc.constant(null),
});

const sideEffect = fc.record({
  date,
  symptom: fc.oneof(fc.constantFrom(...COMMON_SYMPTOMS), line),
  severity: fc.constantFrom(1, 2, 3),
  note: fc.option(paragraph),
});

const water = fc.record({ date, ml: fc.integer({ min: 1, max: 2000 }) });
const weight = fc.record({
  date,
  kg: fc.integer({ min: 30_000, max: 350_000 }).map((weightG) => weightG / 1000),
});

/** The logs of one account, with text that is hard on CSV and on spreadsheets. */
export const logsArbitrary = fc.uniqueArray(
  fc.oneof(
    fc.record({ type: fc.constant('dose'), id: fc.uuid(), payload: dose }),
    fc.record({ type: fc.constant('meal'), id: fc.uuid(), payload: meal }),
    fc.record({ type: fc.constant('water'), id: fc.uuid(), payload: water }),
    weight.map((payload) => ({ type: 'weight', id: payload.date, payload })),
    sideEffect.map((payload) => ({ type: 'sideEffect', id: getSideEffectId(payload), payload })),
  ),
  { selector: (record) => record.id, maxLength: 30, size: 'max' },
);
