import type { Timestamp } from './date-time';

/** The cached purchase state, which keeps the app unlocked offline. */
export type Entitlement = {
  owned: boolean;
  /** True while a konbini payment or an Ask to Buy request is open. Never true together with `owned`. */
  isPending: boolean;
  lastCheckedAt: Timestamp | null;
  /** Time of the first check in the current run of empty purchase lists. */
  emptySince: Timestamp | null;
};

export const INITIAL_ENTITLEMENT: Entitlement = {
  owned: false,
  isPending: false,
  lastCheckedAt: null,
  emptySince: null,
};
