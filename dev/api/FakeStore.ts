import type { BillingResult, Product } from '@/services/types';

const PERIOD_MS = 30 * 86_400_000;

export const FAKE_PRODUCT: Product = { displayPrice: '¥480', period: 'month' };

/** How the store answers. `failed` rejects every call, and `none` has no product. */
export const STORE_MODES = ['active', 'cancelled', 'pending', 'none', 'failed'] as const;

/** One sandbox store account, shared by every device that uses this dev API. */
export class FakeStore {
  mode: (typeof STORE_MODES)[number] = 'active';
  private purchaseState: BillingResult = { status: 'none' };

  constructor(private readonly getNow: () => Date) {}

  purchase(): BillingResult {
    if (this.mode === 'cancelled') return { status: 'cancelled' };
    if (this.mode === 'pending') this.purchaseState = { status: 'pending' };
    if (this.mode === 'active') this.approvePurchase();
    return this.getEntitlement();
  }

  getEntitlement(): BillingResult {
    const expiresAt =
      this.purchaseState.status === 'active' && this.purchaseState.entitlement.expiresAt;
    return expiresAt && new Date(expiresAt) <= this.getNow()
      ? { status: 'none' }
      : this.purchaseState;
  }

  approvePurchase(): void {
    const expiresAt = new Date(this.getNow().getTime() + PERIOD_MS).toISOString();
    this.purchaseState = {
      status: 'active',
      entitlement: { foundationPlan: true, expiresAt, source: 'fake-store' },
    };
  }

  lapsePlan(): void {
    this.purchaseState = { status: 'none' };
  }
}
