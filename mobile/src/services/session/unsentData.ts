import type { Services } from '../services';
import type { Session } from './session';

export interface UnsentCounts {
  /** Pending and rejected writes. */
  entryCount: number;
  photoCount: number;
}

export function getUnsentCounts({ photoFiles }: Services, session: Session): UnsentCounts {
  const { syncStore } = session.database;
  return {
    entryCount: syncStore.countPendingWrites() + syncStore.listRejectedWrites().length,
    photoCount: photoFiles.listQueued(session.storageKey).length,
  };
}

/** False after a failed sync, because a restored server may lack records that it once accepted. */
export function isFullySynced(services: Services, session: Session): boolean {
  const { entryCount, photoCount } = getUnsentCounts(services, session);
  return entryCount === 0 && photoCount === 0 && session.sync.status.getState().error === null;
}
