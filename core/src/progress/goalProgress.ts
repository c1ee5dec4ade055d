import type { Profile } from '../records/profile';

/** Half of the 0.1 kg that screens show. A smaller difference would read as "0 kg". */
const WEIGHT_TOLERANCE_KG = 0.05;

export interface GoalProgress {
  /** Negative for a loss. */
  changeKg: number;
  /** `changeKg` as a percentage of the start weight. */
  changePercent: number;
  /** 0 at or below the goal. */
  remainingKg: number;
  /** From 0 at or above the start weight to 1 at or below the goal. */
  goalFraction: number;
}

/** Returns `toKg - fromKg`, or 0 if that is too small to show. */
export function calculateChangeKg(fromKg: number, toKg: number): number {
  const changeKg = toKg - fromKg;
  return Math.abs(changeKg) < WEIGHT_TOLERANCE_KG ? 0 : changeKg;
}

export function calculateGoalProgress(
  { startWeightKg, goalWeightKg }: Profile,
  weightKg: number,
): GoalProgress {
  const changeKg = calculateChangeKg(startWeightKg, weightKg);
  const remainingKg = Math.max(0, calculateChangeKg(goalWeightKg, weightKg));
  return {
    changeKg,
    changePercent: (100 * changeKg) / startWeightKg,
    remainingKg,
    goalFraction: Math.max(0, 1 - remainingKg / (startWeightKg - goalWeightKg)),
  };
}
