import { createPrivateKey, type KeyObject } from 'node:crypto';
import type { Store } from '@weektide/core/api/billing';
import { z } from 'zod';
import { parseEnvironment } from '../config';
import type { Context } from '../context';
import { createAppleStoreClient } from './appleStoreClient';
import { createGoogleStoreClient } from './googleStoreClient';
import type { StoreClient } from './storeClient';

/** A store without a client grants nothing. */
type StoreClients = Partial<Record<Store, StoreClient>>;

export interface BillingContext extends Context {
  storeClients: StoreClients;
}

const APPLE_ROOT_CA_G3_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

/** Accepts `\n` for a line break, as Google's JSON key file and one-line variables write it. */
function buildPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<KeyObject> {
  const message = `must be an ${keyType.toUpperCase()} private key in PEM format`;
  return z.string().transform((pem, context) => {
    try {
      const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
      if (key.asymmetricKeyType === keyType) return key;
      context.addIssue(message);
    } catch (error) {
      context.addIssue(`${message} (${String(error)})`);
    }
    return z.NEVER;
  });
}

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: buildPrivateKeySchema('ec'),
});

const playStoreSchema = z.object({
  PLAY_STORE_PACKAGE_NAME: z.string(),
  PLAY_STORE_CLIENT_EMAIL: z.email('must be an email address'),
  PLAY_STORE_PRIVATE_KEY: buildPrivateKeySchema('rsa'),
});

/** Returns undefined if no variable of `schema` is set, and otherwise requires all of them. */
function parseStoreVariables<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  environment: NodeJS.ProcessEnv,
): z.output<typeof schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}

export function createStoreClients(environment: NodeJS.ProcessEnv): StoreClients {
  const appStore = parseStoreVariables(appStoreSchema, environment);
  const playStore = parseStoreVariables(playStoreSchema, environment);
  return {
    apple:
      appStore &&
      createAppleStoreClient({
        bundleId: appStore.APP_STORE_BUNDLE_ID,
        issuerId: appStore.APP_STORE_ISSUER_ID,
        keyId: appStore.APP_STORE_KEY_ID,
        privateKey: appStore.APP_STORE_PRIVATE_KEY,
        productionUrl: 'https://api.storekit.apple.com',
        sandboxUrl: 'https://api.storekit-sandbox.apple.com',
        rootFingerprint: APPLE_ROOT_CA_G3_FINGERPRINT,
      }),
    google:
      playStore &&
      createGoogleStoreClient({
        packageName: playStore.PLAY_STORE_PACKAGE_NAME,
        clientEmail: playStore.PLAY_STORE_CLIENT_EMAIL,
        privateKey: playStore.PLAY_STORE_PRIVATE_KEY,
        apiUrl: 'https://androidpublisher.googleapis.com',
        tokenUrl: 'https://oauth2.googleapis.com/token',
      }),
  };
}
