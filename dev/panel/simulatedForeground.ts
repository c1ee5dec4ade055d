import type { Services } from '@/services/services';

const listeners = new Set<() => void>();

export function simulateForeground(): void {
  for (const listener of [...listeners]) listener();
}

/** Returns `services` with foreground listeners that `simulateForeground` also calls. */
export function addSimulatedForeground(services: Services): Services {
  return {
    ...services,
    subscribeToForeground(listener) {
      const unsubscribe = services.subscribeToForeground(listener);
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },
  };
}
