import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { QueryProvider } from '../api/QueryProvider';
import { useServices } from '../services';
import { SessionContext, SessionManagerContext } from './sessionContext';
import { createSessionManager } from './sessionManager';

/** Renders `children` once the stored session is open, and remounts them when the user changes. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services));
  const [restoration, setRestoration] = useState<'pending' | 'done' | Error>('pending');
  const session = useStore(manager.state, (state) => state.session);

  useEffect(() => {
    manager.restoreSession().then(
      () => setRestoration('done'),
      (cause: unknown) =>
        setRestoration(new Error('Could not restore the stored session', { cause })),
    );
    return () => {
      const { session: openSession } = manager.state.getState();
      openSession?.stop();
      openSession?.database.close();
    };
  }, [manager]);

  if (restoration instanceof Error) throw restoration;
  if (restoration === 'pending') return null;
  return (
    <SessionManagerContext value={manager}>
      <SessionContext key={session?.userId} value={session}>
        <QueryProvider>{children}</QueryProvider>
      </SessionContext>
    </SessionManagerContext>
  );
}
