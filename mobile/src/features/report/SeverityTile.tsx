import type { Severity } from '@weektide/core/records/dailyLogs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { useSeverityColors } from '@/design/severityColors';
import { useTheme } from '@/design/theme';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, radius } from '@/design/tokens';

const SEVERITY_ABBREVIATIONS: Record<Severity, string> = { 1: 'Mild', 2: 'Med', 3: 'Str' };

/** A grid cell. It is blank without a `severity`. */
export function SeverityTile({
  severity,
  count,
}: {
  severity?: Severity;
  count?: number;
}): ReactElement {
  const { colors } = useTheme();
  const severityColors = useSeverityColors();
  if (!severity) return <View style={[styles.tile, { backgroundColor: colors.background }]} />;

  const { fill, text } = severityColors[severity];
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
    style: [styles.text, { color: text }],
  };
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <AppText variant="captionStrong" {...textProps}>
        {SEVERITY_ABBREVIATIONS[severity]}
      </AppText>
      <AppText variant="caption" {...textProps}>
        {count}×
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  text: { fontSize: 12, lineHeight: 16 },
});
