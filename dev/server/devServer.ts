import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import { buildApp, type AppDependencies } from '@weektide/server/app';
import { createSmtpMailer } from '@weektide/server/auth/mailer';
import { connectDatabase, migrateDatabase } from '@weektide/server/db/database';
import { createFoodServices } from '@weektide/server/estimates/foodServices';
import type { RouteScope } from '@weektide/server/http/routes';
import { createLogger } from '@weektide/server/logger';
import { createDevStore } from '../billing/devStore';
import { samplePhotoEstimator } from './samplePhotoEstimator';

const MAIL_FROM = 'Weektide <hello@example.com>';

interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  smtpUrl: string;
}

interface DevServer {
  app: RouteScope;
  dependencies: AppDependencies;
  close: () => Promise<void>;
}

/** Builds the real server, with stand-ins for the app stores and for a missing vision model. */
export async function createDevServer({
  databaseUrl,
  mediaDirectory,
  smtpUrl,
}: DevServerOptions): Promise<DevServer> {
  const logger = createLogger('warn');
  const database = connectDatabase(databaseUrl, (error) =>
    logger.error({ err: error }, 'database connection lost'),
  );
  await migrateDatabase(database);
  const { foodCatalog, estimators, stopOcrWorkers } = createFoodServices(database, process.env);
  const devStore = createDevStore(database);

  const dependencies: AppDependencies = {
    database,
    logger,
    mediaDirectory,
    foodCatalog,
    authSecret: randomUUID(),
    getNow: () => new Date(),
    mailer: createSmtpMailer(smtpUrl, MAIL_FROM),
    contactAddress: MAIL_FROM,
    storeClients: devStore.storeClients,
    estimators: { ...estimators, photo: estimators.photo ?? samplePhotoEstimator },
  };
  const app = buildApp(dependencies);
  // Only the browser preview has an origin.
  app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  devStore.registerRoutes(app, dependencies);

  async function close(): Promise<void> {
    await app.close();
    await stopOcrWorkers();
    await database.$client.end();
  }
  return { app, dependencies, close };
}
