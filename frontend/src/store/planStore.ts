import { isEqual } from 'es-toolkit';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { entitlementSchema, isPlanActive } from '@/domain/access';
import type { BillingResult } from '@/services/types';
import { PersistedValue } from '@/storage/PersistedValue';
import type { SyncContext } from '@/sync/context';

const cacheSchema = z.object({ entitlement: entitlementSchema.nullable(), isPending: z.boolean() });

/** The foundation plan: the cached entitlement, and whether it is active now. */
export function createPlanStore({ writes, services }: SyncContext) {
  const { billing, clock } = services;
  const cache = new PersistedValue(writes, 'entitlement', cacheSchema, {
    entitlement: null,
    isPending: false,
  });
  const state = createStore(() => ({ isActive: false }));

  function checkExpiry(): void {
    const isActive = isPlanActive(cache.value.entitlement, clock.getNow());
    if (isActive !== state.getState().isActive) state.setState({ isActive });
  }
  cache.state.subscribe(checkExpiry);

  function storeResult(result: BillingResult): void {
    const value = {
      entitlement: result.status === 'active' ? result.entitlement : null,
      isPending: result.status === 'pending',
    };
    if (!isEqual(value, cache.value)) cache.update(value);
  }

  /** A cancelled purchase or an empty restore changes nothing. */
  async function runTransaction(transact: () => Promise<BillingResult>) {
    const result = await transact();
    if (result.status === 'active' || result.status === 'pending') storeResult(result);
    return result.status;
  }

  return {
    cache,
    state,
    checkExpiry,
    purchase: () => runTransaction(() => billing.purchase()),
    restore: () => runTransaction(() => billing.restore()),

    /** When the store cannot be reached, the cached entitlement holds until it expires. */
    async refreshEntitlement(): Promise<void> {
      const cachedValue = cache.value;
      const result = await billing.getEntitlement().catch(() => null);
      const isOutdated = cache.value !== cachedValue;
      if (result && result.status !== 'cancelled' && !isOutdated) storeResult(result);
    },
  };
}
