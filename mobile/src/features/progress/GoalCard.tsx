import { calculateGoalProgress } from '@weektide/core/progress/goalProgress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { ProgressBar } from '@/design/components/ProgressBar';
import { Quantity } from '@/design/components/Quantity';
import { Row } from '@/design/components/Row';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences, useProfile } from '@/services/records/usePlan';

export function GoalCard({ weightKg }: { weightKg: number }): ReactElement {
  const profile = useProfile();
  const { weightUnit } = usePreferences();
  const { formatNumber, formatWeight, getWeightParts } = useFormatter();
  const { changeKg, changePercent, remainingKg, goalFraction } = calculateGoalProgress(
    profile,
    weightKg,
  );

  const isGain = changeKg > 0;
  const changeParts = getWeightParts(Math.abs(changeKg), weightUnit).map((part, index, parts) =>
    index < parts.length - 1
      ? part
      : { ...part, unit: `${part.unit} ${isGain ? 'gained' : 'lost'}` },
  );
  // Three weights in stone and pounds do not fit on one line with their labels.
  const separator = weightUnit === 'st' ? '\n' : ' ';
  const remainingText = [
    formatWeight(remainingKg, weightUnit),
    profile.isMaintaining ? 'from goal' : 'to go',
  ].join(separator);

  return (
    <Card>
      <Row isSpaced isWrapping style={styles.headline}>
        <Quantity variant="figure" parts={changeParts} />
        {changeKg !== 0 && (
          <AppText variant="bodyStrong" color={isGain ? 'textSecondary' : 'success'}>
            {formatNumber(Math.abs(changePercent), 1)}% of start
          </AppText>
        )}
      </Row>
      <ProgressBar
        label="Progress to your goal"
        fraction={goalFraction}
        color={remainingKg === 0 ? 'success' : 'primary'}
      />
      <Row isSpaced>
        <Caption>
          Start{separator}
          {formatWeight(profile.startWeightKg, weightUnit)}
        </Caption>
        <AppText variant="captionStrong" align="center">
          {remainingKg === 0 ? 'Goal reached' : remainingText}
        </AppText>
        <Caption align="right">
          Goal{separator}
          {formatWeight(profile.goalWeightKg, weightUnit)}
        </Caption>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'baseline', rowGap: 0 } });
