import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { isInRange } from '@weektide/core/records/limits';
import { SUPPLY_DOSE_COUNT_RANGE, type DoseForm } from '@weektide/core/records/medication';
import Calendar from 'lucide-react-native/icons/calendar';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { IconButton } from '@/design/components/IconButton';
import { Screen } from '@/design/components/Screen';
import { TextField } from '@/design/components/TextField';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { useServices } from '@/services/services';
import { useRemainingSupply } from '../doses/useRemainingSupply';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useDraft } from '../common/useDraft';
import { useSaveAndClose } from '../common/useSaveChanges';
import { DatePickerRow } from './DatePickerRow';

const COUNT_ERROR = `Enter a whole number from ${SUPPLY_DOSE_COUNT_RANGE.min} to ${SUPPLY_DOSE_COUNT_RANGE.max}.`;
const COUNT_HINTS: Record<DoseForm, string> = {
  injection: 'Count doses, not pens: one pen or vial can hold several.',
  tablet: 'Count the doses that your tablets cover.',
};

function parseDoseCount(text: string): number | null {
  const isValid = /^\d+$/.test(text.trim()) && isInRange(Number(text), SUPPLY_DOSE_COUNT_RANGE);
  return isValid ? Number(text) : null;
}

export function SupplyScreen(): ReactElement {
  const { getNow } = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { plan } = useDosing();
  const supply = useRemainingSupply();
  const saveAndClose = useSaveAndClose();
  const [edits, onChange] = useDraft<{ countText?: string; discardDate?: CalendarDate | null }>(
    () => ({}),
  );
  const { countText = String(supply?.doseCount ?? ''), discardDate = supply?.discardDate ?? null } =
    edits;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const doseCount = parseDoseCount(countText);
  useDiscardGuard(Object.keys(edits).length > 0, edits, 'supply');

  function saveSupply(): void {
    if (doseCount === null) return setHasSubmitted(true);
    const payload = { doseCount, countedAt: getNow().toISOString(), discardDate };
    saveAndClose([{ type: 'supply', id: 'supply', payload }], 'Supply saved');
  }

  function deleteSupply(): void {
    saveAndClose([{ type: 'supply', id: 'supply', payload: null }], 'Supply no longer tracked');
  }

  return (
    <Screen
      title="Supply"
      headerAction={
        supply && (
          <IconButton
            icon={Trash}
            label="Stop tracking supply"
            color="danger"
            onPress={deleteSupply}
          />
        )
      }
      footer={<Button label="Save supply" onPress={saveSupply} />}
    >
      <Card>
        <TextField
          label="Doses on hand"
          value={countText}
          error={hasSubmitted && doseCount === null ? COUNT_ERROR : undefined}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={(text) => onChange({ countText: text })}
        />
        <Caption>{`${COUNT_HINTS[plan.form]} Each dose you log from now takes one off.`}</Caption>
      </Card>
      <Card>
        <DatePickerRow
          icon={Calendar}
          title="Discard date"
          subtitle={
            discardDate
              ? formatDate(discardDate, 'shortWithYear')
              : 'Optional. See the label or leaflet'
          }
          initialDate={discardDate ?? today}
          minDate={today}
          onPick={(date) => onChange({ discardDate: date })}
        />
        {discardDate && (
          <Button
            label="Remove date"
            variant="tonal"
            isCompact
            onPress={() => onChange({ discardDate: null })}
          />
        )}
      </Card>
      <Banner message="Today's dose card tells you when under two weeks remain, or the discard date is a week away." />
    </Screen>
  );
}
