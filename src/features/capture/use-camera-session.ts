import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services-context';

import { useCameraPermission } from './use-camera-permission';
import type { Shutter } from './use-shutter';

export const CAMERA_START_TIMEOUT_MS = 8000;
/** On Android a view that is destroyed unbinds every camera, so its successor must not mount in the same commit. */
const REMOUNT_DELAY_MS = 300;

type ViewStatus = 'starting' | 'ready' | 'unavailable';

export type CameraSession = {
  status: ViewStatus | 'awaitingPermission' | 'denied' | 'paused';
  isViewMounted: boolean;
  onReady(): void;
  onError(): void;
  restart(): void;
};

/** Asks for the permission, and runs the camera only while its screen is visible. */
export function useCameraSession({ isCapturing, timeoutCount }: Shutter): CameraSession {
  const { system } = useServices();
  const { isGranted, isRefused, requestAccess } = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [viewStatus, setViewStatus] = useState<ViewStatus>('starting');
  const [restartCount, setRestartCount] = useState(0);
  const [handledTimeoutCount, setHandledTimeoutCount] = useState(0);

  // Unmounting the view during a capture would cancel it.
  const isRunning = isGranted && ((isFocused && isAppActive) || isCapturing);
  // After a capture that never settled, iOS rejects every further one from the same view.
  const isRemounting = handledTimeoutCount < timeoutCount;

  const requestAccessOnce = useEffectEvent(requestAccess);
  useEffect(() => void requestAccessOnce(), []);

  useEffect(() => (isRunning ? system.keepScreenAwake() : undefined), [isRunning, system]);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(
      () => setViewStatus((status) => (status === 'starting' ? 'unavailable' : status)),
      CAMERA_START_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timer);
      setViewStatus('starting');
    };
  }, [isRunning, restartCount, timeoutCount]);

  useEffect(() => {
    if (!isRemounting) return;
    const timer = setTimeout(() => setHandledTimeoutCount(timeoutCount), REMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRemounting, timeoutCount]);

  function getStatus(): CameraSession['status'] {
    if (!isGranted) return isRefused ? 'denied' : 'awaitingPermission';
    return isRunning ? viewStatus : 'paused';
  }

  return {
    status: getStatus(),
    isViewMounted: isRunning && !isRemounting && viewStatus !== 'unavailable',
    onReady: () => setViewStatus('ready'),
    onError: () => setViewStatus('unavailable'),
    restart: () => setRestartCount(restartCount + 1),
  };
}

/** False in the background and during an interruption such as a call. */
function useIsAppActive(): boolean {
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsAppActive(state === 'active'));
    return () => subscription.remove();
  }, []);
  return isAppActive;
}
