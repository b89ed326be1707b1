import { createStore } from 'zustand/vanilla';

import type { Catalog } from '@/domain/catalog';
import { openRelease, removeUnreferencedContent, writeRelease } from '@/storage/contentCache';
import type { ContentRelease } from '@/storage/ContentRelease';
import { ContentDownloader } from '@/sync/ContentDownloader';
import type { SyncContext } from '@/sync/context';
import { ImageDownloader } from '@/sync/ImageDownloader';
import { RetryingTask } from '@/sync/RetryingTask';

export type Content = { release: ContentRelease; catalog: Catalog };

export type ContentStore = ReturnType<typeof createContentStore>;

export function createContentStore(context: SyncContext) {
  const { keyValueStorage, logWarning } = context.services;
  const state = createStore<{ content: Content | null; downloadFraction: number }>(() => ({
    content: null,
    downloadFraction: 0,
  }));
  const downloader = new ContentDownloader(context);
  const images = new ImageDownloader(context);
  const getRelease = () => state.getState().content?.release ?? null;

  async function showRelease(release: ContentRelease | null): Promise<void> {
    if (release && release !== getRelease()) {
      state.setState({ content: { release, catalog: await release.readCatalog() } });
    }
  }

  const load = async () => showRelease(await openRelease(keyValueStorage, getRelease()));

  const imageTask = new RetryingTask(
    () => images.downloadAll(getRelease()?.listImageNames() ?? []),
    logWarning,
  );

  const updateTask = new RetryingTask(async () => {
    // An earlier run may have switched the stored release and failed before showing it.
    await load();
    // The previous release's values outlive its update by one run, for the reads still using them.
    await removeUnreferencedContent(keyValueStorage, getRelease());
    const update = await downloader.download(getRelease(), (downloadFraction) =>
      state.setState({ downloadFraction }),
    );
    if (update) await showRelease(await writeRelease(keyValueStorage, getRelease(), update));
    imageTask.schedule(0);
  }, logWarning);

  return {
    state,
    images,
    updateTask,
    imageTask,
    load,
  };
}
