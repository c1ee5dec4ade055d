import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { requestStore, StoreResponseError } from './storeRequest';

export interface GoogleServiceAccount {
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

interface AccessToken {
  value: string;
  refreshAtMs: number;
}

const REFRESH_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function requestAccessToken(account: GoogleServiceAccount): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.clientEmail)
    .setAudience(account.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(account.privateKey);
  const response = await requestStore(account.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!response.ok) throw new StoreResponseError(response);

  const token = tokenResponseSchema.parse(await response.json());
  return {
    value: token.access_token,
    refreshAtMs: Date.now() + (token.expires_in - REFRESH_MARGIN_SECONDS) * 1000,
  };
}

/** Returns a getter of `account`'s OAuth access token, which is reused until it nearly expires. */
export function createAccessTokenGetter(account: GoogleServiceAccount): () => Promise<string> {
  let token: AccessToken | undefined;
  return async () => {
    if (!token || Date.now() >= token.refreshAtMs) token = await requestAccessToken(account);
    return token.value;
  };
}
