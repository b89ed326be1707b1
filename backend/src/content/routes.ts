import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import {
  contentChangesQuerySchema,
  contentChangesSchema,
  contentVersionSchema,
  imageNameSchema,
} from '@konin-biyori/api-contract';
import * as z from 'zod';

import { createContentService } from './contentService';
import { ProblemError } from '../http/problems';
import type { RoutePlugin } from '../http/types';

const decompress = promisify(gunzip);

/** Documents the page without typing the handler, which sends it as bytes. */
const serializedPageSchema: z.ZodType = contentChangesSchema;

export const contentRoutes: RoutePlugin = (app, { repositories }, done) => {
  const service = createContentService(repositories.content);

  app.get('/content/version', { schema: { response: { 200: contentVersionSchema } } }, () =>
    service.getLatestRelease(),
  );

  app.get(
    '/content/changes',
    { schema: { querystring: contentChangesQuerySchema, response: { 200: serializedPageSchema } } },
    async ({ query, headers }, reply) => {
      const page = await service.getCompressedPage(query);
      reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
      // A cursor names its release, so the page behind it never changes.
      if (query.cursor) reply.header('cache-control', 'public, max-age=3600');
      if (!headers['accept-encoding']?.includes('gzip')) return decompress(page);
      reply.header('content-encoding', 'gzip');
      return page;
    },
  );

  app.get(
    '/content/images/:name',
    { schema: { params: z.object({ name: imageNameSchema }) } },
    async ({ params }, reply) => {
      const image = await repositories.content.findImage(params.name);
      if (!image) throw new ProblemError(404, 'not_found', `no image has name "${params.name}"`);
      reply.type('image/png').header('cache-control', 'public, max-age=31536000, immutable');
      return image;
    },
  );

  done();
};
