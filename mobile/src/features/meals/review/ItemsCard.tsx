import { getEatenItems } from '@weektide/core/nutrition/mealAmounts';
import type { EditableItem } from '@weektide/core/nutrition/mealItems';
import { formatItemAmount } from '@weektide/core/nutrition/mealText';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/services/calendar/calendarContext';
import { FoodRow } from '../FoodRow';
import { FoodPicker } from '../search/FoodPicker';
import { addItem, canAddItem, replaceItem } from './draftItems';
import { ItemEditor } from './ItemEditor';
import type { MealDraftProps } from './mealDraft';

export function ItemsCard({
  draft,
  isEstimate,
  onChange,
}: MealDraftProps & { isEstimate: boolean }): ReactElement {
  const formatter = useFormatter();
  const [editorIndex, setEditorIndex] = useState<number | null>(null);
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);
  const items = getEatenItems(draft.amounts);

  function toggleEditor(index: number): void {
    setEditorIndex(index === editorIndex ? null : index);
    if (draft.typedGrams) onChange({ typedGrams: undefined });
  }

  function setItemAndClose(index: number, item: EditableItem | null): void {
    setEditorIndex(null);
    setPickerIndex(null);
    onChange(
      item && index === items.length ? addItem(draft, item) : replaceItem(draft, index, item),
    );
  }

  return (
    <Card>
      {items.length > 0 && (
        <CardHeader
          title={isEstimate ? 'What we matched' : 'Foods'}
          subtitle={`${isEstimate ? 'An estimate. ' : ''}Tap a food to change it.`}
        />
      )}
      {items.map((item, index) => (
        <Fragment key={index}>
          <FoodRow
            title={item.name}
            subtitle={formatItemAmount(item, formatter)}
            kcal={item.kcal}
            trailingIcon={index === editorIndex ? ChevronUp : ChevronDown}
            onPress={() => toggleEditor(index)}
          />
          {index === editorIndex && (
            <ItemEditor
              item={item}
              typedGrams={draft.typedGrams}
              onResize={(resizedItem, typedGrams) =>
                onChange({ ...replaceItem(draft, index, resizedItem), typedGrams })
              }
              onSwap={() => setPickerIndex(index)}
              onRemove={() => setItemAndClose(index, null)}
            />
          )}
        </Fragment>
      ))}
      <Button
        label="Add a food"
        icon={Plus}
        variant="text"
        isDisabled={!canAddItem(draft)}
        onPress={() => setPickerIndex(items.length)}
        style={styles.addButton}
      />
      {pickerIndex !== null && (
        <FoodPicker
          title={pickerIndex < items.length ? 'Swap food' : 'Add a food'}
          onSelect={(item) => setItemAndClose(pickerIndex, item)}
          onClose={() => setPickerIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.lg, marginVertical: -spacing.md },
});
