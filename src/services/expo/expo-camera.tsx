import { Camera as CameraPermissions, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Camera, CameraPermission, CameraViewProps } from '../camera';

const ANDROID_ZOOM_OFFSET = 0.1;

export const expoCamera: Camera = {
  getPermission: async () => toCameraPermission(await CameraPermissions.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await CameraPermissions.requestCameraPermissionsAsync()),
  View: ExpoCameraView,
};

function ExpoCameraView({ ref, style, isTorchOn, zoom, onReady, onError }: CameraViewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePicture: () => takePicture(cameraViewRef.current) }), []);

  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      facing="back"
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      // Android's animation covers the whole window in white, and can leave it so if this view unmounts meanwhile.
      animateShutter={false}
      enableTorch={isTorchOn}
      zoom={toNativeZoom(zoom)}
      onCameraReady={onReady}
      onMountError={() => onError()}
    />
  );
}

async function takePicture(cameraView: CameraView | null): Promise<string> {
  // Without `skipProcessing`, Android decodes the full bitmap before it resolves.
  const picture = await cameraView?.takePictureAsync({ skipProcessing: true });
  if (picture === undefined)
    throw new Error('takePictureAsync returned undefined: the camera view is not mounted');
  // Despite the declared type, iOS resolves with no `uri` when the write fails, as it does on a full disk.
  if (!picture.uri) throw new Error('takePictureAsync returned no uri: the file could not be written');
  return picture.uri;
}

/**
 * iOS magnifies by maximum ** zoom. Android magnifies by zoom * maximum, but at least 1, so with the usual
 * maximum of 8 or 10 it ignores a `zoom` up to about ANDROID_ZOOM_OFFSET.
 */
function toNativeZoom(zoom: number): number {
  return Platform.OS === 'android' && zoom > 0 ? Math.min(1, zoom + ANDROID_ZOOM_OFFSET) : zoom;
}

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
