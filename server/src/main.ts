import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { createSmtpMailer } from './auth/mailer';
import { createStoreClients } from './billing/storeClients';
import { ConfigError, readConfig } from './config';
import { connectDatabase, migrateDatabase } from './db/database';
import { createFoodServices } from './estimates/foodServices';
import { createLogger } from './logger';
import { getRootMessage } from './rootCause';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger('info');
  const database = connectDatabase(config.DATABASE_URL, (error) =>
    logger.error({ err: error }, 'database connection lost'),
  );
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

  await migrateDatabase(database).catch((error: unknown) => {
    throw new ConfigError(`Cannot migrate the database in DATABASE_URL: ${getRootMessage(error)}`);
  });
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
