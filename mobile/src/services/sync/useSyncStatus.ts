import { useStore } from 'zustand';
import { useSession } from '../session/sessionContext';
import type { SyncStatus } from './syncEngine';

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useSession().sync.status, selectValue);
}

/** Returns whether the phone has a network connection. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useStore(useSession().connectivity, ({ isOnline }) => isOnline);
}
