import { type ProblemCode, problemSchema } from '@konin-biyori/api-contract';
import { type AxiosRequestConfig, create, isAxiosError } from 'axios';
import type * as z from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

/** `unreachable` covers a timeout. `invalid_response` covers a captive portal's page. */
type ApiErrorCode = ProblemCode | 'unreachable' | 'invalid_response';

/** It holds no header or body, so it is safe to log. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

type ApiRequest = AxiosRequestConfig & { token?: string };

/** Sends a request and validates the response. Rejects only with an `ApiError`. */
export type ApiClient = <Body>(
  request: ApiRequest,
  responseSchema: z.ZodType<Body>,
) => Promise<Body>;

function convertToApiError(error: unknown, route: string): ApiError {
  if (!isAxiosError(error)) {
    return new ApiError('invalid_response', `${route} returned an unexpected body`);
  }
  if (!error.response || error.response.status < 300) {
    return new ApiError('unreachable', `${route} failed: ${error.message}`);
  }
  const { status, headers } = error.response;
  // An image request receives its problem body as bytes.
  const fallbackCode = status === 404 ? 'not_found' : 'invalid_response';
  const code = problemSchema.safeParse(error.response.data).data?.code ?? fallbackCode;
  return new ApiError(
    code,
    `${route} returned ${status} (code=${code})`,
    Number(headers['retry-after']) * 1000 || 0,
  );
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  return async ({ token, ...request }, responseSchema) => {
    try {
      const response = await http.request<unknown>({
        ...request,
        headers: token ? { authorization: `Bearer ${token}` } : {},
      });
      return responseSchema.parse(response.data);
    } catch (error) {
      throw convertToApiError(error, `${request.method} ${request.url}`);
    }
  };
}
