import { useToday } from '@/services/calendar/calendarContext';
import { useProfile } from '@/services/records/usePlan';
import type { ParsedProfile } from '../plan/profileDraft';
import { useLatestWeight } from '../weight/useWeightSummary';

/** The inputs of the target formulas. Without a weigh-in, the current weight is the starting weight. */
export function useStoredPlan(): ParsedProfile {
  const profile = useProfile();
  const latestWeight = useLatestWeight(useToday());
  return { profile, currentWeightKg: latestWeight?.kg ?? profile.startWeightKg };
}
