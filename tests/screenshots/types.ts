import type { TFunction } from 'i18next';

import type { Catalog } from '@/domain/catalog';
import type { Stores } from '@/store/createStores';

import type { AppPage } from '../support/AppPage';
import type { MemoryServer } from '../support/testServer';

export type SceneContext = { stores: Stores; catalog: Catalog; server: MemoryServer };

type StepContext = {
  app: AppPage;
  server: MemoryServer;
  t: TFunction;
  /** Saves a picture of the screen as it is now. */
  capture: (name: string) => Promise<void>;
  scrollToEnd: () => Promise<void>;
};

/** A screen to open, and the states to take it through. */
export type Scene = {
  name: string;
  path: string;
  /** What the phone holds. The default is six weeks of study. */
  device?: 'empty' | 'new';
  /** Changes the phone's data or the server before the app starts. */
  prepare?: (context: SceneContext) => unknown;
  steps?: (context: StepContext) => Promise<void>;
};
