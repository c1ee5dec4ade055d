import {
  getEatenAmount,
  getNutrientRange,
  setNutrientText,
  type MealAmounts,
  type NutrientKey,
} from '@weektide/core/nutrition/mealAmounts';
import { formatFieldNumber } from '@weektide/core/units/decimal';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/design/components/Caption';
import { FieldError } from '@/design/components/FieldError';
import { Row } from '@/design/components/Row';
import type { ColorName } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { NutrientField } from './NutrientField';

const FIELDS: Record<NutrientKey, { label: string; unit: string; color: ColorName }> = {
  kcal: { label: 'Calories', unit: 'kcal', color: 'primary' },
  proteinG: { label: 'Protein', unit: 'g', color: 'protein' },
  carbsG: { label: 'Carbs', unit: 'g', color: 'carbs' },
  fatG: { label: 'Fat', unit: 'g', color: 'fat' },
  fiberG: { label: 'Fiber', unit: 'g', color: 'textSecondary' },
};
const FIELD_ROWS: NutrientKey[][] = [
  ['kcal', 'proteinG'],
  ['carbsG', 'fatG', 'fiberG'],
];

interface NutrientFieldsProps {
  amounts: MealAmounts;
  invalidKeys: NutrientKey[];
  onChange: (amounts: MealAmounts) => void;
}

export function NutrientFields({
  amounts,
  invalidKeys,
  onChange,
}: NutrientFieldsProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { decimalSeparator } = useLocale();

  function getText(key: NutrientKey): string {
    const amount = getEatenAmount(amounts, key);
    const calculatedText = amount === null ? '' : formatFieldNumber(amount, decimalSeparator);
    return amounts.nutrients[key].typedText ?? calculatedText;
  }

  function getError(key: NutrientKey): string | undefined {
    if (!invalidKeys.includes(key)) return undefined;
    const { label, unit } = FIELDS[key];
    const { min, max } = getNutrientRange(key);
    return `${label}: enter ${min} to ${formatNumber(max)} ${unit}.`;
  }

  return (
    <View style={styles.fields}>
      {FIELD_ROWS.map((keys) => (
        <Fragment key={keys[0]}>
          <Row isWrapping>
            {keys.map((key) => (
              <NutrientField
                key={key}
                {...FIELDS[key]}
                text={getText(key)}
                isInvalid={invalidKeys.includes(key)}
                onChangeText={(text) => onChange(setNutrientText(amounts, key, text))}
              />
            ))}
          </Row>
          {keys.map((key) => (
            <FieldError key={key} message={getError(key)} />
          ))}
        </Fragment>
      ))}
      {FIELD_ROWS.flat().some((key) => getText(key) === '') && (
        <Caption>Only calories are needed. A blank value counts as unknown.</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
