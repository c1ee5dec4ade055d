import { resizeItem, type EditableItem } from '@weektide/core/nutrition/mealItems';
import { formatFieldNumber, parseDecimal, roundToDecimals } from '@weektide/core/units/decimal';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { Chip } from '@/design/components/Chip';
import { Divider } from '@/design/components/Divider';
import { FieldError } from '@/design/components/FieldError';
import { Row } from '@/design/components/Row';
import { ScrollRow } from '@/design/components/ScrollRow';
import { TextField } from '@/design/components/TextField';
import { useLocale } from '@/services/calendar/calendarContext';
import type { TypedGrams } from './mealDraft';
import { Stepper } from './Stepper';

interface ItemEditorProps {
  item: EditableItem;
  typedGrams?: TypedGrams;
  onResize: (item: EditableItem, typedGrams: TypedGrams) => void;
  onSwap: () => void;
  onRemove: () => void;
}

export function ItemEditor({
  item,
  typedGrams,
  onResize,
  onSwap,
  onRemove,
}: ItemEditorProps): ReactElement {
  const { decimalSeparator } = useLocale();
  // Each amount scales the item as it was when opened, so that rounding does not accumulate.
  const [initialItem] = useState(item);
  const stepG = initialItem.grams / 2;

  function formatGrams(grams: number): string {
    return formatFieldNumber(roundToDecimals(grams, 2), decimalSeparator);
  }

  function changeGramsText(text: string): void {
    const resizedItem = resizeItem(initialItem, parseDecimal(text) ?? 0);
    onResize(resizedItem ?? initialItem, { text, isInvalid: text !== '' && !resizedItem });
  }

  function changeGrams(grams: number): void {
    changeGramsText(formatGrams(grams));
  }

  return (
    <>
      <Stepper
        noun="amount"
        smallerValue={item.grams - stepG >= 1 ? item.grams - stepG : undefined}
        largerValue={item.grams + stepG}
        onChange={changeGrams}
      >
        <TextField
          label="Amount"
          unit="g"
          isLabelHidden
          placeholder={formatGrams(initialItem.grams)}
          value={typedGrams?.text ?? formatGrams(item.grams)}
          onChangeText={changeGramsText}
          keyboardType="decimal-pad"
          maxLength={7}
          selectTextOnFocus
          style={styles.amountField}
        />
      </Stepper>
      {typedGrams?.isInvalid && (
        <FieldError message="Enter a weight above 0 that fits in one meal." />
      )}
      {item.portions?.length ? (
        <ScrollRow>
          {item.portions.map(({ label, grams }, index) => (
            <Chip
              key={index}
              label={label}
              isSelected={grams === item.grams}
              onPress={() => changeGrams(grams)}
            />
          ))}
        </ScrollRow>
      ) : null}
      <Row isWrapping>
        <Button label="Swap" icon={ArrowLeftRight} onPress={onSwap} {...ACTION_PROPS} />
        <Button label="Remove" icon={Trash} onPress={onRemove} {...ACTION_PROPS} />
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ amountField: { flex: 1 }, action: { flexGrow: 1 } });
const ACTION_PROPS = { variant: 'tonal', isCompact: true, style: styles.action } as const;
