import { getMedicationName, getRegimenName } from '@weektide/core/medication/products';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { FieldError } from '@/design/components/FieldError';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Row';
import { Screen } from '@/design/components/Screen';
import { useSelectedDate, useToday } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { DateChip, TimeChip } from '../shared/DateChip';
import { DoseAmountField } from './DoseAmountField';
import { isDoseMissed } from './plannedDose';
import { SiteCard } from './SiteCard';
import { useDoseForm } from './useDoseForm';

/** `id` edits that dose. A new dose is on the date that Today shows, unless `date` is today's. */
export function DoseScreen(): ReactElement {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const today = useToday();
  const selectedDate = useSelectedDate();
  const dosing = useDosing();
  const { draft, errors, onChange, medication, isExisting, saveDose, deleteDose } = useDoseForm(
    id,
    date === today ? today : selectedDate,
  );

  return (
    <Screen
      title={isExisting ? 'Edit dose' : 'Log dose'}
      exit="close"
      headerAction={
        isExisting && (
          <IconButton icon={Trash} label="Delete dose" color="danger" onPress={deleteDose} />
        )
      }
      footer={<Button label="Save dose" onPress={saveDose} />}
    >
      {!isExisting && isDoseMissed(dosing, today) && (
        <Banner message="Missed-dose rules differ by medicine, so check the leaflet or ask your prescriber." />
      )}
      <Card>
        <CardHeader title={getMedicationName(medication)}>
          {!isExisting && <Caption>{getRegimenName(medication)}</Caption>}
        </CardHeader>
        <DoseAmountField
          productId={medication.productId}
          text={draft.doseText}
          error={errors.doseText}
          onChangeText={(doseText) => onChange({ doseText })}
        />
      </Card>
      <Card>
        <CardHeader title="Taken">
          <Row isWrapping>
            <DateChip
              label="Date"
              value={draft.date}
              maxDate={today}
              onChange={(newDate) => onChange({ date: newDate })}
            />
            <TimeChip label="Time" value={draft.time} onChange={(time) => onChange({ time })} />
          </Row>
        </CardHeader>
        <FieldError message={errors.time} />
      </Card>
      {medication.form === 'injection' && (
        <SiteCard
          site={draft.site}
          recentDoses={isExisting ? undefined : dosing.recentDoses}
          onChange={(site) => onChange({ site })}
        />
      )}
    </Screen>
  );
}
