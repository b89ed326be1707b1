import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import { requireUser } from './auth/requireUser';
import { accountRoutes, signInRoutes } from './auth/routes';
import type { Config } from './config';
import { contentRoutes } from './content/routes';
import { feedbackRoutes } from './feedback/routes';
import { CORRELATION_ID_HEADER, getCorrelationId } from './http/correlationId';
import { createRateLimitError, ProblemError, sendProblem } from './http/problems';
import { progressRoutes } from './progress/routes';
import type { Repositories } from './repositories';

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

type AppOptions = {
  repositories: Repositories;
  config: Config;
  getNow?: () => Date;
  logStream?: { write: (line: string) => void };
};

/** Builds the API without listening. */
export async function createApp({
  repositories,
  config,
  getNow = () => new Date(),
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 200 },
    trustProxy: config.trustedProxies ?? false,
    genReqId: getCorrelationId,
    logController: new LogController({
      requestIdLogLabel: 'correlationId',
      disableRequestLogging: true,
    }),
    logger: { level: config.logLevel, stream: logStream },
    frameworkErrors: sendProblem,
  });

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API; the app validates what it receives.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new ProblemError(404, 'not_found', `no route matches ${request.method} ${request.url}`);
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(CORRELATION_ID_HEADER, request.id);
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) });
    done();
  });

  await app.register(rateLimit, {
    max: config.addressRequestsPerMinute,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_, { max, ttl }) =>
      createRateLimitError(`${max} requests a minute`, ttl),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Konin Biyori API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/openapi.json', () => app.swagger());
  app.get('/health', async () => {
    await repositories.checkHealth();
    return { status: 'ok' };
  });

  const context = { repositories, config, getNow };
  app.register(contentRoutes, context);
  app.register(signInRoutes, context);
  app.register(async (userScope) => {
    requireUser(userScope, context);
    await userScope.register(accountRoutes, context);
    await userScope.register(progressRoutes, context);
    await userScope.register(feedbackRoutes, context);
  });
  return app;
}
