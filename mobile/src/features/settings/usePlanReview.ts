import { isEntitled } from '@weektide/core/account/entitlement';
import { shouldKeepMaintaining } from '@weektide/core/plan/planEdit';
import { calculateTargets, type TargetCalculation } from '@weektide/core/plan/targets';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import { useState } from 'react';
import { useEntitlement } from '@/services/account/useAccount';
import { useToday } from '@/services/calendar/calendarContext';
import { useTargets } from '@/services/records/usePlan';
import type { ParsedProfile } from '../plan/profileDraft';
import { useSaveAndClose } from '../common/useSaveChanges';
import { useBuildTargetChanges } from './useBuildTargetChanges';
import { useStoredPlan } from './useStoredPlan';

interface SwitchState {
  value: boolean;
  onChange: (value: boolean) => void;
}

interface PlanReview {
  calculation: TargetCalculation;
  /** Null unless the user is maintaining or has reached the goal. */
  maintenanceSwitch: SwitchState | null;
  /** Whether to keep custom targets. Null if there are none. */
  customTargetsSwitch: SwitchState | null;
  /** True if saving also logs the edited current weight, which needs an entitlement. */
  includesWeighIn: boolean;
  savePlan: () => void;
}

export function usePlanReview({
  profile: editedProfile,
  currentWeightKg,
}: ParsedProfile): PlanReview {
  const today = useToday();
  const storedPlan = useStoredPlan();
  const { isCustom = false } = useTargets(today);
  const canLog = isEntitled(useEntitlement());
  const buildTargetChanges = useBuildTargetChanges();
  const saveAndClose = useSaveAndClose();
  const [keepsCustomTargets, setKeepsCustomTargets] = useState(isCustom);
  const [isMaintaining, setIsMaintaining] = useState(
    shouldKeepMaintaining(storedPlan.profile, editedProfile.goalWeightKg, currentWeightKg),
  );

  const profile = { ...editedProfile, isMaintaining };
  const calculation = calculateTargets(profile, currentWeightKg, today);
  const canMaintain = storedPlan.profile.isMaintaining || currentWeightKg <= profile.goalWeightKg;
  const includesWeighIn = canLog && currentWeightKg !== storedPlan.currentWeightKg;

  function savePlan(): void {
    const changes: RecordChange[] = [{ type: 'profile', id: 'profile', payload: profile }];
    if (!keepsCustomTargets) changes.push(...buildTargetChanges(calculation.targets));
    if (includesWeighIn)
      changes.push({ type: 'weight', id: today, payload: { date: today, kg: currentWeightKg } });
    saveAndClose(changes, 'Plan saved');
  }

  return {
    calculation,
    maintenanceSwitch: canMaintain ? { value: isMaintaining, onChange: setIsMaintaining } : null,
    customTargetsSwitch: isCustom
      ? { value: keepsCustomTargets, onChange: setKeepsCustomTargets }
      : null,
    includesWeighIn,
    savePlan,
  };
}
