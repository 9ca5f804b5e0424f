import { useQuery } from '@tanstack/react-query';

import { useForegroundEffect } from '@/components/use-foreground-effect';
import { PDF_EXPORT_PRODUCT_ID } from '@/services/purchase-service';
import { useServices } from '@/services/services-context';

/** Returns the store's price string, or null until the store has answered. A failure is retried on foreground. */
export function useStorePrice(): string | null {
  const { purchaseService } = useServices();
  const { data: product, refetch } = useQuery({
    queryKey: ['storeProduct'],
    queryFn: async () => (await purchaseService.fetchProduct(PDF_EXPORT_PRODUCT_ID)).unwrapOr(null),
  });
  useForegroundEffect(() => {
    if (product === null) void refetch();
  });
  return product?.displayPrice ?? null;
}
