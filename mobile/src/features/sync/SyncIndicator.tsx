import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Caption } from '@/design/components/Caption';
import { Row } from '@/design/components/Row';
import { useTheme } from '@/design/theme';
import type { SyncStatus } from '@/services/sync/syncEngine';
import { useIsOnline, useSyncStatus } from '@/services/sync/useSyncStatus';

/** Returns null while syncing works, so that the indicator does not flash on each write. */
function getIndicatorText(
  { pendingCount, rejectedCount, error }: SyncStatus,
  isOnline: boolean,
): string | null {
  if (!isOnline) return pendingCount > 0 ? `Offline · ${pendingCount} to sync` : 'Offline';
  if (error && pendingCount > 0) return `${pendingCount} to sync`;
  return rejectedCount > 0 ? `${rejectedCount} not synced` : null;
}

/** For use on the hero color. */
export function SyncIndicator(): ReactElement | null {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const text = useSyncStatus((status) => getIndicatorText(status, isOnline));
  if (!text) return null;
  return (
    <Row>
      <CloudOff size={14} color={colors.onHero} />
      <Caption color="onHero">{text}</Caption>
    </Row>
  );
}
