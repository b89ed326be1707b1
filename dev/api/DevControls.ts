import { FakeStore, STORE_MODES } from './FakeStore';

const DAY_MS = 86_400_000;

/** What happens to each request to the product's own routes. */
const NETWORK_MODES = [
  'normal',
  'delay',
  'timeout',
  'fail',
  'refuse',
  'drop-request',
  'drop-response',
] as const;
type NetworkMode = (typeof NETWORK_MODES)[number];

/** The state behind the control page. */
export class DevControls {
  networkMode: NetworkMode = 'normal';
  clockOffsetMs = 0;
  readonly getNow = () => new Date(Date.now() + this.clockOffsetMs);
  readonly store = new FakeStore(this.getNow);

  constructor(private readonly publishQuestion: () => void | Promise<void>) {}

  /** The page's buttons, by group and name. */
  listActions(): Record<string, Record<string, () => unknown>> {
    return {
      network: Object.fromEntries(
        NETWORK_MODES.map((mode) => [mode, () => (this.networkMode = mode)]),
      ),
      billing: Object.fromEntries(
        STORE_MODES.map((mode) => [mode, () => (this.store.mode = mode)]),
      ),
      plan: { approve: () => this.store.approvePurchase(), lapse: () => this.store.lapsePlan() },
      content: { 'publish-question': this.publishQuestion },
      date: {
        'next-day': () => (this.clockOffsetMs += DAY_MS),
        'real-time': () => (this.clockOffsetMs = 0),
      },
    };
  }

  describeState(): Record<string, string> {
    return {
      network: this.networkMode,
      billing: this.store.mode,
      plan: this.store.getEntitlement().status,
      date: this.getNow().toDateString(),
    };
  }
}
