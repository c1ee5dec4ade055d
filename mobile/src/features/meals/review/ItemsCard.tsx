import { setMealItems } from '@weektide/core/nutrition/mealAmounts';
import { getNameAfterItemChange, type EditableItem } from '@weektide/core/nutrition/mealItems';
import { formatItemAmount } from '@weektide/core/nutrition/mealText';
import { MAX_MEAL_ITEM_COUNT } from '@weektide/core/records/limits';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/services/calendar/calendarContext';
import { FoodRow } from '../FoodRow';
import { FoodPicker } from '../search/FoodPicker';
import { ItemEditor } from './ItemEditor';
import type { MealDraft } from './mealDraft';

/** The picked food replaces the item at `index`, or is appended if there is none. */
interface PickerTarget {
  index: number;
  unmatchedPart?: string;
}

interface ItemsCardProps {
  draft: MealDraft;
  isEstimate: boolean;
  onChange: (fields: Partial<MealDraft>) => void;
}

export function ItemsCard({ draft, isEstimate, onChange }: ItemsCardProps): ReactElement {
  const formatter = useFormatter();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
  const { items, portionMultiplier } = draft.amounts;
  const canAddItem = items.length < MAX_MEAL_ITEM_COUNT;
  const hint = portionMultiplier === 1 ? 'Tap a food to change it.' : 'Amounts are for 1×.';

  function replaceItem(index: number, replacements: EditableItem[]): void {
    const newItems = [...items.slice(0, index), ...replacements, ...items.slice(index + 1)];
    onChange({
      amounts: setMealItems(draft.amounts, newItems),
      name: getNameAfterItemChange(draft.name, items, newItems),
    });
  }

  function removeItem(index: number): void {
    setOpenIndex(null);
    replaceItem(index, []);
  }

  function placePickedItem({ index, unmatchedPart }: PickerTarget, item: EditableItem): void {
    setOpenIndex(null);
    setPickerTarget(null);
    replaceItem(index, [item]);
    onChange({ unmatchedParts: draft.unmatchedParts.filter((part) => part !== unmatchedPart) });
  }

  return (
    <Card>
      {items.length > 0 && (
        <CardHeader
          title={isEstimate ? 'What we matched' : 'Foods'}
          subtitle={isEstimate ? `An estimate. ${hint}` : hint}
        />
      )}
      {draft.unmatchedParts.map((unmatchedPart) => (
        <Banner
          key={unmatchedPart}
          tone="warning"
          message={`We couldn't match “${unmatchedPart}”, so it isn't in the totals.`}
          action={
            canAddItem
              ? {
                  label: 'Search for it',
                  onPress: () => setPickerTarget({ index: items.length, unmatchedPart }),
                }
              : undefined
          }
        />
      ))}
      {items.map((item, index) => (
        <Fragment key={index}>
          <FoodRow
            title={item.name}
            subtitle={formatItemAmount(item, formatter)}
            kcal={item.kcal}
            trailingIcon={index === openIndex ? ChevronUp : ChevronDown}
            onPress={() => setOpenIndex(index === openIndex ? null : index)}
          />
          {index === openIndex && (
            <ItemEditor
              item={item}
              onResize={(resizedItem) => replaceItem(index, [resizedItem])}
              onSwap={() => setPickerTarget({ index })}
              onRemove={() => removeItem(index)}
            />
          )}
        </Fragment>
      ))}
      <Button
        label="Add a food"
        icon={Plus}
        variant="text"
        isDisabled={!canAddItem}
        onPress={() => setPickerTarget({ index: items.length })}
        style={styles.addButton}
      />
      {pickerTarget && (
        <FoodPicker
          title={pickerTarget.index < items.length ? 'Swap food' : 'Add a food'}
          initialQuery={pickerTarget.unmatchedPart}
          onSelect={(item) => placePickedItem(pickerTarget, item)}
          onClose={() => setPickerTarget(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.lg, marginVertical: -spacing.md },
});
