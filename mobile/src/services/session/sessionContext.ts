import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import type { Session } from './session';
import type { SessionManager } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
/** Null while signed out. */
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
