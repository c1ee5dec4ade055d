import type { FoodRow } from '../../db/schema/foods';
import type { Portion } from '../foodEntry';

export type SkipReason =
  'malformed record' | 'invalid barcode' | 'missing energy or macronutrient' | 'impossible values';

/** Per 100 g, as the source states them. */
export interface SourceNutrients {
  kcal?: number;
  kilojoules?: number;
  proteinG?: number;
  carbsG?: number;
  fatG?: number;
  fiberG?: number;
}

/** One record of a download in a form common to all sources, before its values are validated. */
export interface SourceFood {
  source: FoodRow['source'];
  code: string;
  revision: number;
  /** Empty if the source has none. */
  name: string;
  nutrients: SourceNutrients;
  portions: Portion[];
  scanCount?: number;
}
