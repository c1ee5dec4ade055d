import type { Formatter } from '@weektide/core/format/formatter';
import { setPortionMultiplier } from '@weektide/core/nutrition/mealAmounts';
import { findLargerPortion, findSmallerPortion } from '@weektide/core/nutrition/portions';
import { formatFieldNumber, parseDecimal, roundToDecimals } from '@weektide/core/units/decimal';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { CardHeader } from '@/design/components/CardHeader';
import { Row } from '@/design/components/Row';
import { TextField } from '@/design/components/TextField';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import type { MealDraft, MealDraftProps, TypedGrams } from './mealDraft';
import { Stepper } from './Stepper';

/** At the default text size. The stepper wraps below the title if less than this remains. */
const MIN_TITLE_WIDTH = 80;

/** Says what a portion of 1 is, if the source of the values does. */
function describeBasis(
  { basis, portionG, amounts: { portionMultiplier } }: MealDraft,
  { formatNumber }: Formatter,
): string | undefined {
  if (!basis) return undefined;
  if (basis === 'library') return '1× is as saved';
  if (basis === '100g') return portionMultiplier === 1 ? 'Per 100 g' : '1× is 100 g';
  if (portionMultiplier !== 1) return '1× is one serving';
  return portionG ? `Per serving, ${formatNumber(portionG, 1)} g` : 'Per serving';
}

/** Sets the portion in steps or, if a portion's weight is known, by the grams eaten. */
export function PortionControl({ draft, onChange }: MealDraftProps): ReactElement {
  const formatter = useFormatter();
  const { decimalSeparator } = useLocale();
  const { fontScale } = useWindowDimensions();
  const { amounts, portionG, typedGrams } = draft;
  const { portionMultiplier } = amounts;

  function changePortion(multiplier: number, newTypedGrams?: TypedGrams): void {
    onChange({ amounts: setPortionMultiplier(amounts, multiplier), typedGrams: newTypedGrams });
  }

  return (
    <>
      <Row isWrapping>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <CardHeader title="Portion" subtitle={describeBasis(draft, formatter)} />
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
            typedGrams?.text ??
            formatFieldNumber(roundToDecimals(portionG * portionMultiplier, 1), decimalSeparator)
          }
          error={typedGrams?.isInvalid ? 'Enter a weight above 0.' : undefined}
          onChangeText={(text) => {
            const grams = parseDecimal(text);
            changePortion(grams ? grams / portionG : 1, { text, isInvalid: text !== '' && !grams });
          }}
          keyboardType="decimal-pad"
          maxLength={6}
          selectTextOnFocus
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ titles: { flexGrow: 1 }, multiplier: { minWidth: 52 } });
