import { z } from 'zod';
import { instantSchema } from '../records/fields';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALID_MINUTES = 10;

export const signInResponseSchema = z.object({
  token: z.string(),
  userId: z.uuid(),
  databaseEpoch: z.string(),
  /** Present if the request had a `previousUserId`. */
  isPreviousUserDeleted: z.boolean().optional(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const accountSchema = z.object({
  email: z.string(),
  entitlement: z.enum(['none', 'trial', 'active', 'expired']),
  trialEndsAt: instantSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
export type Entitlement = Account['entitlement'];
