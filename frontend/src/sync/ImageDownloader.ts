import { chunk, difference } from 'es-toolkit';

import { hasErrorCode } from '@/api/client';

import type { SyncContext } from './context';

/** More parallel downloads would push a sync past its timeout on a slow connection. */
const CONCURRENCY = 2;

export class ImageDownloader {
  private readonly downloads = new Map<string, Promise<string | null>>();

  constructor(private readonly context: Pick<SyncContext, 'api' | 'services'>) {}

  /** Returns the stored image's URI, downloading the image first if it is missing. */
  getImageUri(name: string): Promise<string | null> {
    const download =
      this.downloads.get(name) ??
      this.downloadIfMissing(name).finally(() => this.downloads.delete(name));
    this.downloads.set(name, download);
    return download;
  }

  /** Stores exactly the images in `names`. A call after an interruption downloads only the rest. */
  async downloadAll(names: string[]): Promise<void> {
    const { imageStorage, logWarning } = this.context.services;
    const storedNames = await imageStorage.listImageNames();
    for (const name of difference(storedNames, names)) await imageStorage.deleteImage(name);
    for (const batch of chunk(difference(names, storedNames), CONCURRENCY)) {
      try {
        await Promise.all(batch.map((name) => this.getImageUri(name)));
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
        logWarning(String(error));
      }
    }
  }

  private async downloadIfMissing(name: string): Promise<string | null> {
    const { imageStorage } = this.context.services;
    const storedUri = await imageStorage.findImageUri(name);
    if (storedUri) return storedUri;
    await imageStorage.saveImage(name, await this.context.api.getImage(name));
    return imageStorage.findImageUri(name);
  }
}
