import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getCurrentEntitlement } from '@weektide/core/account/entitlement';
import type { Account, Entitlement } from '@weektide/core/api/account';
import { useEffect } from 'react';
import { fetchAccount } from '../api/accountApi';
import { useBilling } from '../billing/useBilling';
import { useClockValue } from '../calendar/calendarContext';
import { useServices } from '../services';
import { useSession } from '../session/sessionContext';

const ACCOUNT_KEY = 'account';

/** The account as last known. It is kept in SQLite, so that the entitlement applies offline. */
export function useAccountQuery(): UseQueryResult<Account> {
  const { http, database } = useSession();
  const billing = useBilling();
  const readStoredAccount = (): Account | undefined => database.localValues.getValue(ACCOUNT_KEY);

  return useQuery({
    queryKey: [ACCOUNT_KEY],
    queryFn: async ({ signal }) => {
      // Sign-in waits for the first response, so that request does not wait for the store.
      const account = await (readStoredAccount() ? billing.getEntitlement() : fetchAccount(http));
      if (!signal.aborted) database.localValues.setValue(ACCOUNT_KEY, account);
      return account;
    },
    initialData: readStoredAccount,
    staleTime: Infinity,
    gcTime: Infinity,
    retryOnMount: false,
  });
}

/** Refetches the account on mount, after its first response, on reconnect and on foreground. */
export function useAccountRefresh(): void {
  const { subscribeToConnectivity, subscribeToForeground } = useServices();
  const { data: account, refetch } = useAccountQuery();
  const hasAccount = account !== undefined;

  useEffect(() => subscribeToForeground(() => void refetch()), [subscribeToForeground, refetch]);
  useEffect(
    () =>
      subscribeToConnectivity((isOnline) => {
        if (isOnline) void refetch();
      }),
    [subscribeToConnectivity, refetch, hasAccount],
  );
}

/** Returns the function that stores an account that another request returned. */
export function useStoreAccount(): (account: Account) => void {
  const queryClient = useQueryClient();
  const { localValues } = useSession().database;
  return (account) => {
    // A request in flight may have been answered before `account` was.
    void queryClient.cancelQueries({ queryKey: [ACCOUNT_KEY] });
    localValues.setValue(ACCOUNT_KEY, account);
    queryClient.setQueryData([ACCOUNT_KEY], account);
  };
}

export function useEntitlement(): Entitlement {
  const { data: account } = useAccountQuery();
  return useClockValue((now) => (account ? getCurrentEntitlement(account, now) : 'none'));
}
