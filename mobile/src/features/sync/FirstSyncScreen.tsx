import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { EmptyState } from '@/design/components/EmptyState';
import { Screen } from '@/design/components/Screen';
import { useTheme } from '@/design/theme';
import { useAccountQuery } from '@/services/account/useAccount';
import { getRequestErrorMessage } from '@/services/api/errorMessage';
import { useFormatter } from '@/services/calendar/calendarContext';
import { useSession } from '@/services/session/sessionContext';
import { useIsOnline, useSyncStatus } from '@/services/sync/useSyncStatus';
import { useSignOut } from '../signIn/useSignOut';

/** Shown until the first pull tells whether the account already has a plan. */
export function FirstSyncScreen(): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const { sync } = useSession();
  const { requestSignOut } = useSignOut();
  const accountQuery = useAccountQuery();
  const isOnline = useIsOnline();
  const { isSyncing, pulledCount, error: syncError } = useSyncStatus((status) => status);
  const error = syncError ?? accountQuery.error;

  function retryLoading(): void {
    void sync.run();
    void accountQuery.refetch();
  }

  return (
    <Screen title="Your account" onExit={requestSignOut}>
      <Card>
        {!isSyncing && (error || !isOnline) ? (
          <EmptyState
            icon={CloudOff}
            title="Couldn't load your account"
            message={
              isOnline
                ? getRequestErrorMessage(error)
                : 'Connect to the internet to finish signing in.'
            }
          >
            <Button label="Try again" onPress={retryLoading} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={CloudDownload}
            title="Loading your account"
            message={
              pulledCount > 1
                ? `${formatNumber(pulledCount)} entries so far`
                : 'This happens once on each phone.'
            }
          >
            <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.primary} />
          </EmptyState>
        )}
      </Card>
    </Screen>
  );
}
