type ChangeOrigin = 'local' | 'remote';
type ChangeListener = (origin: ChangeOrigin, changes: { type: string }[]) => void;

export interface ChangeTracker {
  /** Returns a number that grows whenever a record of one of `types` changes. */
  getVersion: (types: readonly string[]) => number;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: ChangeListener) => () => void;
  publishChanges: (changes: { type: string }[], origin: ChangeOrigin) => void;
}

export function createChangeTracker(): ChangeTracker {
  const versions = new Map<string, number>();
  const listeners = new Set<ChangeListener>();

  return {
    getVersion: (types) => types.reduce((total, type) => total + (versions.get(type) ?? 0), 0),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publishChanges(changes, origin) {
      if (changes.length === 0) return;
      for (const { type } of changes) versions.set(type, (versions.get(type) ?? 0) + 1);
      for (const listener of listeners) listener(origin, changes);
    },
  };
}
