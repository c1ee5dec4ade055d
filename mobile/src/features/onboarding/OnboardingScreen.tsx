import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { ProgressBar } from '@/design/components/ProgressBar';
import { Screen } from '@/design/components/Screen';
import { useClockValue, useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { useConfirmDoseWarnings } from '../doses/useConfirmDoseWarnings';
import { useAndroidBack } from '../common/useAndroidBack';
import { useDraft } from '../common/useDraft';
import { useSignOut } from '../signIn/useSignOut';
import { createOnboardingDraft, parseOnboardingDraft } from './onboardingDraft';
import { PlanSummaryScreen } from './PlanSummaryScreen';
import { QUESTION_STEPS } from './steps';

export function OnboardingScreen(): ReactElement | null {
  const now = useClockValue((time) => time);
  const locale = useLocale();
  const formatter = useFormatter();
  const confirmWarnings = useConfirmDoseWarnings();
  const { requestSignOut } = useSignOut();
  const [draft, onChange] = useDraft(() => createOnboardingDraft(now, locale));
  const [{ stepIndex, areErrorsShown }, setStepState] = useState({
    stepIndex: 0,
    areErrorsShown: false,
  });
  const { errors, answers } = parseOnboardingDraft(draft, now, locale.timeZone, formatter);

  function goBack(): void {
    if (stepIndex === 0) requestSignOut();
    else setStepState({ stepIndex: stepIndex - 1, areErrorsShown: false });
  }
  useAndroidBack(goBack);

  const step = QUESTION_STEPS[stepIndex];
  if (!step) return answers && <PlanSummaryScreen answers={answers} onBack={goBack} />;
  const { title, Fields, fieldNames, listWarnings } = step;

  function goForward(): void {
    Keyboard.dismiss();
    if (fieldNames.some((name) => errors[name]))
      return setStepState({ stepIndex, areErrorsShown: true });
    confirmWarnings(listWarnings?.(draft) ?? [], () =>
      setStepState({ stepIndex: stepIndex + 1, areErrorsShown: false }),
    );
  }

  return (
    <Screen
      key={stepIndex}
      title={title}
      onExit={goBack}
      headerAction={<Caption>{`${stepIndex + 1} of ${QUESTION_STEPS.length}`}</Caption>}
      footer={<Button label="Continue" isDisabled={!draft.regimen} onPress={goForward} />}
    >
      <ProgressBar label="Setup progress" fraction={(stepIndex + 1) / QUESTION_STEPS.length} />
      <Fields draft={draft} errors={areErrorsShown ? errors : {}} onChange={onChange} />
    </Screen>
  );
}
