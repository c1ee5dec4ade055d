import type { Nutrients } from '../records/food';
import { isInRange, MEAL_KCAL_RANGE, NUTRIENT_G_RANGE, type NumberRange } from '../records/limits';
import { parseDecimal, parseWholeNumber, roundToDecimals } from '../units/decimal';
import { resizeItem, type EditableItem } from './mealItems';
import { sumNutrients } from './nutrients';

const NUTRIENT_KEYS = ['kcal', 'proteinG', 'carbsG', 'fatG', 'fiberG'] as const;
export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

interface NutrientAmount {
  /** The amount in a portion of 1, or null if unknown. Unrounded, so that repeated edits do not drift. */
  perPortion: number | null;
  /** The field as typed. Absent while the field shows a calculated amount. */
  typedText?: string;
}

/** The figures of a meal while it is edited. */
export interface MealAmounts {
  portionMultiplier: number;
  nutrients: Record<NutrientKey, NutrientAmount>;
  /** The foods in a portion of 1. */
  items: EditableItem[];
}

function mapNutrients<Value>(getValue: (key: NutrientKey) => Value): Record<NutrientKey, Value> {
  return {
    kcal: getValue('kcal'),
    proteinG: getValue('proteinG'),
    carbsG: getValue('carbsG'),
    fatG: getValue('fatG'),
    fiberG: getValue('fiberG'),
  };
}

function parseNutrient(key: NutrientKey, text: string): number | null {
  return key === 'kcal' ? parseWholeNumber(text) : parseDecimal(text);
}

export function getNutrientRange(key: NutrientKey): NumberRange {
  return key === 'kcal' ? MEAL_KCAL_RANGE : NUTRIENT_G_RANGE;
}

/** The nutrients of `meal` are the amounts eaten, as in a stored meal. */
export function createMealAmounts(
  meal: Partial<Nutrients & Omit<MealAmounts, 'nutrients'>>,
): MealAmounts {
  const { portionMultiplier = 1, items = [] } = meal;
  const nutrients = mapNutrients((key) => {
    const amount = meal[key] ?? null;
    return { perPortion: amount === null ? null : amount / portionMultiplier };
  });
  return { portionMultiplier, nutrients, items };
}

/** Returns null if the field of `key` is blank or not a number. */
export function getEatenAmount(amounts: MealAmounts, key: NutrientKey): number | null {
  const { perPortion } = amounts.nutrients[key];
  if (perPortion === null) return null;
  return roundToDecimals(perPortion * amounts.portionMultiplier, key === 'kcal' ? 0 : 1);
}

/** `text` is the amount eaten at the current portion. */
export function setNutrientText(amounts: MealAmounts, key: NutrientKey, text: string): MealAmounts {
  const amount = parseNutrient(key, text);
  const perPortion = amount === null ? null : amount / amounts.portionMultiplier;
  return {
    ...amounts,
    nutrients: { ...amounts.nutrients, [key]: { perPortion, typedText: text } },
  };
}

export function setPortionMultiplier(amounts: MealAmounts, portionMultiplier: number): MealAmounts {
  const nutrients = mapNutrients((key) => {
    const { perPortion } = amounts.nutrients[key];
    return perPortion === null ? amounts.nutrients[key] : { perPortion };
  });
  return { ...amounts, portionMultiplier, nutrients };
}

export function getEatenItems({ items, portionMultiplier }: MealAmounts): EditableItem[] {
  return items.map((item) => resizeItem(item, item.grams * portionMultiplier) ?? item);
}

function sumItems(items: EditableItem[], key: NutrientKey): number | null {
  return items.length === 0 ? null : sumNutrients(items)[key];
}

/**
 * `items` are the foods as eaten, so they become a portion of 1. Each total moves by the change in
 * `items`, so that a typed correction is kept while it fits.
 */
export function setEatenItems(amounts: MealAmounts, items: EditableItem[]): MealAmounts {
  const nutrients = mapNutrients((key) => {
    const { perPortion } = amounts.nutrients[key];
    const previousTotal = sumItems(amounts.items, key) ?? 0;
    const correction = perPortion === null ? 0 : roundToDecimals(perPortion - previousTotal, 1);
    const total = sumItems(items, key);
    const correctedTotal = (total ?? 0) + correction * amounts.portionMultiplier;
    return { perPortion: correctedTotal > 0 ? correctedTotal : total };
  });
  return { portionMultiplier: 1, nutrients, items };
}

/** Calories are required. Any other nutrient may be blank, which means unknown. */
export function listInvalidNutrients(amounts: MealAmounts): NutrientKey[] {
  return NUTRIENT_KEYS.filter((key) => {
    const amount = getEatenAmount(amounts, key);
    if (amount !== null) return !isInRange(amount, getNutrientRange(key));
    return key === 'kcal' || Boolean(amounts.nutrients[key].typedText?.trim());
  });
}

/** Returns null if any nutrient is invalid. */
export function getEatenNutrients(amounts: MealAmounts): Nutrients | null {
  const { kcal, ...grams } = mapNutrients((key) => getEatenAmount(amounts, key));
  return kcal === null || listInvalidNutrients(amounts).length > 0 ? null : { kcal, ...grams };
}
