import { createStore, type StoreApi } from 'zustand';
import type { UserDatabase } from '@/db/userDatabase';
import {
  deleteServerAccount,
  requestSignInCode,
  revokeToken,
  verifySignInCode,
} from '../api/accountApi';
import type { ApiError } from '../api/apiError';
import { createHttpClient } from '../api/httpClient';
import type { Services } from '../services';
import { readSecureValue, writeSecureValue, type Credentials } from './credentials';
import {
  eraseLocalAccount,
  findLocalAccount,
  openAccountDatabase,
  registerLocalAccount,
} from './localAccounts';
import { startSession, type Session } from './session';
import { isFullySynced } from './unsentData';

export interface SessionManager {
  state: StoreApi<{ session: Session | null }>;
  /** Reopens the stored session, if there is one. Needs no network. */
  restoreSession: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  /** Works offline. Erases the phone's copy only if the server has all of it. */
  signOut: () => Promise<void>;
  /** Rejects, and erases nothing, unless the server confirms the deletion. */
  deleteAccount: () => Promise<void>;
}

export function createSessionManager(services: Services): SessionManager {
  const { secureStore, reportError } = services;
  const state = createStore<{ session: Session | null }>(() => ({ session: null }));
  const publicHttp = createHttpClient(services);

  async function endSession({ shouldErase }: { shouldErase: boolean }): Promise<void> {
    const { session } = state.getState();
    if (!session) return;
    session.stop();
    state.setState({ session: null });
    await writeSecureValue(secureStore, 'credentials', null);
    session.database.close();
    if (shouldErase) await eraseLocalAccount(services, session);
  }

  function handleUnauthorized({ code }: ApiError): void {
    endSession({ shouldErase: code === 'account_deleted' }).catch(reportError);
  }

  function openSession(credentials: Credentials, database: UserDatabase): void {
    state.setState({ session: startSession(services, credentials, database, handleUnauthorized) });
  }

  return {
    state,
    async restoreSession() {
      const credentials = await readSecureValue(secureStore, 'credentials');
      if (!credentials) return;
      const database = await openAccountDatabase(services, credentials);
      if (database.syncStore.getPullState()) return openSession(credentials, database);

      // The iOS keychain survives an uninstall, so a token without its database is a reinstall.
      database.close();
      await writeSecureValue(secureStore, 'credentials', null);
    },
    requestCode: (email) => requestSignInCode(publicHttp, email),
    async signIn(email, code) {
      const previousUserId = (await findLocalAccount(services, email))?.userId;
      const response = await verifySignInCode(publicHttp, { email, code, previousUserId });
      const account = await registerLocalAccount(services, email, response);
      const credentials = { ...account, token: response.token };
      await writeSecureValue(secureStore, 'credentials', credentials);
      const database = await openAccountDatabase(services, account);
      if (database.syncStore.getPullState()?.databaseEpoch !== response.databaseEpoch) {
        database.syncStore.startEpoch(response.databaseEpoch);
      }
      openSession(credentials, database);
    },
    async signOut() {
      const { session } = state.getState();
      // A token that cannot be revoked is deleted from the phone, and expires on the server.
      if (session) await revokeToken(session.http).catch(reportError);
      // Read again: a 401 answer has already ended the session and closed its database.
      const currentSession = state.getState().session;
      if (currentSession)
        await endSession({ shouldErase: isFullySynced(services, currentSession) });
      await services.notifications.cancelAll();
    },
    async deleteAccount() {
      const { session } = state.getState();
      if (session) await deleteServerAccount(session.http);
      await endSession({ shouldErase: true });
    },
  };
}
