/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export const WEIGHT_KG_RANGE: NumberRange = { min: 30, max: 350 };
export const HEIGHT_CM_RANGE: NumberRange = { min: 120, max: 230 };
export const DOSE_MG_RANGE: NumberRange = { min: 0.1, max: 50 };
export const MEAL_KCAL_RANGE: NumberRange = { min: 0, max: 5000 };
/** 1,250 g of protein or carbohydrate holds the 5,000 kcal of `MEAL_KCAL_RANGE`. */
export const NUTRIENT_G_RANGE: NumberRange = { min: 0, max: 1250 };
export const WATER_ML_RANGE: NumberRange = { min: 1, max: 2000 };

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_MEAL_ITEM_COUNT = 50;

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}
