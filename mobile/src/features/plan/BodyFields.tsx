import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { FieldError } from '@/design/components/FieldError';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { TextField } from '@/design/components/TextField';
import { useLocale } from '@/services/calendar/calendarContext';
import type { DraftProps } from '../common/useDraft';
import { MeasurementField } from './MeasurementField';
import { buildHeightText, parseHeightCm, type HeightUnit } from './measurementText';
import type { ProfileDraft } from './profileDraft';

const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
] as const;

const HEIGHT_UNIT_OPTIONS = [
  { value: 'cm', label: 'Centimeters' },
  { value: 'ft', label: 'Feet and inches' },
] as const;

export function BodyFields({ draft, errors, onChange }: DraftProps<ProfileDraft>): ReactElement {
  const { decimalSeparator } = useLocale();

  function changeHeightUnit(heightUnit: HeightUnit): void {
    const heightCm = parseHeightCm(draft.height, draft.heightUnit);
    onChange({ heightUnit, height: buildHeightText(heightCm, heightUnit, decimalSeparator) });
  }

  return (
    <>
      <Card>
        <CardHeader title="Sex and age" subtitle="Used only to estimate your daily targets." />
        <SegmentedControl
          label="Sex"
          options={SEX_OPTIONS}
          value={draft.sex}
          onChange={(sex) => onChange({ sex })}
        />
        <FieldError message={errors.sex} />
        <TextField
          label="Birth year"
          value={draft.birthYear}
          error={errors.birthYear}
          inputMode="numeric"
          maxLength={4}
          onChangeText={(birthYear) => onChange({ birthYear })}
        />
      </Card>
      <Card>
        <SegmentedControl
          label="Height unit"
          options={HEIGHT_UNIT_OPTIONS}
          value={draft.heightUnit}
          onChange={changeHeightUnit}
        />
        <MeasurementField
          label="Height"
          unit={draft.heightUnit}
          text={draft.height}
          error={errors.height}
          onChange={(height) => onChange({ height })}
        />
      </Card>
    </>
  );
}
