export interface Portion {
  /** A household measure, such as "1 slice". */
  label: string;
  grams: number;
}

/** Unrounded. `fiberG` is null if the source does not give it. */
export interface NutrientsPer100G {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
  fiberG: number | null;
}

/** A food from any source, bundled or imported. */
export interface FoodEntry {
  id: string;
  name: string;
  per100G: NutrientsPer100G;
  /** The usual portion is first. Empty if the source gives none. */
  portions: Portion[];
}

export interface FoodCatalog {
  /** Returns the best matches first. */
  searchFoods: (query: string) => Promise<FoodEntry[]>;
  /** `gtin` has 14 digits. */
  findByBarcode: (gtin: string) => Promise<FoodEntry | undefined>;
}
