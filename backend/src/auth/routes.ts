import {
  credentialsSchema,
  linkResponseSchema,
  recoveryRequestSchema,
  recoveryResponseSchema,
  tokenGrantSchema,
} from '@konin-biyori/api-contract';

import { createAuthService } from './authService';
import type { RoutePlugin } from '../http/types';

/** The routes that issue a token. */
export const signInRoutes: RoutePlugin = (app, context, done) => {
  const service = createAuthService(context);
  const config = { rateLimit: { max: context.config.addressSignInsPerMinute } };

  app.post('/auth/anonymous', { config, schema: { response: { 200: tokenGrantSchema } } }, () =>
    service.registerAnonymousUser(),
  );

  app.post(
    '/auth/sign-in',
    { config, schema: { body: credentialsSchema, response: { 200: tokenGrantSchema } } },
    ({ body }) => service.signIn(body),
  );

  app.post(
    '/auth/recover',
    { config, schema: { body: recoveryRequestSchema, response: { 200: recoveryResponseSchema } } },
    ({ body }) => service.recoverAccount(body),
  );

  done();
};

export const accountRoutes: RoutePlugin = (app, context, done) => {
  const service = createAuthService(context);

  app.post(
    '/auth/link',
    { schema: { body: credentialsSchema, response: { 200: linkResponseSchema } } },
    ({ userId, body }) => service.linkAccount(userId, body),
  );

  app.post('/auth/sign-out', async ({ tokenHash }, reply) => {
    await context.repositories.auth.deleteToken(tokenHash);
    return reply.status(204).send();
  });

  app.delete('/me', async ({ userId }, reply) => {
    await context.repositories.auth.deleteUser(userId);
    return reply.status(204).send();
  });

  done();
};
