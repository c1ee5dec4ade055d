const PORTION_STEPS = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10];

/** Returns undefined if no step is below `portionMultiplier`. */
export function findSmallerPortion(portionMultiplier: number): number | undefined {
  return PORTION_STEPS.filter((step) => step < portionMultiplier).pop();
}

/** Returns undefined if no step is above `portionMultiplier`. */
export function findLargerPortion(portionMultiplier: number): number | undefined {
  return PORTION_STEPS.find((step) => step > portionMultiplier);
}
