import { getMedicationName } from '@weektide/core/medication/products';
import type { ReactElement } from 'react';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Divider } from '@/design/components/Divider';
import { FieldError } from '@/design/components/FieldError';
import { RadioRow } from '@/design/components/RadioRow';
import { Row } from '@/design/components/Row';
import { useToday } from '@/services/calendar/calendarContext';
import { DoseAmountField } from '../doses/DoseAmountField';
import { DateChip, TimeChip } from '../common/DateChip';
import type { DraftProps } from '../common/useDraft';
import type { OnboardingDraft } from './onboardingDraft';

function LastDoseFields({ draft, errors, onChange }: DraftProps<OnboardingDraft>): ReactElement {
  const today = useToday();
  return (
    <>
      <Divider />
      <AppText variant="bodyStrong">When was your last dose?</AppText>
      <Row isWrapping>
        <DateChip
          label="Last dose date"
          value={draft.lastDoseDate}
          maxDate={today}
          onChange={(lastDoseDate) => onChange({ lastDoseDate })}
        />
        <TimeChip
          label="Last dose time"
          value={draft.lastDoseTime}
          onChange={(lastDoseTime) => onChange({ lastDoseTime })}
        />
      </Row>
      <FieldError message={errors.lastDoseTime} />
    </>
  );
}

function FirstDoseField({ draft, onChange }: DraftProps<OnboardingDraft>): ReactElement {
  const today = useToday();
  return (
    <>
      <Divider />
      <AppText variant="bodyStrong">When is your first dose?</AppText>
      <Row>
        <DateChip
          label="First dose date"
          value={draft.firstDoseDate}
          minDate={today}
          onChange={(firstDoseDate) => onChange({ firstDoseDate })}
        />
      </Row>
    </>
  );
}

export function DoseStep(props: DraftProps<OnboardingDraft>): ReactElement {
  const { draft, errors, onChange } = props;
  return (
    <>
      {draft.regimen && (
        <Card>
          <CardHeader
            title={getMedicationName(draft.regimen)}
            subtitle="The dose on your current prescription"
          />
          <DoseAmountField
            productId={draft.regimen.productId}
            text={draft.doseText}
            error={errors.doseText}
            onChangeText={(doseText) => onChange({ doseText })}
          />
        </Card>
      )}
      <Card>
        <RadioRow
          title="I've taken a dose"
          isChecked={draft.hasStarted === true}
          onPress={() => onChange({ hasStarted: true })}
        />
        <RadioRow
          title="I haven't started yet"
          isChecked={draft.hasStarted === false}
          onPress={() => onChange({ hasStarted: false, hasEarlierStart: false })}
        />
        <FieldError message={errors.hasStarted} />
        {draft.hasStarted === true && <LastDoseFields {...props} />}
        {draft.hasStarted === false && <FirstDoseField {...props} />}
      </Card>
    </>
  );
}
