import { useMutation } from '@tanstack/react-query';
import { formatCount } from '@weektide/core/format/phrases';
import { useServices } from '@/services/services';
import { useSession, useSessionManager } from '@/services/session/sessionContext';

function getSignOutMessage(unsentCount: number): string {
  if (unsentCount === 0)
    return 'Everything is saved to your account. Reminders stop until you sign in again.';
  return (
    `${formatCount(unsentCount, 'entry has', 'entries have')} not reached your account yet. ` +
    'Unsent entries stay on this phone only, until you sign in here again.'
  );
}

/** Syncs, then asks for confirmation with the count of unsent entries, then signs out. */
export function useSignOut(): { requestSignOut: () => void; isSigningOut: boolean } {
  const { requestConfirmation, reportError } = useServices();
  const { signOut } = useSessionManager();
  const { sync } = useSession();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await sync.run();
      const { pendingCount, rejectedCount } = sync.status.getState();
      const message = getSignOutMessage(pendingCount + rejectedCount);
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
