import { useState } from 'react';

import { useForegroundEffect } from '@/components/use-foreground-effect';
import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/services/services-context';

type CameraAccess = {
  isGranted: boolean;
  /** True from a refused `requestAccess` until access is granted. Show `CameraPermissionBanner` meanwhile. */
  isRefused: boolean;
  /** Shows the system prompt if the system still can. Resolves with true when the camera may be used. */
  requestAccess(): Promise<boolean>;
};

/** Rereads the permission on foreground, because the user can grant it in the system settings. */
export function useCameraPermission(): CameraAccess {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const [wasRequested, setWasRequested] = useState(false);

  useForegroundEffect(() => void camera.getPermission().then(setPermission));

  async function requestAccess(): Promise<boolean> {
    const currentPermission = await camera.getPermission();
    const answer =
      currentPermission === 'undetermined' ? await camera.requestPermission() : currentPermission;
    setPermission(answer);
    setWasRequested(true);
    return answer === 'granted';
  }

  const isGranted = permission === 'granted';
  return { isGranted, isRefused: wasRequested && !isGranted, requestAccess };
}
