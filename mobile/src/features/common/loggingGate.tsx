import { isEntitled } from '@weektide/core/account/entitlement';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useEntitlement } from '@/services/account/useAccount';

const PAYWALL_PATH = '/paywall';

/** The returned function reports whether the user may log, and opens the paywall if not. */
export function useLoggingGate(): () => boolean {
  const canLog = isEntitled(useEntitlement());
  return () => {
    if (!canLog) router.navigate(PAYWALL_PATH);
    return canLog;
  };
}

/** Decides once, on mount, so that an entitlement that ends mid-form does not discard the form. */
function NewEntryGate({ children }: { children: ReactElement }): ReactElement {
  const [canLog] = useState(isEntitled(useEntitlement()));
  return canLog ? children : <Redirect href={PAYWALL_PATH} />;
}

/** Gates every route under `log/`. One with an `id` shows an existing entry, which stays readable. */
export function renderGatedScreen({
  route,
  children,
}: {
  route: { name: string; params?: object };
  children: ReactElement;
}): ReactElement {
  const isNewEntry = route.name.startsWith('log/') && !('id' in (route.params ?? {}));
  return isNewEntry ? <NewEntryGate>{children}</NewEntryGate> : children;
}
