import { calculateBmi } from '@weektide/core/plan/bmi';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { Quantity } from '@/design/components/Quantity';
import { Row } from '@/design/components/Row';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences, useProfile } from '@/services/records/usePlan';
import { useStreakDays } from '@/services/records/useStreak';

function StatTile({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <Card accessible style={styles.tile}>
      {children}
      <Caption>{caption}</Caption>
    </Card>
  );
}

export function StatTiles({ weightKg }: { weightKg: number }): ReactElement {
  const { heightCm } = useProfile();
  const { weightUnit } = usePreferences();
  const { formatNumber, getWeightParts } = useFormatter();
  const streakDays = useStreakDays();
  return (
    <Row isWrapping style={styles.tiles}>
      <StatTile caption="Weight">
        <Quantity parts={getWeightParts(weightKg, weightUnit)} />
      </StatTile>
      <StatTile caption="BMI">
        <AppText variant="title">{formatNumber(calculateBmi(weightKg, heightCm), 1)}</AppText>
      </StatTile>
      <StatTile caption="Streak">
        <Quantity
          parts={[{ value: formatNumber(streakDays), unit: streakDays === 1 ? 'day' : 'days' }]}
        />
      </StatTile>
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: spacing.sm },
});
