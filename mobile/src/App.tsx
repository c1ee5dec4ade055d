import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from './design/toast/ToastProvider';
import { useAppFonts } from './design/useAppFonts';
import { AppErrorBoundary } from './features/navigation/AppErrorBoundary';
import { CalendarProvider } from './services/calendar/CalendarProvider';
import { ServicesContext, type Services } from './services/services';
import { SessionProvider } from './services/session/SessionProvider';

interface AppProps {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function App({ services, routes }: AppProps): ReactElement {
  const areFontsReady = useAppFonts();
  // No native view mounts before the session and the fonts are ready, so the splash screen stays.
  return (
    <AppErrorBoundary>
      <ServicesContext value={services}>
        <SessionProvider>
          <CalendarProvider>
            {areFontsReady && (
              <GestureHandlerRootView>
                <StatusBar style="auto" />
                <ToastProvider>
                  <ExpoRoot context={routes} />
                </ToastProvider>
              </GestureHandlerRootView>
            )}
          </CalendarProvider>
        </SessionProvider>
      </ServicesContext>
    </AppErrorBoundary>
  );
}
