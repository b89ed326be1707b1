import { createAuthApi } from './auth';
import { createApiClient } from './client';
import { createContentApi } from './content';
import { createFeedbackApi } from './feedback';
import { createProgressApi } from './progress';

export type Api = ReturnType<typeof createApi>;

export function createApi(baseUrl: string) {
  const client = createApiClient(baseUrl);
  return {
    ...createAuthApi(client),
    ...createContentApi(client),
    ...createProgressApi(client),
    ...createFeedbackApi(client),
  };
}
