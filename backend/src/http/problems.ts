import { STATUS_CODES } from 'node:http';

import type { Problem, ProblemCode } from '@konin-biyori/api-contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export class ProblemError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ProblemCode,
    detail: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(detail);
  }
}

export function createRateLimitError(limitName: string, retryAfterMs: number): ProblemError {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new ProblemError(
    429,
    'rate_limited',
    `${limitName} exceeded; retry in ${seconds} s`,
    seconds,
  );
}

function convertToProblemError(error: FastifyError, request: FastifyRequest): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error.statusCode === 413) {
    return new ProblemError(
      413,
      'body_too_large',
      `body must be at most ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ProblemError(error.statusCode, 'invalid_request', error.message);
  }
  // A query error's own message lists the query's parameters, so only its cause is logged.
  const { stack } = error.cause instanceof Error ? error.cause : error;
  request.log.error({ stack }, 'request failed');
  return new ProblemError(503, 'unavailable', 'the request could not be completed; retry later');
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, retryAfterSeconds } = convertToProblemError(error, request);
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[statusCode] ?? 'Error',
    status: statusCode,
    code,
    detail: message,
    correlationId: request.id,
  };
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(statusCode).type('application/problem+json').send(problem);
}
