import { isDoseMissed } from '@weektide/core/medication/nextDose';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Divider } from '@/design/components/Divider';
import { FieldError } from '@/design/components/FieldError';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Row';
import { Screen } from '@/design/components/Screen';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useFormatter, useSelectedDate, useToday } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { DateChip, TimeChip } from '../common/DateChip';
import type { DraftProps } from '../common/useDraft';
import type { DoseDraft } from './doseDraft';
import { formatMedication } from './doseText';
import { MedicineCard } from './MedicineCard';
import { RegimenStep } from './RegimenStep';
import { SiteCard } from './SiteCard';
import { useDoseForm } from './useDoseForm';

function TakenAtCard({ draft, errors, onChange }: DraftProps<DoseDraft>): ReactElement {
  const today = useToday();
  return (
    <Card>
      <CardHeader title="Taken">
        <Row isWrapping>
          <DateChip
            label="Date"
            value={draft.date}
            maxDate={today}
            onChange={(date) => onChange({ date })}
          />
          <TimeChip label="Time" value={draft.time} onChange={(time) => onChange({ time })} />
        </Row>
      </CardHeader>
      <FieldError message={errors.time} />
    </Card>
  );
}

/** `id` edits that dose. A new dose is on the date that Today shows, unless `date` is "today". */
export function DoseScreen(): ReactElement {
  const { id, date } = useLocalSearchParams();
  const today = useToday();
  const selectedDate = useSelectedDate();
  const formatter = useFormatter();
  const { nextDoseDate, recentDoses } = useDosing();
  const form = useDoseForm(id?.toString(), date === 'today' ? today : selectedDate);
  const { draft, onChange, isExisting, offeredDose } = form;
  const [isChoosingMedicine, setIsChoosingMedicine] = useState(false);

  if (isChoosingMedicine) {
    return (
      <RegimenStep
        initialRegimen={draft.regimen}
        onChange={onChange}
        onClose={() => setIsChoosingMedicine(false)}
      />
    );
  }
  return (
    <Screen
      title={isExisting ? 'Edit dose' : 'Log dose'}
      exit="close"
      headerAction={
        isExisting && (
          <IconButton icon={Trash} label="Delete dose" color="danger" onPress={form.deleteDose} />
        )
      }
      footer={<Button label="Save dose" onPress={form.saveDose} />}
    >
      {!isExisting && isDoseMissed(nextDoseDate, draft.date) && (
        <Banner message="Missed-dose rules differ by medicine, so check the leaflet or ask your prescriber." />
      )}
      <MedicineCard {...form} onChooseMedicine={() => setIsChoosingMedicine(true)}>
        {offeredDose && (
          <>
            <Divider />
            <SwitchRow
              title="Use for my next doses too"
              subtitle={`New plan: ${formatMedication(offeredDose, formatter)}`}
              value={draft.shouldUpdatePlan}
              onChange={(shouldUpdatePlan) => onChange({ shouldUpdatePlan })}
            />
          </>
        )}
      </MedicineCard>
      <TakenAtCard {...form} />
      {draft.regimen.form === 'injection' && (
        <SiteCard
          site={draft.site}
          recentDoses={isExisting ? undefined : recentDoses}
          onChange={(site) => onChange({ site })}
        />
      )}
    </Screen>
  );
}
