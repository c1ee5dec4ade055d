import type { Database } from '../db/database';
import { loadBundledFoods } from '../foods/bundled/bundledFoods';
import { createFoodCatalog } from '../foods/foodCatalog';
import type { FoodCatalog } from '../foods/foodEntry';
import { searchImportedFoods } from '../foods/importedFoods';
import type { Estimators } from './estimator';
import { createLabelEstimator } from './label/labelEstimator';
import { createPhotoEstimator } from './photo/photoEstimator';
import { createTextEstimator } from './text/textEstimator';

interface FoodServices {
  foodCatalog: FoodCatalog;
  estimators: Estimators;
  stopOcrWorkers: () => Promise<void>;
}

/** Loads the bundled foods once, for the catalog and for the estimators. */
export function createFoodServices(
  database: Database,
  environment: NodeJS.ProcessEnv,
): FoodServices {
  const bundledFoods = loadBundledFoods();
  const label = createLabelEstimator();
  return {
    foodCatalog: createFoodCatalog(database, bundledFoods),
    estimators: {
      text: createTextEstimator(bundledFoods, (query) => searchImportedFoods(database, query)),
      label,
      photo: createPhotoEstimator(environment, bundledFoods),
    },
    stopOcrWorkers: label.close,
  };
}
