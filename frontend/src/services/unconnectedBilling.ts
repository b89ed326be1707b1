import type { Billing } from './types';

const resolveNone = () => Promise.resolve({ status: 'none' as const });

/** The Billing of a build without a store adapter: it has no product and grants nothing. */
export const unconnectedBilling: Billing = {
  getProduct: resolveNone,
  purchase: resolveNone,
  restore: resolveNone,
  getEntitlement: resolveNone,
};
