import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';

import { hashRandomSecret } from './secrets';
import { createRateLimitError, ProblemError } from '../http/problems';
import type { RouteContext } from '../http/types';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    tokenHash: string;
  }
  interface FastifyContextConfig {
    /** The route's own query rejects a revoked token, so a token seen before needs no look-up. */
    verifiesToken?: boolean;
  }
}

export function createTokenError(): ProblemError {
  return new ProblemError(401, 'invalid_token', 'authorization must hold a valid bearer token');
}

/** Makes each route of `scope` require a bearer token and count against its user's rate limit. */
export function requireUser(scope: FastifyInstance, { repositories, config }: RouteContext): void {
  const seenUserIds = new LRUCache<string, string>({ max: 50_000 });
  const checkRateLimit = scope.createRateLimit({
    max: config.userRequestsPerMinute,
    keyGenerator: (request) => request.userId,
  });

  scope.decorateRequest('userId', '');
  scope.decorateRequest('tokenHash', '');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  // After the per-address limit, and before the body is read.
  scope.addHook('preParsing', async (request) => {
    const [, token = ''] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.tokenHash = hashRandomSecret(token);
    const seenUserId =
      request.routeOptions.config.verifiesToken && seenUserIds.get(request.tokenHash);
    const userId = seenUserId || (await repositories.auth.findUserIdByToken(request.tokenHash));
    if (!userId) throw createTokenError();
    seenUserIds.set(request.tokenHash, userId);
    request.userId = userId;

    const limit = await checkRateLimit(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw createRateLimitError(`${limit.max} requests a minute`, limit.ttl);
    }
  });
}
