import { calculateTargets } from '@weektide/core/plan/targets';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Screen } from '@/design/components/Screen';
import { useToday } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { ProjectionCard } from '../plan/ProjectionCard';
import { TargetsCard } from '../plan/TargetsCard';
import { openAllOffers } from '../common/offers';
import { useUngatedWrite } from '../common/useSaveChanges';
import { buildOnboardingChanges, type OnboardingAnswers } from './onboardingDraft';

interface PlanSummaryScreenProps {
  answers: OnboardingAnswers;
  onBack: () => void;
}

export function PlanSummaryScreen({ answers, onBack }: PlanSummaryScreenProps): ReactElement {
  const { getNow } = useServices();
  const { localValues } = useSession().database;
  const today = useToday();
  // The first weigh-in is part of the plan, which comes before the trial.
  const writeChanges = useUngatedWrite();
  const { profile, currentWeightKg, preferences } = answers;

  function savePlan(): void {
    if (writeChanges(buildOnboardingChanges(answers, getNow(), today))) openAllOffers(localValues);
  }

  return (
    <Screen
      title="Your plan"
      onExit={onBack}
      footer={<Button label="Save my plan" onPress={savePlan} />}
    >
      <TargetsCard
        title="Daily targets"
        calculation={calculateTargets(profile, currentWeightKg, today)}
        units={preferences}
      />
      <ProjectionCard
        currentWeightKg={currentWeightKg}
        goalWeightKg={profile.goalWeightKg}
        weightUnit={preferences.weightUnit}
      />
      <Banner message="If your clinician gave you other targets, you can enter them in Settings." />
    </Screen>
  );
}
