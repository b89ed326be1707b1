import { chunk, difference } from 'es-toolkit';

import { hasErrorCode } from '@/api/client';

import type { SyncContext } from './context';

/** More parallel downloads would push a sync past its timeout on a slow connection. */
const CONCURRENCY = 2;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

export class ImageDownloader {
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly context: Pick<SyncContext, 'api' | 'services'>) {}

  /** Locates the stored image, downloading it first if it is missing. */
  async loadImage(name: string): Promise<{ uri: string; aspectRatio: number }> {
    await this.storeImage(name);
    const image = await this.context.services.imageStorage.findImage(name);
    if (!image) throw new Error(`image "${name}" was not stored`);
    const header = new DataView(image.bytes.buffer, image.bytes.byteOffset);
    return {
      uri: image.uri,
      aspectRatio: header.getUint32(PNG_WIDTH_OFFSET) / header.getUint32(PNG_HEIGHT_OFFSET),
    };
  }

  /** Stores exactly the images in `names`. A call after an interruption downloads only the rest. */
  async downloadAll(names: string[]): Promise<void> {
    const { imageStorage, logWarning } = this.context.services;
    const storedNames = await imageStorage.listImageNames();
    for (const name of difference(storedNames, names)) await imageStorage.deleteImage(name);
    for (const batch of chunk(difference(names, storedNames), CONCURRENCY)) {
      try {
        await Promise.all(batch.map((name) => this.storeImage(name)));
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
        logWarning(String(error));
      }
    }
  }

  /** A screen and the background download share one request for the same image. */
  private storeImage(name: string): Promise<void> {
    const download =
      this.downloads.get(name) ??
      this.downloadIfMissing(name).finally(() => this.downloads.delete(name));
    this.downloads.set(name, download);
    return download;
  }

  private async downloadIfMissing(name: string): Promise<void> {
    const { imageStorage } = this.context.services;
    if (await imageStorage.findImage(name)) return;
    await imageStorage.saveImage(name, await this.context.api.getImage(name));
  }
}
