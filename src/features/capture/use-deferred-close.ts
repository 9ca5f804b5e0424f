import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Shutter } from './use-shutter';

/**
 * Returns a function that calls `onClose`, but not before a running capture has ended, because leaving would
 * cancel it. The back button waits likewise. If that capture fails, the camera stays open to say so.
 */
export function useDeferredClose({ isCapturing, error }: Shutter, onClose: () => void): () => void {
  const isRequested = useRef(false);

  function requestClose(): void {
    if (isCapturing) isRequested.current = true;
    else onClose();
  }

  const resolveRequest = useEffectEvent(() => {
    if (isRequested.current && error === null) onClose();
    isRequested.current = false;
  });

  usePreventRemove(isCapturing, requestClose);
  useEffect(() => {
    if (!isCapturing) resolveRequest();
  }, [isCapturing]);

  return requestClose;
}
