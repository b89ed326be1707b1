import {
  CONTENT_KINDS,
  contentChangesEnvelopeSchema,
  type ContentChangesQuery,
  type ContentKind,
  contentVersionSchema,
  IMAGE_PATH_PREFIX,
} from '@konin-biyori/api-contract';
import * as z from 'zod';

import type { ApiClient } from './client';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

const uncheckedRowsSchema = z.array(z.unknown());
const contentPageSchema = contentChangesEnvelopeSchema.extend(
  Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, uncheckedRowsSchema])) as Record<
    ContentKind,
    typeof uncheckedRowsSchema
  >,
);
export type ContentPage = z.infer<typeof contentPageSchema>;

const pngSchema = z
  .custom<ArrayBuffer>()
  .transform((buffer) => new Uint8Array(buffer))
  .refine((bytes) => PNG_SIGNATURE.every((byte, index) => bytes[index] === byte));

export function createContentApi(send: ApiClient) {
  return {
    getContentVersion: () => send({ method: 'GET', url: '/content/version' }, contentVersionSchema),
    getContentPage: (params: ContentChangesQuery) =>
      send({ method: 'GET', url: '/content/changes', params }, contentPageSchema),
    getImage: (name: string) =>
      send(
        { method: 'GET', url: IMAGE_PATH_PREFIX + name, responseType: 'arraybuffer' },
        pngSchema,
      ),
  };
}
