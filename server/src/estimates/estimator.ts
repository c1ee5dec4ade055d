import type { Estimate } from '@weektide/core/api/food';

export interface Estimator<Input> {
  /** Resolves to null if `input` yields no reliable estimate. `signal` aborts on timeout or disconnect. */
  estimate: (input: Input, signal: AbortSignal) => Promise<Estimate | null>;
}

/** `image` is an upright JPEG without metadata. */
export type LabelEstimator = Estimator<{ image: Buffer }>;
export type PhotoEstimator = Estimator<{ image: Buffer; hint?: string }>;
export type TextEstimator = Estimator<{ text: string }>;

export interface Estimators {
  text: TextEstimator;
  label: LabelEstimator;
  /** Null if no vision model is configured. */
  photo: PhotoEstimator | null;
}
