export const FAKE_ESTIMATE = {
  name: 'Chicken and rice',
  kcal: 520,
  proteinG: 43,
  carbsG: 50,
  fatG: 16,
};

/** Returns an estimator that always gives `result`. A null `result` is a failed estimate. */
export function createFakeEstimator(result = FAKE_ESTIMATE) {
  return { estimate: async () => result };
}
