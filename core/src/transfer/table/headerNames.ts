import { PRODUCTS } from '../../medication/products';
import { COMMON_SYMPTOMS } from '../../symptoms/symptoms';
import { toKeyword } from '../cells/text';

const MEDICINE_NAMES = [...new Set(PRODUCTS.flatMap(({ name, drug }) => [name, drug]))];

/**
 * The header names of each field, most specific first. Case, accents, punctuation and a trailing
 * unit are ignored, so "weight" also covers "WEIGHT", "#weight" and "Weight (lbs)".
 */
// prettier-ignore
export const HEADER_NAMES = {
  date: [
    'date', 'date time', 'date and time', 'time of measurement', 'measurement date', 'measured at',
    'weigh-in date', 'entry date', 'log date', 'taken at', 'datum', 'fecha', 'data', 'dato',
    '日付', '日期', 'дата', 'timestamp', 'measure time', 'measurement time',
    'dose date', 'shot date', 'injection date', 'day', 'time',
  ],
  time: ['time', 'measurement time', 'uhrzeit', 'zeit', 'heure', 'hora', 'ora', 'tijd'],
  timeZone: ['time zone'],
  deleted: ['deleted', 'is deleted'],
  person: ['family members', 'family member', 'member', 'user', 'user name', 'nickname', 'person', 'profile', 'who'],
  name: ['name'],

  weight: [
    'weight', 'recorded weight', 'scale weight', 'body weight', 'current weight', 'actual weight',
    'morning weight', 'my weight', 'weigh-in', 'body mass', 'recorded', 'gewicht', 'poids', 'peso',
    'vikt', 'vekt', 'vægt', 'waga', '体重', 'вес',
  ],
  metric: ['metric', 'measurement'],
  amount: ['amount', 'value'],
  unit: ['dose unit', 'weight unit', 'unit', 'units'],

  foodName: ['food name', 'food', 'food item', 'name', 'item', 'lebensmittel', 'aliment', 'alimento'],
  slot: ['meal', 'meal type', 'group', 'type', 'mahlzeit', 'repas', 'comida', 'refeição', 'pasto', 'maaltijd'],
  energy: ['calories', 'kcal', 'energy', 'kalorien', 'calorías', 'calorie', 'calorieën', 'energie', 'kilojoules'],
  protein: ['protein', 'proteins', 'eiweiß', 'protéines', 'proteínas', 'proteína', 'proteine', 'eiwitten'],
  carbs: [
    'carbs', 'carbohydrates', 'carbohydrate', 'total carbs', 'kohlenhydrate', 'glucides',
    'carbohidratos', 'carboidratos', 'carboidrati', 'koolhydraten',
  ],
  fat: ['fat', 'fats', 'total fat', 'fett', 'lipides', 'grasas', 'grasa', 'gorduras', 'gordura', 'grassi', 'vetten', 'vet'],
  fiber: ['fiber', 'fibre', 'dietary fiber', 'ballaststoffe', 'fibres', 'fibra', 'fibras', 'vezels'],

  medication: ['medication', 'medication name', 'medicine', 'medicine name', 'drug', 'drug name'],
  shot: ['shot', 'jab', 'injection'],
  dose: [
    'dose', 'dosage', 'dose taken', 'dose amount',
    ...MEDICINE_NAMES.flatMap((name) => [name, `${name} dose`]),
  ],
  form: ['form', 'administration type'],
  site: ['site', 'injection site'],

  symptom: ['symptom', 'side effect'],
  severity: ['severity'],
  note: ['note', 'notes'],
  dayNote: ['day notes'],

  water: ['water'],
};
export type Field = keyof typeof HEADER_NAMES;

/** A unit alone also names a weight column. The leftmost wins, since a loss or goal follows it. */
// prettier-ignore
export const WEIGHT_UNIT_HEADERS = ['kg', 'kilograms', 'lb', 'lbs', 'pounds', 'st', 'stone', 'stones'];

/** Workout logs have lifted weights, and Cronometer's daily summary repeats its servings. */
export const EXCLUDED_TABLE_HEADERS = ['reps', 'reps per set', 'completed'];

/** Each set of headers identifies an export of Lose It, which writes month/day/year everywhere. */
export const MONTH_FIRST_HEADER_SETS = [
  ['name', 'quantity', 'units', 'calories', 'deleted'],
  ['name', 'quantity', 'units', 'calories', 'type', 'sugars'],
  ['weight', 'last updated', 'deleted'],
];

/** Identifies our own meals.csv, which has no rows of totals. */
// prettier-ignore
export const MEAL_EXPORT_HEADER = ['Date', 'Meal', 'Name', 'Calories', 'Protein (g)', 'Carbs (g)', 'Fat (g)', 'Fiber (g)'];

/** Shotsy has one column of ratings per symptom. Maps the keyword of its header to our symptom. */
export const SYMPTOMS_BY_HEADER = new Map([
  ...[
    ...COMMON_SYMPTOMS,
    'food noise',
    'hair loss',
    'indigestion',
    'metallic taste',
    'migraine',
    'mood swings',
    'suppressed appetite',
  ].map((symptom) => [toKeyword(symptom), symptom] as const),
  ['belching', 'burping'],
  ['diarrhoea', 'diarrhea'],
]);
