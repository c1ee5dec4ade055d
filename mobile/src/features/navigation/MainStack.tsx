import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '@/design/theme';
import { PhotoUploader } from '../photos/PhotoUploader';
import { ReminderScheduler } from '../reminders/ReminderScheduler';
import { renderGatedScreen } from '../common/loggingGate';
import { getScreenOptions } from './screenOptions';

export function MainStack(): ReactElement {
  const { colors, isDark } = useTheme();
  // The navigators' own background shows during transitions, and is light by default.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenLayout={renderGatedScreen} screenOptions={getScreenOptions}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <ReminderScheduler />
      <PhotoUploader />
    </ThemeProvider>
  );
}
