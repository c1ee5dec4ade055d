import type { SecureStore } from '../device/secureStore';

/** An account that has files on this phone. It can outlive its session, so that unsent entries are kept. */
export interface LocalAccount {
  email: string;
  userId: string;
  /** Names the account's files. Unlike `userId`, it survives a server restore that lost the account. */
  storageKey: string;
}

export interface Credentials extends LocalAccount {
  token: string;
}

interface SecureValues {
  credentials: Credentials;
  localAccounts: LocalAccount[];
}

export async function readSecureValue<Key extends keyof SecureValues>(
  secureStore: SecureStore,
  key: Key,
): Promise<SecureValues[Key] | null> {
  const json = await secureStore.getItem(key);
  // Only `writeSecureValue` sets these keys.
  return json === null ? null : (JSON.parse(json) as SecureValues[Key]);
}

export function writeSecureValue<Key extends keyof SecureValues>(
  secureStore: SecureStore,
  key: Key,
  value: SecureValues[Key] | null,
): Promise<void> {
  return value === null
    ? secureStore.deleteItem(key)
    : secureStore.setItem(key, JSON.stringify(value));
}
