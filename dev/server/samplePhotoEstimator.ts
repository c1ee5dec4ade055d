import { buildEstimate } from '@weektide/server/estimates/buildEstimate';
import type { PhotoEstimator } from '@weektide/server/estimates/estimator';

const SAMPLE_ESTIMATE = buildEstimate('Sample meal (not from your photo)', [
  { name: 'Sample chicken breast', grams: 120, kcal: 198, proteinG: 37.2, carbsG: 0, fatG: 4.3 },
  { name: 'Sample white rice', grams: 150, kcal: 195, proteinG: 4, carbsG: 42.3, fatG: 0.4 },
  { name: 'Sample broccoli', grams: 80, kcal: 28, proteinG: 1.9, carbsG: 5.7, fatG: 0.3 },
]);

/** Ignores the photo, so that the Photo tab can be tried without a vision model. */
export const samplePhotoEstimator: PhotoEstimator = {
  estimate: () => Promise.resolve(SAMPLE_ESTIMATE),
};
