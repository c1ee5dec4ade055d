import { useContext, type ReactElement } from 'react';
import { useAccountQuery, useAccountRefresh } from '@/services/account/useAccount';
import { useHasPlan } from '@/services/records/usePlan';
import { SessionContext } from '@/services/session/sessionContext';
import { useSyncStatus } from '@/services/sync/useSyncStatus';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { SignInFlow } from '../signIn/SignInFlow';
import { FirstSyncScreen } from '../sync/FirstSyncScreen';
import { MainStack } from './MainStack';

function SignedInLayout(): ReactElement {
  useAccountRefresh();
  const hasAccount = useAccountQuery().data !== undefined;
  const isFirstPullComplete = useSyncStatus((status) => status.isFirstPullComplete);
  const hasPlan = useHasPlan();

  if (!hasAccount || !isFirstPullComplete) return <FirstSyncScreen />;
  return hasPlan ? <MainStack /> : <OnboardingScreen />;
}

/** Mounts the routes only for a signed-in user with a plan, so no link can open one without them. */
export function RootLayout(): ReactElement {
  return useContext(SessionContext) ? <SignedInLayout /> : <SignInFlow />;
}
