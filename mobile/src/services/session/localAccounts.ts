import type { SignInResponse } from '@weektide/core/api/account';
import { openUserDatabase, type UserDatabase } from '@/db/userDatabase';
import type { Services } from '../services';
import { readSecureValue, writeSecureValue, type LocalAccount } from './credentials';

function getDatabaseFileName({ storageKey }: LocalAccount): string {
  return `${storageKey}.db`;
}

async function listLocalAccounts({ secureStore }: Services): Promise<LocalAccount[]> {
  return (await readSecureValue(secureStore, 'localAccounts')) ?? [];
}

/** Replaces the entry for `email` with `account`, or removes it if `account` is null. */
async function setLocalAccount(
  services: Services,
  email: string,
  account: LocalAccount | null,
): Promise<void> {
  const others = (await listLocalAccounts(services)).filter((other) => other.email !== email);
  await writeSecureValue(
    services.secureStore,
    'localAccounts',
    account ? [...others, account] : others,
  );
}

export async function openAccountDatabase(
  services: Services,
  account: LocalAccount,
): Promise<UserDatabase> {
  return openUserDatabase(
    await services.sqliteFiles.openDatabase(getDatabaseFileName(account)),
    services,
  );
}

/** The account's database must be closed. */
export async function eraseLocalAccount(services: Services, account: LocalAccount): Promise<void> {
  const fileName = getDatabaseFileName(account);
  // Creates the file if an iOS reinstall removed it, because deleting a missing file throws.
  (await services.sqliteFiles.openDatabase(fileName)).closeSync();
  await services.sqliteFiles.deleteDatabase(fileName);
  await services.photoFiles.deleteAll(account.storageKey);
  services.fileExchange.deleteCachedFiles();
  await services.notifications.cancelAll();
  await setLocalAccount(services, account.email, null);
}

export async function findLocalAccount(
  services: Services,
  email: string,
): Promise<LocalAccount | undefined> {
  return (await listLocalAccounts(services)).find((account) => account.email === email);
}

/** Returns the local account for a sign-in, reusing the files of `email` unless it was deleted. */
export async function registerLocalAccount(
  services: Services,
  email: string,
  signIn: SignInResponse,
): Promise<LocalAccount> {
  let previous = await findLocalAccount(services, email);
  if (previous && signIn.isPreviousUserDeleted) {
    await eraseLocalAccount(services, previous);
    previous = undefined;
  }
  const account = {
    email,
    userId: signIn.userId,
    storageKey: previous?.storageKey ?? signIn.userId,
  };
  await setLocalAccount(services, email, account);
  return account;
}
