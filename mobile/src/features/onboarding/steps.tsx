import {
  getRegimenWarnings,
  getStrengthWarnings,
  type DoseWarning,
} from '@weektide/core/medication/doseWarnings';
import type { ComponentType, ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { SwitchRow } from '@/design/components/SwitchRow';
import { ActivityField } from '../plan/ActivityField';
import { BodyFields } from '../plan/BodyFields';
import { parseMedicationDraft } from '../plan/medicationDraft';
import { RegimenPicker } from '../plan/RegimenPicker';
import { StartFields, WeightFields } from '../plan/WeightFields';
import { WaterUnitControl } from '../common/UnitControls';
import type { DraftProps } from '../common/useDraft';
import { DoseStep } from './DoseStep';
import type { OnboardingDraft } from './onboardingDraft';

type StepProps = DraftProps<OnboardingDraft>;

interface QuestionStep {
  title: string;
  Fields: ComponentType<StepProps>;
  /** The fields that must be valid before the next step. */
  fieldNames: (keyof OnboardingDraft)[];
  listWarnings?: (draft: OnboardingDraft) => DoseWarning[];
}

function MedicineStep({ draft, onChange }: StepProps): ReactElement {
  return (
    <RegimenPicker
      regimen={draft.regimen}
      onChange={(regimen) => onChange({ regimen, doseText: '' })}
    />
  );
}

function WeightStep(props: StepProps): ReactElement {
  const { draft, onChange } = props;
  return (
    <>
      <WeightFields {...props} />
      {draft.hasStarted && (
        <Card>
          <SwitchRow
            title="I started earlier"
            subtitle="Count your progress from your starting weight"
            value={draft.hasEarlierStart}
            onChange={(hasEarlierStart) => onChange({ hasEarlierStart })}
          />
          {draft.hasEarlierStart && <StartFields {...props} />}
        </Card>
      )}
    </>
  );
}

function ActivityStep(props: StepProps): ReactElement {
  return (
    <>
      <ActivityField {...props} />
      <Card>
        <CardHeader title="How do you count water?" />
        <WaterUnitControl
          value={props.draft.waterUnit}
          onChange={(waterUnit) => props.onChange({ waterUnit })}
        />
      </Card>
    </>
  );
}

function listDoseWarnings(draft: OnboardingDraft): DoseWarning[] {
  const { medication } = parseMedicationDraft(draft);
  if (!medication) return [];
  return [
    ...getRegimenWarnings(medication, medication.intervalDays),
    ...getStrengthWarnings(medication),
  ];
}

export const QUESTION_STEPS: QuestionStep[] = [
  { title: 'Your medicine', Fields: MedicineStep, fieldNames: ['regimen'] },
  {
    title: 'Your dose',
    Fields: DoseStep,
    fieldNames: ['doseText', 'hasStarted', 'lastDoseTime'],
    listWarnings: listDoseWarnings,
  },
  { title: 'About you', Fields: BodyFields, fieldNames: ['sex', 'birthYear', 'height'] },
  {
    title: 'Your weight',
    Fields: WeightStep,
    fieldNames: ['currentWeight', 'goalWeight', 'startWeight'],
  },
  { title: 'Your days', Fields: ActivityStep, fieldNames: ['activity'] },
];
