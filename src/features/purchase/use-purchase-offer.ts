import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';

import { useStorePrice } from './use-store-price';
import { useStoreRequest, type StoreRequest } from './use-store-request';

type PurchaseOffer = {
  /** Includes the store's price once it is known. */
  purchaseLabel: string;
  request: StoreRequest;
  /** Explains the purchase in a dialog, and starts it when the user agrees. */
  showPurchasePrompt(): void;
};

export function usePurchaseOffer(): PurchaseOffer {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const price = useStorePrice();
  const request = useStoreRequest();
  const purchaseLabel = price === null ? t('purchase.purchase') : t('purchase.purchaseWithPrice', { price });

  async function showPurchasePrompt(): Promise<void> {
    const shouldPurchase = await dialogs.showDialog({
      title: t('purchase.prompt.title'),
      message: t('purchase.prompt.message'),
      buttons: [
        { label: t('common.cancel'), value: false, style: 'cancel' },
        { label: purchaseLabel, value: true },
      ],
    });
    if (shouldPurchase === true) request.startRequest('purchase');
  }

  return { purchaseLabel, request, showPurchasePrompt: () => void showPurchasePrompt() };
}
