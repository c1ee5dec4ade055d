import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import type { Formatter } from '@weektide/core/format/formatter';
import { createContext, useCallback } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { DeviceLocale } from '../device/deviceLocale';
import { useRequiredContext } from '../useRequiredContext';
import type { CalendarState } from './calendarStore';

export const CalendarContext = createContext<StoreApi<CalendarState> | null>(null);

function useCalendarStore(): StoreApi<CalendarState> {
  return useRequiredContext(CalendarContext, 'CalendarContext');
}

/** Renders again only when the result of `selectValue`, a primitive or `now` itself, changes. */
export function useClockValue<Value>(selectValue: (now: Date) => Value): Value {
  return useStore(useCalendarStore(), (state) => selectValue(state.now));
}

export function useToday(): CalendarDate {
  return useStore(useCalendarStore(), (state) => state.today);
}

export function useSelectedDate(): CalendarDate {
  return useStore(useCalendarStore(), (state) => state.selectedDate);
}

/** The returned function selects today in place of a future date. */
export function useSelectDate(): (date: CalendarDate) => void {
  const store = useCalendarStore();
  return useCallback(
    (date) => store.setState(({ today }) => ({ selectedDate: date < today ? date : today })),
    [store],
  );
}

export function useLocale(): DeviceLocale {
  return useStore(useCalendarStore(), (state) => state.locale);
}

export function useFormatter(): Formatter {
  return useStore(useCalendarStore(), (state) => state.formatter);
}
