import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Screen } from '@/design/components/Screen';
import { ActivityField } from '../plan/ActivityField';
import { BodyFields } from '../plan/BodyFields';
import { StartFields, WeightFields } from '../plan/WeightFields';
import { PlanReviewScreen } from './PlanReviewScreen';
import { usePlanForm } from './usePlanForm';

export function PlanEditScreen(): ReactElement {
  const { draft, errors, onChange, editedPlan } = usePlanForm();
  const [step, setStep] = useState<'editing' | 'correcting' | 'reviewing'>('editing');

  if (step === 'reviewing' && editedPlan)
    return (
      <PlanReviewScreen
        editedPlan={editedPlan}
        weightUnit={draft.weightUnit}
        onBack={() => setStep('editing')}
      />
    );

  function openReview(): void {
    Keyboard.dismiss();
    setStep(editedPlan ? 'reviewing' : 'correcting');
  }

  const hasVisibleErrors = step !== 'editing' && !editedPlan;
  const fieldProps = { draft, onChange, errors: hasVisibleErrors ? errors : {} };
  const footer = (
    <>
      {hasVisibleErrors && <Banner tone="error" message="Check the marked fields above." />}
      <Button label="Review new targets" onPress={openReview} />
    </>
  );

  return (
    <Screen title="Edit plan" footer={footer}>
      <WeightFields {...fieldProps} />
      <ActivityField {...fieldProps} />
      <Card>
        <StartFields {...fieldProps} />
      </Card>
      <BodyFields {...fieldProps} />
    </Screen>
  );
}
