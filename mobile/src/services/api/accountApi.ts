import {
  accountSchema,
  signInResponseSchema,
  type Account,
  type SignInResponse,
} from '@weektide/core/api/account';
import type { AxiosInstance } from 'axios';

export async function requestSignInCode(http: AxiosInstance, email: string): Promise<void> {
  await http.post('/auth/code', { email });
}

export async function verifySignInCode(
  http: AxiosInstance,
  request: { email: string; code: string; previousUserId?: string },
): Promise<SignInResponse> {
  return signInResponseSchema.parse((await http.post('/auth/verify', request)).data);
}

export async function revokeToken(http: AxiosInstance): Promise<void> {
  await http.delete('/auth/session');
}

export async function fetchAccount(http: AxiosInstance): Promise<Account> {
  return accountSchema.parse((await http.get('/account')).data);
}

export async function startTrial(http: AxiosInstance): Promise<Account> {
  return accountSchema.parse((await http.post('/billing/trial', {})).data);
}

export async function deleteServerAccount(http: AxiosInstance): Promise<void> {
  await http.delete('/account');
}
