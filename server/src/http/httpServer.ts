import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { fastify, type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { handleError, handleProtocolError, handleUnknownRoute } from './errors';
import type { RouteScope } from './routes';

/** The time to receive a whole request: twice the app's timeout for a photo upload. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Creates a server without routes, which validates with zod and fails with `{ code, message }`. */
export function createHttpServer(logger: FastifyBaseLogger, trustedProxies?: string[]): RouteScope {
  const app = fastify({
    loggerInstance: logger,
    trustProxy: trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default refuses the whole body, so one write with such a key would block a phone's queue.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
    clientErrorHandler: handleProtocolError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.register(helmet);
  app.register(multipart);
  // `close` ends only idle connections. A busy one would stay open for 72 s after its response.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });
  return app;
}
