import { MAX_NAME_LENGTH } from '@weektide/core/records/limits';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { FieldError } from '@/design/components/FieldError';
import { IconButton } from '@/design/components/IconButton';
import { Screen } from '@/design/components/Screen';
import { TextField } from '@/design/components/TextField';
import { useAnnouncement } from '@/design/useAnnouncement';
import { MealSlotControl } from '../../mealSlots/MealSlotControl';
import { PhotoCard } from '../../photos/PhotoCard';
import { ADD_MEAL_PATH, useMealPrefill } from '../mealRoutes';
import { ItemsCard } from './ItemsCard';
import { NutrientFields } from './NutrientFields';
import { PortionControl } from './PortionControl';
import { SaveOptionsCard } from './SaveOptionsCard';
import { UnmatchedParts } from './UnmatchedParts';
import { useMealForm } from './useMealForm';

const ESTIMATE_FAILED_MESSAGE = "Couldn't estimate — enter values or describe the meal";

function EstimateFailedBanner(): ReactElement {
  useAnnouncement(ESTIMATE_FAILED_MESSAGE);
  return (
    <Banner
      tone="warning"
      message={ESTIMATE_FAILED_MESSAGE}
      action={{
        label: 'Describe the meal',
        onPress: () => router.dismissTo({ pathname: ADD_MEAL_PATH, params: { tab: 'describe' } }),
      }}
    />
  );
}

/** Reviews an estimate, takes a manual entry, or edits the meal `id`. */
export function ReviewMealScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams();
  const prefill = useMealPrefill();
  const form = useMealForm(String(id), prefill);
  const { draft, onChange, isExisting, hasErrors, isNameInvalid, invalidNutrients } = form;

  return (
    <Screen
      title={isExisting ? 'Edit meal' : 'Review meal'}
      headerAction={
        isExisting && (
          <IconButton icon={Trash} label="Delete meal" color="danger" onPress={form.deleteMeal} />
        )
      }
      footer={
        <>
          {hasErrors && <FieldError message="Not saved yet. Check the marked fields." />}
          <Button label="Save meal" onPress={form.submitMeal} />
        </>
      }
    >
      {prefill.hasEstimateFailed && <EstimateFailedBanner />}
      <UnmatchedParts draft={draft} onChange={onChange} />
      {draft.photo && <PhotoCard photo={draft.photo} onRemove={() => onChange({ photo: null })} />}
      <Card>
        <TextField
          label="Name"
          value={draft.name}
          error={isNameInvalid ? 'Give this meal a name.' : undefined}
          onChangeText={(name) => onChange({ name })}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          // A label gives no product name, so the first keystroke replaces the generic one.
          selectTextOnFocus={prefill.source === 'label'}
        />
        <MealSlotControl value={draft.slot} onChange={(slot) => onChange({ slot })} />
      </Card>
      <Card>
        <PortionControl draft={draft} onChange={onChange} />
        <NutrientFields
          amounts={draft.amounts}
          invalidKeys={invalidNutrients}
          onChange={(amounts) => onChange({ amounts })}
        />
      </Card>
      <ItemsCard draft={draft} isEstimate={Boolean(prefill.estimate?.items)} onChange={onChange} />
      <SaveOptionsCard draft={draft} replacedRecord={form.replacedRecord} onChange={onChange} />
    </Screen>
  );
}
