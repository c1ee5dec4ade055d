import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '@/design/tokens';
import { useDosing } from '@/services/records/useDosing';
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';
import { useLoggingGate } from '../common/loggingGate';

interface TabButtonProps extends BottomTabBarProps {
  routeName: string;
  label: string;
  icon: LucideIcon;
}

function TabButton({
  routeName,
  label,
  icon: Icon,
  state,
  navigation,
}: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const selectedRoute = state.routes[state.index];
  const isSelected = selectedRoute?.name === routeName;
  const color = isSelected ? 'primary' : 'textSecondary';

  function selectTab(): void {
    // `useScrollToTop` listens for `tabPress`.
    if (isSelected)
      navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
    else navigation.navigate(routeName);
  }

  return (
    <Touchable
      // VoiceOver has no trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={`${label} tab`}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primaryTint : colors.surface },
        ]}
      >
        <Icon size={22} color={colors[color]} />
      </View>
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function LogButton(): ReactElement {
  const { colors } = useTheme();
  const checkCanLog = useLoggingGate();

  function openLogSheet(): void {
    if (checkCanLog()) router.navigate('/log');
  }

  return (
    <Touchable
      role="button"
      aria-label="Log something"
      onPress={openLogSheet}
      style={[styles.logButton, { backgroundColor: colors.primary }]}
    >
      <Plus size={28} color={colors.onPrimary} />
    </Touchable>
  );
}

export function TabBar(props: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { plan } = useDosing();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: props.insets.bottom,
        },
      ]}
    >
      <TabButton {...props} routeName="index" label="Today" icon={House} />
      <TabButton
        {...props}
        routeName="medication"
        label="Medication"
        icon={DOSE_FORM_ICONS[plan.form]}
      />
      <LogButton />
      <TabButton {...props} routeName="progress" label="Progress" icon={ChartLine} />
      <TabButton {...props} routeName="settings" label="Settings" icon={Settings} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { fontSize: 11 },
  logButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    marginTop: -spacing.md,
    marginHorizontal: spacing.xs,
    borderRadius: radius.pill,
    boxShadow: '0 6px 14px rgba(29, 91, 224, 0.3)',
  },
});
