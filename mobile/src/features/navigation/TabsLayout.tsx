import { router, useFocusEffect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useCallback, useRef, type ReactElement } from 'react';
import { useEntitlement } from '@/services/account/useAccount';
import { TabBar } from './TabBar';

/** Opens the paywall once per launch for a user who has not started the trial, as after onboarding. */
function useTrialOffer(): void {
  const entitlement = useEntitlement();
  const hasOfferedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (entitlement !== 'none' || hasOfferedRef.current) return;
      hasOfferedRef.current = true;
      router.push('/paywall');
    }, [entitlement]),
  );
}

export function TabsLayout(): ReactElement {
  useTrialOffer();
  // Do not set `freezeOnBlur`: with three tabs frozen, React 19.2 retries their render in an endless loop.
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
