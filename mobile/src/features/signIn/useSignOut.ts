import { useMutation } from '@tanstack/react-query';
import { formatCount } from '@weektide/core/format/phrases';
import { useServices } from '@/services/services';
import { useSession, useSessionManager } from '@/services/session/sessionContext';
import { getUnsentCounts, isFullySynced, type UnsentCounts } from '@/services/session/unsentData';

function getSignOutMessage({ entryCount, photoCount }: UnsentCounts, isSynced: boolean): string {
  if (isSynced)
    return 'Everything is saved to your account, and will be removed from this phone. Reminders stop until you sign in again.';
  const subjects = [];
  if (entryCount > 0) subjects.push(formatCount(entryCount, 'entry has', 'entries have'));
  if (photoCount > 0) subjects.push(formatCount(photoCount, 'photo has', 'photos have'));
  if (subjects.length === 0)
    return "We couldn't reach your account, so a copy of your entries stays on this phone. Reminders stop until you sign in again.";
  return [
    ...subjects.map((subject) => `${subject} not reached your account yet.`),
    'Your entries stay on this phone, and are sent when you sign in here again.',
  ].join(' ');
}

/** Syncs, then asks for confirmation with the counts of unsent entries and photos, then signs out. */
export function useSignOut(): { requestSignOut: () => void; isSigningOut: boolean } {
  const services = useServices();
  const { requestConfirmation, reportError } = services;
  const { signOut } = useSessionManager();
  const session = useSession();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await session.sync.run();
      const message = getSignOutMessage(
        getUnsentCounts(services, session),
        isFullySynced(services, session),
      );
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
