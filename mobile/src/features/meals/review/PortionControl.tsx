import type { Formatter } from '@weektide/core/format/formatter';
import { setPortionMultiplier, type MealAmounts } from '@weektide/core/nutrition/mealAmounts';
import { findLargerPortion, findSmallerPortion } from '@weektide/core/nutrition/portions';
import { parseDecimal, roundToDecimals } from '@weektide/core/units/decimal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { CardHeader } from '@/design/components/CardHeader';
import { Row } from '@/design/components/Row';
import { TextField } from '@/design/components/TextField';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { formatFieldNumber } from '../../shared/useDraft';
import type { MealPrefill } from '../mealRoutes';
import { Stepper } from './Stepper';

/** At the default text size. The stepper wraps below the title if less than this remains. */
const MIN_TITLE_WIDTH = 80;

/** Says what a portion of 1 is, if the source of the values does. */
function describeBasis(
  { estimate, libraryItemId }: MealPrefill,
  portionMultiplier: number,
  { formatNumber }: Formatter,
): string | undefined {
  if (libraryItemId) return '1× is as saved';
  if (!estimate?.basis) return undefined;
  if (estimate.basis === '100g') return portionMultiplier === 1 ? 'Per 100 g' : '1× is 100 g';
  if (portionMultiplier !== 1) return '1× is one serving';
  return estimate.servingG ? `Per serving, ${formatNumber(estimate.servingG, 1)} g` : 'Per serving';
}

interface PortionControlProps {
  prefill: MealPrefill;
  amounts: MealAmounts;
  onChange: (amounts: MealAmounts) => void;
}

/** Sets the portion in steps or, if a portion's weight is known, by the grams eaten. */
export function PortionControl({ prefill, amounts, onChange }: PortionControlProps): ReactElement {
  const formatter = useFormatter();
  const { decimalSeparator } = useLocale();
  const { fontScale } = useWindowDimensions();
  const [typedGramsText, setTypedGramsText] = useState<string>();
  const { portionMultiplier } = amounts;
  const portionG = prefill.estimate?.basis === '100g' ? 100 : prefill.estimate?.servingG;

  function changePortion(multiplier: number, gramsText?: string): void {
    setTypedGramsText(gramsText);
    onChange(setPortionMultiplier(amounts, multiplier));
  }

  return (
    <>
      <Row isWrapping>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <CardHeader
            title="Portion"
            subtitle={describeBasis(prefill, portionMultiplier, formatter)}
          />
        </View>
        <Stepper
          noun="portion"
          smallerValue={findSmallerPortion(portionMultiplier)}
          largerValue={findLargerPortion(portionMultiplier)}
          onChange={changePortion}
        >
          <AppText variant="heading" align="center" style={styles.multiplier}>
            {`${formatter.formatNumber(portionMultiplier, 2)}×`}
          </AppText>
        </Stepper>
      </Row>
      {portionG !== undefined && (
        <TextField
          label="Amount eaten"
          unit="g"
          placeholder={formatFieldNumber(portionG, decimalSeparator)}
          value={
            typedGramsText ??
            formatFieldNumber(roundToDecimals(portionG * portionMultiplier, 1), decimalSeparator)
          }
          error={
            typedGramsText && !parseDecimal(typedGramsText) ? 'Enter a weight above 0.' : undefined
          }
          onChangeText={(text) => changePortion((parseDecimal(text) || portionG) / portionG, text)}
          keyboardType="decimal-pad"
          maxLength={6}
          selectTextOnFocus
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ titles: { flexGrow: 1 }, multiplier: { minWidth: 52 } });
