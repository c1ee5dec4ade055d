import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { sumNutrients } from '@weektide/core/nutrition/nutrients';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { ProgressRing } from '@/design/components/ProgressRing';
import { Row } from '@/design/components/Row';
import type { ColorName } from '@/design/theme';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '@/design/tokens';
import { useLayoutWidth } from '@/design/useLayoutWidth';
import { useFormatter } from '@/services/calendar/calendarContext';
import { useTargets } from '@/services/records/usePlan';
import { useRecordsOnDate } from '@/services/records/useRecords';

/** Ring diameters as fractions of the card's width. With large text, the rings take two rows. */
const RING_FRACTIONS = { major: 0.26, minor: 0.21, twoRows: 0.44 };

interface NutrientRingProps {
  label: string;
  amount: number;
  target: number;
  unit?: string;
  color: ColorName;
  size: number;
}

function NutrientRing({
  label,
  amount,
  target,
  unit = '',
  color,
  size,
}: NutrientRingProps): ReactElement {
  const { formatNumber } = useFormatter();
  const amountText = `${formatNumber(amount)} ${unit}`.trim();
  const targetText = `of ${formatNumber(target)}`;
  const amountSize = size * 0.22;
  const targetSize = Math.max(10, size * 0.15);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${amountText} ${targetText}`}
      style={styles.ring}
    >
      <ProgressRing fraction={amount / target} size={size} strokeWidth={size / 11} color={color}>
        <AppText
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: amountSize, lineHeight: amountSize * 1.25 }}
        >
          {amountText}
        </AppText>
        <Caption
          allowFontScaling={false}
          style={{ fontSize: targetSize, lineHeight: targetSize * 1.25 }}
        >
          {targetText}
        </Caption>
      </ProgressRing>
      <AppText variant="captionStrong">{label}</AppText>
    </View>
  );
}

export function NutritionCard({ date }: { date: CalendarDate }): ReactElement {
  const { formatNumber } = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const hasLargeText = useWindowDimensions().fontScale > FIXED_LAYOUT_FONT_SCALE;
  const majorSize = Math.floor(width * RING_FRACTIONS[hasLargeText ? 'twoRows' : 'major']);
  const minorSize = Math.floor(width * RING_FRACTIONS[hasLargeText ? 'twoRows' : 'minor']);

  const targets = useTargets(date);
  const totals = sumNutrients(useRecordsOnDate('meal', date).map(({ payload }) => payload));
  const remainingProteinG = targets.proteinG - Math.round(totals.proteinG ?? 0);

  return (
    <Card>
      <View onLayout={onLayout} style={styles.rings}>
        <NutrientRing
          label="Calories"
          amount={totals.kcal}
          target={targets.kcal}
          color="primary"
          size={majorSize}
        />
        <NutrientRing
          label="Protein"
          amount={totals.proteinG ?? 0}
          target={targets.proteinG}
          unit="g"
          color="protein"
          size={majorSize}
        />
        <NutrientRing
          label="Carbs"
          amount={totals.carbsG ?? 0}
          target={targets.carbsG}
          unit="g"
          color="carbs"
          size={minorSize}
        />
        <NutrientRing
          label="Fat"
          amount={totals.fatG ?? 0}
          target={targets.fatG}
          unit="g"
          color="fat"
          size={minorSize}
        />
      </View>
      <Divider />
      <Row isSpaced isWrapping>
        <AppText variant="captionStrong" color="protein">
          {remainingProteinG > 0
            ? `${formatNumber(remainingProteinG)} g protein to go`
            : 'Protein target reached'}
        </AppText>
        {totals.fiberG !== null && (
          <Caption>{`Fiber ${formatNumber(totals.fiberG)} of ${formatNumber(targets.fiberG)} g`}</Caption>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  rings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  ring: { alignItems: 'center', gap: spacing.xs },
});
