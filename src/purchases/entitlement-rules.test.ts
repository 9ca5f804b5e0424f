import fc from 'fast-check';

import { MS_PER_DAY } from '@/domain/date-time';
import { INITIAL_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';

import {
  applyPurchaseList,
  applyPurchaseState,
  EMPTY_LIST_GRACE_PERIOD_MS,
  type PurchaseState,
} from './entitlement-rules';

const START_TIME_MS = Date.parse('2027-01-01T00:00:00Z');
const OWNED = applyPurchaseState(INITIAL_ENTITLEMENT, 'purchased');
const PENDING = applyPurchaseState(INITIAL_ENTITLEMENT, 'pending');

type Check = { day: number; states: PurchaseState[] };

function applyChecks(initialEntitlement: Entitlement, checks: Check[]): Entitlement {
  return checks.reduce(
    (entitlement, { day, states }) =>
      applyPurchaseList(entitlement, states, new Date(START_TIME_MS + day * MS_PER_DAY)),
    initialEntitlement,
  );
}

function createEmptyChecks(...days: number[]): Check[] {
  return days.map((day) => ({ day, states: [] }));
}

test('a listed purchase unlocks', () => {
  expect(applyChecks(INITIAL_ENTITLEMENT, [{ day: 0, states: ['purchased'] }]).owned).toBe(true);
});

test('a pending payment does not unlock', () => {
  expect(PENDING).toMatchObject({ owned: false, isPending: true });
});

test('a revocation locks at once', () => {
  expect(applyChecks(OWNED, [{ day: 0, states: ['revoked'] }]).owned).toBe(false);
});

test('a valid purchase takes precedence over a revoked one', () => {
  expect(applyChecks(OWNED, [{ day: 0, states: ['revoked', 'purchased'] }]).owned).toBe(true);
});

test('one empty list does not lock, however long after the last check', () => {
  expect(applyChecks(OWNED, [{ day: 0, states: ['purchased'] }, ...createEmptyChecks(400)]).owned).toBe(true);
});

test('empty lists over less than three days do not lock', () => {
  expect(applyChecks(OWNED, createEmptyChecks(0, 1, 2.99)).owned).toBe(true);
});

test('empty lists over three days lock', () => {
  expect(applyChecks(OWNED, createEmptyChecks(0, 3)).owned).toBe(false);
});

test('a listed purchase restarts the grace period', () => {
  const checks: Check[] = [
    ...createEmptyChecks(0),
    { day: 2, states: ['purchased'] },
    ...createEmptyChecks(4),
  ];
  expect(applyChecks(OWNED, checks).owned).toBe(true);
});

test('a pending request that the store never lists expires after three days', () => {
  expect(applyChecks(PENDING, createEmptyChecks(0, 3)).isPending).toBe(false);
});

describe('for any history of checks', () => {
  const stateArbitrary = fc.constantFrom<PurchaseState>('purchased', 'pending', 'revoked');
  const checksArbitrary = fc
    .array(fc.record({ day: fc.nat(12), states: fc.array(stateArbitrary, { maxLength: 2 }) }), {
      maxLength: 12,
    })
    .map((checks) => checks.sort((first, second) => first.day - second.day));

  /** The rule as the product states it, evaluated on the whole history instead of incrementally. */
  function calculateExpectedOwnership(checks: Check[]): boolean {
    const purchaseIndex = checks.findLastIndex(({ states }) => states.includes('purchased'));
    const laterChecks = checks.slice(purchaseIndex + 1);
    const hasExpiredEmptyRun = laterChecks.some((first, firstIndex) =>
      laterChecks.some(
        (last, lastIndex) =>
          (last.day - first.day) * MS_PER_DAY >= EMPTY_LIST_GRACE_PERIOD_MS &&
          laterChecks.slice(firstIndex, lastIndex + 1).every(({ states }) => states.length === 0),
      ),
    );
    return (
      purchaseIndex >= 0 &&
      !hasExpiredEmptyRun &&
      !laterChecks.some(({ states }) => states.includes('revoked'))
    );
  }

  test('owned is true from a purchase until a revocation or three days of empty lists', () => {
    const property = fc.property(checksArbitrary, (checks) => {
      expect(applyChecks(INITIAL_ENTITLEMENT, checks).owned).toBe(calculateExpectedOwnership(checks));
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test('owned and isPending are never both true', () => {
    const property = fc.property(checksArbitrary, stateArbitrary, (checks, state) => {
      const { owned, isPending } = applyPurchaseState(applyChecks(INITIAL_ENTITLEMENT, checks), state);
      expect(owned && isPending).toBe(false);
    });
    fc.assert(property, { seed: 2 });
  });

  test('a transaction that is delivered twice has the effect of one delivery', () => {
    const property = fc.property(checksArbitrary, stateArbitrary, (checks, state) => {
      const afterOneDelivery = applyPurchaseState(applyChecks(INITIAL_ENTITLEMENT, checks), state);
      expect(applyPurchaseState(afterOneDelivery, state)).toEqual(afterOneDelivery);
    });
    fc.assert(property, { seed: 3 });
  });
});
