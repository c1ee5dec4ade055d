import type { WeightUnit } from '@weektide/core/records/profile';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Screen } from '@/design/components/Screen';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { usePreferences, useTargets } from '@/services/records/usePlan';
import type { ParsedProfile } from '../plan/profileDraft';
import { ProjectionCard } from '../plan/ProjectionCard';
import { TargetsCard } from '../plan/TargetsCard';
import { useAndroidBack } from '../common/useAndroidBack';
import { usePlanReview } from './usePlanReview';

interface PlanReviewScreenProps {
  editedPlan: ParsedProfile;
  weightUnit: WeightUnit;
  onBack: () => void;
}

export function PlanReviewScreen({
  editedPlan,
  weightUnit,
  onBack,
}: PlanReviewScreenProps): ReactElement {
  const { formatNumber, formatWeight } = useFormatter();
  const { waterUnit } = usePreferences();
  const { kcal, proteinG } = useTargets(useToday());
  const { calculation, maintenanceSwitch, customTargetsSwitch, includesWeighIn, savePlan } =
    usePlanReview(editedPlan);
  useAndroidBack(onBack);

  const { currentWeightKg, profile } = editedPlan;
  const hasProjection = !maintenanceSwitch?.value && currentWeightKg > profile.goalWeightKg;
  const currentTargetsText = `${formatNumber(kcal)} kcal and ${formatNumber(proteinG)} g protein`;

  return (
    <Screen
      title="Review plan"
      onExit={onBack}
      footer={<Button label="Save plan" onPress={savePlan} />}
    >
      <TargetsCard
        title="Recalculated targets"
        calculation={calculation}
        units={{ weightUnit, waterUnit }}
      />
      {customTargetsSwitch && (
        <Card>
          <SwitchRow
            title="Keep my custom targets"
            subtitle={`${currentTargetsText}, instead of the targets above`}
            {...customTargetsSwitch}
          />
        </Card>
      )}
      {maintenanceSwitch && (
        <Card>
          <SwitchRow
            title="Maintain my weight"
            subtitle="Calories without a deficit"
            {...maintenanceSwitch}
          />
        </Card>
      )}
      {!customTargetsSwitch?.value && (
        <Banner
          message={`From today these replace ${currentTargetsText}. Past days keep the targets they had.`}
        />
      )}
      {includesWeighIn && (
        <Banner
          icon={Weight}
          message={`${formatWeight(currentWeightKg, weightUnit)} is also saved as today's weigh-in.`}
        />
      )}
      {hasProjection && (
        <ProjectionCard
          currentWeightKg={currentWeightKg}
          goalWeightKg={profile.goalWeightKg}
          weightUnit={weightUnit}
        />
      )}
    </Screen>
  );
}
