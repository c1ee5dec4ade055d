import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { ProgressRing } from '@/design/components/ProgressRing';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '@/design/tokens';
import {
  useFormatter,
  useSelectDate,
  useSelectedDate,
  useToday,
} from '@/services/calendar/calendarContext';
import { useTargets } from '@/services/records/usePlan';

export type DoseMarker = 'due' | 'taken';

interface WeekDayProps {
  date: CalendarDate;
  kcal: number;
  doseMarker: DoseMarker | null;
}

const TEXT_PROPS = {
  variant: 'captionStrong',
  color: 'onHero',
  maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
} as const;

export function WeekDay({ date, kcal, doseMarker }: WeekDayProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const selectDate = useSelectDate();
  const targets = useTargets(date);
  const isSelected = date === useSelectedDate();
  const isFuture = date > useToday();
  const labelParts = [
    formatDate(date, 'long'),
    !isFuture && `${formatNumber(kcal)} of ${formatNumber(targets.kcal)} calories`,
    doseMarker && `dose ${doseMarker}`,
  ];

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={() => selectDate(date)}
      style={[styles.day, { backgroundColor: isSelected ? colors.heroTint : colors.hero }]}
    >
      <AppText {...TEXT_PROPS}>{formatDate(date, 'weekdayInitial')}</AppText>
      <ProgressRing fraction={kcal / targets.kcal} size={38} strokeWidth={3} color="onHero">
        <AppText {...TEXT_PROPS}>{formatNumber(new Date(date).getUTCDate())}</AppText>
      </ProgressRing>
      <View style={styles.marker}>
        {doseMarker === 'due' && (
          <View style={[styles.dot, { backgroundColor: colors.doseMarker }]} />
        )}
        {doseMarker === 'taken' && <Check size={12} strokeWidth={4} color={colors.doseMarker} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    maxWidth: 50,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.xs,
    paddingBottom: 2,
    borderRadius: spacing.lg,
  },
  marker: { height: 12, justifyContent: 'center' },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
