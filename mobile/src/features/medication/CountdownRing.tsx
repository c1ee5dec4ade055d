import type { IntervalDays } from '@weektide/core/records/medication';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { ProgressRing } from '@/design/components/ProgressRing';
import { useTheme } from '@/design/theme';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '@/design/tokens';

const RING = { size: 80, strokeWidth: 8 };
/** A countdown that has just started still shows where its ring begins. */
const MIN_FRACTION = 0.02;

export function IconRing({
  icon: Icon,
  isFull,
}: {
  icon: LucideIcon;
  isFull: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <ProgressRing {...RING} color="primary" fraction={isFull ? 1 : 0}>
      <Icon size={28} color={colors.primary} />
    </ProgressRing>
  );
}

interface CountdownRingProps {
  /** Negative for a late dose. */
  daysUntilDue: number;
  intervalDays: IntervalDays;
}

/** Fills as the due date approaches. */
export function CountdownRing({ daysUntilDue, intervalDays }: CountdownRingProps): ReactElement {
  const isLate = daysUntilDue < 0;
  const dayCount = Math.abs(daysUntilDue);
  const unit = dayCount === 1 ? 'day' : 'days';
  return (
    <ProgressRing
      {...RING}
      color={isLate ? 'warning' : 'primary'}
      fraction={Math.max(MIN_FRACTION, 1 - daysUntilDue / intervalDays)}
    >
      <AppText variant="title" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE} style={styles.count}>
        {dayCount}
      </AppText>
      <Caption maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE} style={styles.unit}>
        {isLate ? `${unit} late` : unit}
      </Caption>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  count: { marginVertical: -spacing.xs },
  unit: { fontSize: 11 },
});
