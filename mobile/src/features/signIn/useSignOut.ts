import { useMutation } from '@tanstack/react-query';
import { formatCount } from '@weektide/core/format/phrases';
import { useServices } from '@/services/services';
import { useSession, useSessionManager } from '@/services/session/sessionContext';

function getSignOutMessage(unsentEntryCount: number, unsentPhotoCount: number): string {
  const subjects = [];
  if (unsentEntryCount > 0)
    subjects.push(formatCount(unsentEntryCount, 'entry has', 'entries have'));
  if (unsentPhotoCount > 0)
    subjects.push(formatCount(unsentPhotoCount, 'photo has', 'photos have'));
  if (subjects.length === 0)
    return 'Everything is saved to your account. Reminders stop until you sign in again.';
  return [
    ...subjects.map((subject) => `${subject} not reached your account yet.`),
    'Anything unsent stays on this phone only, until you sign in here again.',
  ].join(' ');
}

/** Syncs, then asks for confirmation with the counts of unsent entries and photos, then signs out. */
export function useSignOut(): { requestSignOut: () => void; isSigningOut: boolean } {
  const { requestConfirmation, reportError, photoFiles } = useServices();
  const { signOut } = useSessionManager();
  const { sync, storageKey } = useSession();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await sync.run();
      const { pendingCount, rejectedCount } = sync.status.getState();
      const unsentPhotoCount = photoFiles.listQueued(storageKey).length;
      const message = getSignOutMessage(pendingCount + rejectedCount, unsentPhotoCount);
      if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))
        await signOut();
    },
    onError: reportError,
  });

  return {
    requestSignOut() {
      if (!isPending) mutate();
    },
    isSigningOut: isPending,
  };
}
