import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getCurrentEntitlement } from '@weektide/core/account/entitlement';
import type { Account, Entitlement } from '@weektide/core/api/account';
import { useEffect } from 'react';
import { fetchAccount } from '../api/accountApi';
import { useClockValue } from '../calendar/calendarContext';
import { useServices } from '../services';
import { useSession } from '../session/sessionContext';

const ACCOUNT_KEY = 'account';

/** The account as last known. It is kept in SQLite, so that the entitlement applies offline. */
export function useAccountQuery(): UseQueryResult<Account> {
  const { http, database } = useSession();
  return useQuery({
    queryKey: [ACCOUNT_KEY],
    queryFn: async () => {
      const account = await fetchAccount(http);
      database.localValues.setValue(ACCOUNT_KEY, account);
      return account;
    },
    initialData: () => database.localValues.getValue<Account>(ACCOUNT_KEY),
    staleTime: Infinity,
    gcTime: Infinity,
    retryOnMount: false,
  });
}

/** Refetches the account on mount, on reconnect and on foreground. */
export function useAccountRefresh(): void {
  const { subscribeToConnectivity, subscribeToForeground } = useServices();
  const { refetch } = useAccountQuery();

  useEffect(() => subscribeToForeground(() => void refetch()), [subscribeToForeground, refetch]);
  useEffect(
    () =>
      subscribeToConnectivity((isOnline) => {
        if (isOnline) void refetch();
      }),
    [subscribeToConnectivity, refetch],
  );
}

/** Returns the function that stores an account that another request returned. */
export function useStoreAccount(): (account: Account) => void {
  const queryClient = useQueryClient();
  const { localValues } = useSession().database;
  return (account) => {
    localValues.setValue(ACCOUNT_KEY, account);
    queryClient.setQueryData([ACCOUNT_KEY], account);
  };
}

export function useEntitlement(): Entitlement {
  const { data: account } = useAccountQuery();
  return useClockValue((now) => (account ? getCurrentEntitlement(account, now) : 'none'));
}
