import { useForegroundEffect } from '@/components/use-foreground-effect';
import { usePurchaseSync } from '@/features/purchase/use-purchase-sync';
import { retryPendingCaptures } from '@/photos/capture-queue';
import { importInterruptedPick } from '@/photos/pick-photos';
import { useServices } from '@/services/services-context';

/** Resumes unfinished work at launch and on each return to the foreground. None of it delays a screen. */
export function useForegroundTasks(): void {
  const services = useServices();
  usePurchaseSync();
  useForegroundEffect(() => {
    void retryPendingCaptures(services);
    void importInterruptedPick(services);
  });
}
