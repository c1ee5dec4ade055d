import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { EmptyState } from '@/design/components/EmptyState';
import { Screen } from '@/design/components/Screen';
import { useSession } from '@/services/session/sessionContext';
import { useIsOnline, useSyncStatus } from '@/services/sync/useSyncStatus';
import { RejectedEntriesCard } from './RejectedEntriesCard';
import { useSyncSummary } from './useSyncSummary';

export function SyncScreen(): ReactElement {
  const { sync, database } = useSession();
  const { isSyncing, rejectedCount } = useSyncStatus((status) => status);
  const isOnline = useIsOnline();
  const summary = useSyncSummary();

  function startSync(): void {
    database.syncStore.requeueRejectedWrites();
    void sync.run();
  }

  return (
    <Screen
      title="Sync"
      footer={
        <Button label="Sync now" isDisabled={!isOnline} isLoading={isSyncing} onPress={startSync} />
      }
    >
      <Card>
        <EmptyState {...summary} />
      </Card>
      {rejectedCount > 0 && (
        <RejectedEntriesCard writes={database.syncStore.listRejectedWrites()} />
      )}
    </Screen>
  );
}
