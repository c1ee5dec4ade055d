import type { WeightUnit } from '@weektide/core/records/profile';
import type { ReactElement } from 'react';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Row } from '@/design/components/Row';
import { useLocale, useToday } from '@/services/calendar/calendarContext';
import { DateChip } from '../common/DateChip';
import { WeightUnitControl } from '../common/UnitControls';
import type { DraftProps } from '../common/useDraft';
import { MeasurementField } from './MeasurementField';
import { buildWeightText, parseWeightKg, type MeasurementText } from './measurementText';
import type { ProfileDraft } from './profileDraft';

export function WeightFields({ draft, errors, onChange }: DraftProps<ProfileDraft>): ReactElement {
  const { decimalSeparator } = useLocale();

  function changeUnit(weightUnit: WeightUnit): void {
    const convertText = (text: MeasurementText): MeasurementText =>
      buildWeightText(parseWeightKg(text, draft.weightUnit), weightUnit, decimalSeparator);
    onChange({
      weightUnit,
      currentWeight: convertText(draft.currentWeight),
      goalWeight: convertText(draft.goalWeight),
      startWeight: convertText(draft.startWeight),
    });
  }

  return (
    <Card>
      <WeightUnitControl value={draft.weightUnit} onChange={changeUnit} />
      <MeasurementField
        label="Current weight"
        unit={draft.weightUnit}
        text={draft.currentWeight}
        error={errors.currentWeight}
        onChange={(currentWeight) => onChange({ currentWeight })}
      />
      <MeasurementField
        label="Goal weight"
        unit={draft.weightUnit}
        text={draft.goalWeight}
        error={errors.goalWeight}
        onChange={(goalWeight) => onChange({ goalWeight })}
      />
    </Card>
  );
}

/** The start date and weight, for use inside a card. */
export function StartFields({ draft, errors, onChange }: DraftProps<ProfileDraft>): ReactElement {
  const today = useToday();
  return (
    <>
      <Row isSpaced isWrapping>
        <AppText variant="bodyStrong">Start date</AppText>
        <DateChip
          label="Start date"
          value={draft.startDate}
          maxDate={today}
          onChange={(startDate) => onChange({ startDate })}
        />
      </Row>
      <MeasurementField
        label="Starting weight"
        unit={draft.weightUnit}
        text={draft.startWeight}
        error={errors.startWeight}
        onChange={(startWeight) => onChange({ startWeight })}
      />
    </>
  );
}
