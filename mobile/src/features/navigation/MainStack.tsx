import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from '@/design/theme';
import { PhotoUploader } from '../photos/PhotoUploader';
import { ReminderScheduler } from '../reminders/ReminderScheduler';
import { renderGatedScreen } from '../shared/loggingGate';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export function MainStack(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Stack
        screenLayout={renderGatedScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="log/index" options={SHEET_OPTIONS} />
        <Stack.Screen name="log/water" options={SHEET_OPTIONS} />
        <Stack.Screen name="log/weight" options={SHEET_OPTIONS} />
      </Stack>
      <ReminderScheduler />
      <PhotoUploader />
    </>
  );
}
