import type { Profile } from '../records/profile';

/** Maintenance outlasts a plan edit, unless the goal was lowered to a weight that is still to be reached. */
export function shouldKeepMaintaining(
  previousProfile: Profile,
  goalWeightKg: number,
  currentWeightKg: number,
): boolean {
  const hasNewLossGoal = goalWeightKg < Math.min(previousProfile.goalWeightKg, currentWeightKg);
  return previousProfile.isMaintaining === true && !hasNewLossGoal;
}
