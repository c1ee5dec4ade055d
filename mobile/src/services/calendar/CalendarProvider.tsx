import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { useServices } from '../services';
import { CalendarContext } from './calendarContext';
import { readCalendarState } from './calendarStore';

/** Keeps the date, time zone and locale current, across midnight and after travel. */
export function CalendarProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(() => readCalendarState(services)));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function refreshState(): void {
      store.setState((previous) => readCalendarState(services, previous));
      const elapsedMs = services.getNow().getTime() % millisecondsInMinute;
      clearTimeout(timer);
      timer = setTimeout(refreshState, millisecondsInMinute - elapsedMs);
    }

    refreshState();
    const unsubscribe = services.subscribeToForeground(refreshState);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services, store]);

  return <CalendarContext value={store}>{children}</CalendarContext>;
}
