import { calculateTargets } from '@weektide/core/plan/targets';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { useProfile, useTargets } from '@/services/records/usePlan';
import { useServices } from '@/services/services';
import { useBuildTargetChanges } from '../settings/useBuildTargetChanges';
import { useSaveChanges } from '../common/useSaveChanges';

/** The returned function recalculates the targets from today. It asks before replacing typed ones. */
export function useSetMaintenance(weightKg: number): (isMaintaining: boolean) => Promise<void> {
  const { requestConfirmation } = useServices();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const currentProfile = useProfile();
  const { isCustom } = useTargets(today);
  const buildTargetChanges = useBuildTargetChanges();
  const saveChanges = useSaveChanges();

  return async (isMaintaining) => {
    const profile = { ...currentProfile, isMaintaining };
    const { targets } = calculateTargets(profile, weightKg, today);
    const kcalText = `${formatNumber(targets.kcal)} kcal a day`;
    if (isCustom) {
      const isConfirmed = await requestConfirmation({
        title: 'Replace the targets you entered?',
        message: `Your own targets would be replaced by calculated ones, with ${kcalText}. If a clinician set them, check with them first.`,
        confirmLabel: 'Replace',
      });
      if (!isConfirmed) return;
    }
    saveChanges(
      [{ type: 'profile', id: 'profile', payload: profile }, ...buildTargetChanges(targets)],
      `Your target is now ${kcalText}`,
    );
  };
}
