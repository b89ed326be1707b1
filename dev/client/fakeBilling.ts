import { create } from 'axios';

import type { Billing } from '@/services/types';

/** Talks to the dev API's fake store, which keeps a purchase outside the app's storage. */
export function createFakeBilling(apiUrl: string): Billing {
  const http = create({ baseURL: `${apiUrl}/dev/store`, timeout: 10_000 });
  const callStore = async <Result>(path: string) => (await http.post<Result>(path, {})).data;
  return {
    getProduct: () => callStore('/product'),
    purchase: () => callStore('/purchase'),
    restore: () => callStore('/restore'),
    getEntitlement: () => callStore('/entitlement'),
  };
}
