import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { createSmtpMailer } from './auth/mailer';
import { createStoreClients } from './billing/storeClients';
import { ConfigError, readConfig } from './config';
import { connectDatabase, migrateDatabase } from './db/database';
import { createFoodServices } from './estimates/foodServices';
import { createLogger } from './logger';
import { getRootMessage } from './rootCause';

const QUERY_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Uses its own pool, because a migration may take longer than `QUERY_TIMEOUT_MS`. */
async function runMigrations(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Promise<void> {
  const database = connectDatabase(databaseUrl, onConnectionError);
  try {
    await migrateDatabase(database);
  } catch (error) {
    throw new ConfigError(`Cannot migrate the database in DATABASE_URL: ${getRootMessage(error)}`);
  } finally {
    await database.$client.end();
  }
}

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger('info');
  const logConnectionError = (error: Error): void =>
    logger.error({ err: error }, 'database connection lost');
  const database = connectDatabase(config.DATABASE_URL, logConnectionError, QUERY_TIMEOUT_MS);
  const { foodCatalog, estimators, stopOcrWorkers } = createFoodServices(database, process.env);
  const app = buildApp({
    foodCatalog,
    estimators,
    database,
    logger,
    authSecret: config.AUTH_SECRET,
    mediaDirectory: config.MEDIA_DIRECTORY,
    getNow: () => new Date(),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    contactAddress: config.MAIL_FROM,
    storeClients: createStoreClients(process.env),
    trustedProxies: config.TRUSTED_PROXIES,
  });

  await runMigrations(config.DATABASE_URL, logConnectionError);
  await app.ready();
  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: unknown) => {
    throw new ConfigError(`Cannot listen on HOST and PORT: ${getRootMessage(error)}`);
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'uncaught error');
    logger.info({ signal }, 'shutting down');
    await app.close();
    await stopOcrWorkers();
    await database.$client.end();
  });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
