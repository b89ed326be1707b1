import type { Entitlement } from '@/domain/access';

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export type TokenStorage = {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type ImageStorage = {
  listImageNames: () => Promise<string[]>;
  findImage: (name: string) => Promise<{ uri: string; bytes: Uint8Array } | null>;
  saveImage: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  deleteImage: (name: string) => Promise<void>;
};

export type Product = {
  /** The price as the store formats it for the learner's account. */
  displayPrice: string;
  period: 'month' | 'year';
};

type BillingOutcome<Payload> =
  ({ status: 'active' } & Payload) | { status: 'cancelled' | 'pending' | 'none' };

export type BillingResult = BillingOutcome<{ entitlement: Entitlement }>;

/** A method rejects when the store cannot be reached. */
export type Billing = {
  getProduct: () => Promise<BillingOutcome<{ product: Product }>>;
  purchase: () => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
  getEntitlement: () => Promise<BillingResult>;
};

export type NetworkMonitor = {
  /** Calls `listener` when the device may have come online, and returns the unsubscribe function. */
  addReconnectListener: (listener: () => void) => () => void;
};

/** Sends nothing before `start` or after `stop`. */
export type CrashReporter = {
  start: () => void;
  stop: () => void;
  captureError: (error: unknown) => void;
};

export type Clock = {
  /** Milliseconds since the epoch. */
  getNow: () => number;
  /** The local calendar date, `YYYY-MM-DD`. */
  getToday: () => string;
};

export type Reminders = {
  /** Asks the system if it has not asked before, and returns whether notifications are allowed. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Replaces the daily notification. */
  scheduleDaily: (reminder: { hour: number; title: string; body: string }) => Promise<void>;
  cancelDaily: () => Promise<void>;
};

/** Everything outside the app. An entry point creates these and hands them to `AppRoot`. */
export type Services = {
  apiUrl: string;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  imageStorage: ImageStorage;
  billing: Billing;
  network: NetworkMonitor;
  crashReporter: CrashReporter;
  clock: Clock;
  reminders: Reminders;
  speakEnglish: (text: string) => void;
  openUrl: (url: string) => Promise<unknown>;
  createUuid: () => string;
  logWarning: (message: string) => void;
};
