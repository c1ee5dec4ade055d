import {
  addCalendarDays,
  getWeekRange,
  type CalendarDate,
} from '@weektide/core/calendar/calendarDate';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Row';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import {
  useFormatter,
  useLocale,
  useSelectDate,
  useToday,
} from '@/services/calendar/calendarContext';
import { useStreakDays } from '@/services/records/useStreak';
import { SyncIndicator } from '../sync/SyncIndicator';
import { WeekStrip } from './WeekStrip';

function StreakBadge(): ReactElement | null {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const streakDays = useStreakDays();
  if (streakDays === 0) return null;
  return (
    <Row style={[styles.pill, { backgroundColor: colors.heroTint }]}>
      <Flame size={16} color={colors.onHero} />
      <AppText
        variant="captionStrong"
        color="onHero"
      >{`${formatNumber(streakDays)}-day streak`}</AppText>
    </Row>
  );
}

export function TodayHero({ date }: { date: CalendarDate }): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatRelativeDate } = useFormatter();
  const today = useToday();
  const selectDate = useSelectDate();
  const week = getWeekRange(date, useLocale().firstWeekday);

  function moveByWeeks(weekCount: number): void {
    if (weekCount < 0 || week.to < today) selectDate(addCalendarDays(date, 7 * weekCount));
  }

  return (
    <View style={styles.hero}>
      <Row isSpaced isWrapping style={styles.titleRow}>
        <AppText role="heading" variant="display" color="onHero">
          {formatRelativeDate(date, today)}
        </AppText>
        {date === today ? (
          <StreakBadge />
        ) : (
          <Touchable
            role="button"
            onPress={() => selectDate(today)}
            style={[styles.pill, { backgroundColor: colors.heroTint }]}
          >
            <AppText variant="captionStrong" color="onHero">
              Back to today
            </AppText>
          </Touchable>
        )}
      </Row>
      <View style={styles.dateRow}>
        <View style={styles.date}>
          <AppText variant="captionStrong" color="onHero">
            {formatDate(date, 'long')}
          </AppText>
          <SyncIndicator />
        </View>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          color="onHero"
          onPress={() => moveByWeeks(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          color="onHero"
          isDisabled={week.to >= today}
          onPress={() => moveByWeeks(1)}
        />
      </View>
      <WeekStrip week={week} onSwipe={moveByWeeks} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.sm },
  titleRow: { minHeight: 48, paddingLeft: spacing.lg + spacing.xs, paddingRight: spacing.lg },
  dateRow: {
    marginTop: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
  },
  date: { flex: 1 },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.pill },
});
