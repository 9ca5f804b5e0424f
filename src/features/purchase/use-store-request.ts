import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { purchasePdfExport, restorePdfExport } from '@/purchases/purchase-flows';
import { useServices } from '@/services/services-context';

import { getPurchaseMessage, type StoreAction } from './purchase-messages';

export const SLOW_STORE_THRESHOLD_MS = 15_000;

const FLOW_BY_ACTION = { purchase: purchasePdfExport, restore: restorePdfExport };

type RequestState = {
  /** The request that the user is waiting for, or null. */
  activeAction: StoreAction | null;
  /** True once the active request has taken `SLOW_STORE_THRESHOLD_MS`. */
  isSlow: boolean;
  /** The next step after the last request, when it did not unlock. */
  hint: string | null;
};

export type StoreRequest = RequestState & {
  /** Does nothing while another request is active. */
  startRequest(action: StoreAction): void;
  /** Stops waiting. The store's call cannot be aborted, so a late success still unlocks. */
  cancelRequest(): void;
};

const IDLE_STATE: RequestState = { activeAction: null, isSlow: false, hint: null };

/** Runs one purchase or restoration at a time and reports its outcome in a toast. */
export function useStoreRequest(): StoreRequest {
  const { t } = useTranslation();
  const services = useServices();
  const [state, setState] = useState(IDLE_STATE);
  // The timer also identifies the active request.
  const slowTimerRef = useRef<ReturnType<typeof setTimeout>>(null);

  function endRequest(hint: string | null): void {
    if (slowTimerRef.current !== null) clearTimeout(slowTimerRef.current);
    slowTimerRef.current = null;
    setState({ ...IDLE_STATE, hint });
  }

  async function runRequest(action: StoreAction): Promise<void> {
    if (slowTimerRef.current !== null) return;
    const activeState = { ...IDLE_STATE, activeAction: action };
    const slowTimer = setTimeout(() => setState({ ...activeState, isSlow: true }), SLOW_STORE_THRESHOLD_MS);
    slowTimerRef.current = slowTimer;
    setState(activeState);

    const { toastTitle, toastType, hint } = getPurchaseMessage(
      t,
      action,
      await FLOW_BY_ACTION[action](services),
    );
    const isStillActive = slowTimerRef.current === slowTimer;
    if (isStillActive) endRequest(hint);
    if (isStillActive || toastType === 'success') {
      if (toastType !== 'info') services.haptics.playHaptic(toastType);
      services.toaster.showToast(toastTitle, toastType);
    }
  }

  return {
    ...state,
    startRequest: (action) => void runRequest(action),
    cancelRequest: () => endRequest(null),
  };
}
