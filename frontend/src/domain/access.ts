import type { Subject } from '@konin-biyori/api-contract';
import * as z from 'zod';

export const entitlementSchema = z.object({
  foundationPlan: z.boolean(),
  /** Null for a plan that does not expire. */
  expiresAt: z.string().nullable(),
  source: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isPlanActive(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.foundationPlan) return false;
  return entitlement.expiresAt === null || now < Date.parse(entitlement.expiresAt);
}

/** The one access rule: a subject's questions, words and pages open together. */
export function canOpenSubject({ plan }: Pick<Subject, 'plan'>, hasActivePlan: boolean): boolean {
  return plan === 'exam' || hasActivePlan;
}
