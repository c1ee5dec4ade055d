import { WEIGHT_CAP_KG, type TargetCalculation } from '@weektide/core/plan/targets';
import type { Preferences } from '@weektide/core/records/profile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Quantity } from '@/design/components/Quantity';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/services/calendar/calendarContext';

interface TargetsCardProps {
  title: string;
  calculation: TargetCalculation;
  units: Preferences;
}

export function TargetsCard({ title, calculation, units }: TargetsCardProps): ReactElement {
  const { formatNumber, formatWeight, getWaterParts } = useFormatter();
  const { targets, isKcalFloorApplied, isWeightCapApplied } = calculation;
  const cells = [
    {
      label: 'Calories',
      color: 'primary',
      parts: [{ value: formatNumber(targets.kcal), unit: 'kcal' }],
    },
    {
      label: 'Protein',
      color: 'protein',
      parts: [{ value: formatNumber(targets.proteinG), unit: 'g' }],
    },
    { label: 'Carbs', color: 'carbs', parts: [{ value: formatNumber(targets.carbsG), unit: 'g' }] },
    { label: 'Fat', color: 'fat', parts: [{ value: formatNumber(targets.fatG), unit: 'g' }] },
    {
      label: 'Fiber',
      color: 'textSecondary',
      parts: [{ value: formatNumber(targets.fiberG), unit: 'g' }],
    },
    { label: 'Water', color: 'primary', parts: getWaterParts(targets.waterMl, units.waterUnit) },
  ] as const;

  return (
    <Card>
      <CardHeader title={title} subtitle="An estimate, not medical advice" />
      <View style={styles.grid}>
        {cells.map(({ label, color, parts }) => (
          <View key={label} accessible style={styles.cell}>
            <AppText variant="captionStrong" color={color}>
              {label}
            </AppText>
            <Quantity parts={parts} />
          </View>
        ))}
      </View>
      {isKcalFloorApplied && (
        <Caption>{`The formula gave fewer calories than our minimum of ${formatNumber(targets.kcal)}, so the minimum applies.`}</Caption>
      )}
      {isWeightCapApplied && (
        <Caption>{`Above ${formatWeight(WEIGHT_CAP_KG, units.weightUnit)}, the protein and water targets stop rising with weight.`}</Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { minWidth: '50%', paddingRight: spacing.xs },
});
