import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { z } from 'zod';
import { getRootMessage } from './rootCause';

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must start with postgres://');

/** Creates the directory if it is missing. */
const writableDirectorySchema = z.string().superRefine((directory, context) => {
  try {
    mkdirSync(directory, { recursive: true });
    accessSync(directory, constants.W_OK);
  } catch (error) {
    context.addIssue(`must be a writable directory (${getRootMessage(error)})`);
  }
});

const storageConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  MEDIA_DIRECTORY: z.string().refine(existsSync, 'must exist'),
});

const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')
  .refine((address) => !address.endsWith('/0'), 'must not cover every address');

const configSchema = storageConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', { error: 'must contain an email address' }),
  MEDIA_DIRECTORY: writableDirectorySchema,
  HOST: z.string(),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535),
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
});

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names each missing or invalid variable. An empty value is missing. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new ConfigError(problems.join('\n'));
}

export function readConfig(environment: NodeJS.ProcessEnv): z.infer<typeof configSchema> {
  return parseEnvironment(configSchema, environment);
}

/** Reads the variables that a command needs, which sends no mail and does not listen. */
export function readStorageConfig(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof storageConfigSchema> {
  return parseEnvironment(storageConfigSchema, environment);
}
