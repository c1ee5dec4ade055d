import { getWeekday, getWeekRange, listDates } from '@weektide/core/calendar/calendarDate';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/design/tokens';
import { useFormatter, useLocale, useToday } from '@/services/calendar/calendarContext';

/** Seven targets, and on each side the screen's padding and what `styles.week` leaves of the card's. */
const MIN_ONE_ROW_SCREEN_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (spacing.lg + spacing.sm);

interface WeekdayPickerProps {
  /** Names the reminder for screen readers. */
  title: string;
  /** 0 is Sunday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ title, weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const { firstWeekday } = useLocale();
  const today = useToday();
  const isOneRow = useWindowDimensions().width >= MIN_ONE_ROW_SCREEN_WIDTH;
  const days = useMemo(
    () =>
      listDates(getWeekRange(today, firstWeekday)).map((date) => ({
        weekday: getWeekday(date),
        name: formatDate(date, 'weekday'),
        initial: formatDate(date, 'weekdayInitial'),
      })),
    [today, firstWeekday, formatDate],
  );

  function toggleWeekday(weekday: number): void {
    const others = weekdays.filter((other) => other !== weekday);
    onChange(weekdays.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <View style={[styles.week, !isOneRow && styles.twoRowWeek]}>
      {days.map(({ weekday, name, initial }) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={`${title} on ${name}`}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={isOneRow ? styles.day : styles.twoRowDay}
          >
            <View
              style={[
                styles.circle,
                { backgroundColor: isSelected ? colors.primary : colors.background },
              ]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              >
                {initial}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center' },
  twoRowWeek: { flexWrap: 'wrap', rowGap: spacing.xs },
  twoRowDay: { width: '25%', alignItems: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
