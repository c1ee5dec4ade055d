import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

export const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 15;
/** The 15-minute lockout alone allows 480 guesses a day, a 16% chance a year for one account. */
const MAX_DAILY_FAILURE_COUNT = 20;

interface LockoutState {
  failureCount: number;
  dailyFailureCount: number;
  dailyWindowEndsAt: Date | null;
  lockedUntil: Date | null;
}

/** Returns the state that follows one more wrong code at `now`. */
export function addFailure(state: LockoutState, now: Date): LockoutState {
  const daily =
    state.dailyWindowEndsAt !== null && now < state.dailyWindowEndsAt
      ? {
          dailyFailureCount: state.dailyFailureCount + 1,
          dailyWindowEndsAt: state.dailyWindowEndsAt,
        }
      : { dailyFailureCount: 1, dailyWindowEndsAt: addHours(now, 24) };
  const failureCount = state.failureCount + 1;

  if (daily.dailyFailureCount >= MAX_DAILY_FAILURE_COUNT) {
    return { ...daily, failureCount: 0, lockedUntil: daily.dailyWindowEndsAt };
  }
  if (failureCount >= MAX_FAILURE_COUNT) {
    return { ...daily, failureCount: 0, lockedUntil: addMinutes(now, LOCKOUT_MINUTES) };
  }
  return { ...daily, failureCount, lockedUntil: null };
}

/** Returns how many more wrong codes `state` allows at `now` before it locks. */
export function countRemainingAttempts(state: LockoutState, now: Date): number {
  if (state.lockedUntil !== null && now < state.lockedUntil) return 0;
  return MAX_FAILURE_COUNT - state.failureCount;
}
