import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getRegimenName } from '@weektide/core/medication/products';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { FieldError } from '@/design/components/FieldError';
import { Screen } from '@/design/components/Screen';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { useSingleton } from '@/services/records/useRecords';
import { MedicineCard } from '../doses/MedicineCard';
import { RegimenStep } from '../doses/RegimenStep';
import type { DraftProps } from '../common/useDraft';
import { DatePickerRow } from './DatePickerRow';
import { usePlanChangeForm, type PlanChangeDraft } from './usePlanChangeForm';

function FirstDoseCard({
  draft: { firstDoseDate },
  errors,
  minDate,
  onChange,
}: DraftProps<PlanChangeDraft> & { minDate: CalendarDate }): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  return (
    <Card>
      <DatePickerRow
        icon={Calendar}
        title="First dose"
        subtitle={firstDoseDate ? formatDate(firstDoseDate, 'long') : 'Choose a date'}
        initialDate={firstDoseDate ?? today}
        minDate={minDate}
        onPick={(date) => onChange({ firstDoseDate: date })}
      />
      <FieldError message={errors.firstDoseDate} />
    </Card>
  );
}

export function PlanChangeScreen(): ReactElement {
  const dosing = useDosing();
  const form = usePlanChangeForm(dosing);
  const hasSupply = useSingleton('supply') !== undefined;
  const [isChoosingMedicine, setIsChoosingMedicine] = useState(false);

  if (isChoosingMedicine) {
    return (
      <RegimenStep
        initialRegimen={form.draft.regimen}
        onChange={form.onChange}
        onClose={() => setIsChoosingMedicine(false)}
      />
    );
  }
  return (
    <Screen title="Dose and medicine" footer={<Button label="Save plan" onPress={form.savePlan} />}>
      <MedicineCard
        {...form}
        subtitle={getRegimenName(form.draft.regimen)}
        onChooseMedicine={() => setIsChoosingMedicine(true)}
      />
      {form.isNewRegimen && <FirstDoseCard {...form} minDate={dosing.plan.activeFrom} />}
      {form.includesFirstDose && (
        <Banner
          tone="warning"
          message="That date has passed, so saving logs this dose as taken. You can add its details in your history."
        />
      )}
      {form.isNewRegimen && hasSupply && (
        <Banner
          tone="warning"
          message="Your supply count is for your previous medicine, so saving clears it."
        />
      )}
      <Banner message="Enter what your prescription says. Doses you have already logged stay as they are." />
    </Screen>
  );
}
