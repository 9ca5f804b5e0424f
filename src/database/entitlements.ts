import { eq } from 'drizzle-orm';

import { INITIAL_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { Database } from '@/services/database-driver';
import { PDF_EXPORT_PRODUCT_ID } from '@/services/purchase-service';

import { entitlements } from './schema';

export function getEntitlement(database: Database): Entitlement {
  const { owned, isPending, lastCheckedAt, emptySince } = entitlements;
  const row = database
    .select({ owned, isPending, lastCheckedAt, emptySince })
    .from(entitlements)
    .where(eq(entitlements.productId, PDF_EXPORT_PRODUCT_ID))
    .get();
  return row ?? INITIAL_ENTITLEMENT;
}

export function setEntitlement(database: Database, entitlement: Entitlement): void {
  database
    .insert(entitlements)
    .values({ productId: PDF_EXPORT_PRODUCT_ID, ...entitlement })
    .onConflictDoUpdate({ target: entitlements.productId, set: entitlement })
    .run();
}
