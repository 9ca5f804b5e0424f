import { createElement, useEffect, useImperativeHandle, type ComponentType, type ReactNode } from 'react';

import type { Camera, CameraPermission, CameraViewProps } from '@/services/camera';

import { waitForDelay, waitForever } from './delay';
import type { FakeFileStorage } from './fake-file-storage';

export const CAMERA_MODES = [
  'normal',
  'denied',
  // The permission is undetermined, and the prompt grants or denies it.
  'promptGranted',
  'promptDenied',
  'unavailable',
  'neverReady',
  // `takePicture` never settles, rejects, or takes SLOW_CAPTURE_MS.
  'hanging',
  'failing',
  'slow',
] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

const SLOW_CAPTURE_MS = 2000;

export type ViewfinderProps = Pick<CameraViewProps, 'style' | 'isTorchOn' | 'zoom'>;

export type CameraSensor = {
  /** Returns a JPEG whose pixels are unique to this call. It is 3:4, or 4:3 when `isSideways`. */
  captureJpeg(isSideways: boolean): Promise<Uint8Array>;
  Viewfinder: ComponentType<ViewfinderProps>;
};

export type FakeCamera = Camera & {
  mode: CameraMode;
  /** The phone is held in landscape. */
  isSideways: boolean;
  shotCount: number;
  /** The settings of the mounted view, or null when none is mounted. */
  viewSettings: Pick<CameraViewProps, 'isTorchOn' | 'zoom'> | null;
};

export function createFakeCamera(fileStorage: FakeFileStorage, sensor: CameraSensor): FakeCamera {
  let session = { isReady: false, isCapturing: false };
  let mountedProps: CameraViewProps | null = null;

  function getPermission(): CameraPermission {
    if (camera.mode === 'promptGranted' || camera.mode === 'promptDenied') return 'undetermined';
    return camera.mode === 'denied' ? 'denied' : 'granted';
  }

  function setMountedProps(props: CameraViewProps | null): void {
    mountedProps = props;
    camera.viewSettings = props && { isTorchOn: props.isTorchOn, zoom: props.zoom };
  }

  /** Reports the outcome asynchronously, as the native view does. */
  async function startSession(): Promise<void> {
    session = { isReady: false, isCapturing: false };
    await Promise.resolve();
    if (camera.mode === 'unavailable') {
      mountedProps?.onError();
    } else if (camera.mode !== 'neverReady' && getPermission() === 'granted') {
      session.isReady = true;
      mountedProps?.onReady();
    }
  }

  async function takePicture(): Promise<string> {
    const captureSession = session;
    if (!captureSession.isReady) return waitForever();
    if (captureSession.isCapturing)
      throw new Error('takePicture was called while another capture is running');
    if (camera.mode === 'hanging') return waitForever();
    if (camera.mode === 'failing') throw new Error('Image could not be captured');

    captureSession.isCapturing = true;
    try {
      await waitForDelay(camera.mode === 'slow' ? SLOW_CAPTURE_MS : 0);
      const uri = fileStorage.writeCacheFile('Camera', 'jpg', await sensor.captureJpeg(camera.isSideways));
      camera.shotCount += 1;
      return uri;
    } finally {
      captureSession.isCapturing = false;
    }
  }

  function FakeCameraView(props: CameraViewProps): ReactNode {
    // React Compiler moves callbacks to module scope, where the functions of this closure do not exist.
    'use no memo';
    const { ref, style, isTorchOn, zoom } = props;
    useImperativeHandle(ref, () => ({ takePicture }), []);
    useEffect(() => {
      setMountedProps(props);
      return () => setMountedProps(null);
    }, [props]);
    useEffect(() => void startSession(), []);
    return createElement(sensor.Viewfinder, { style, isTorchOn, zoom });
  }

  const camera: FakeCamera = {
    mode: 'normal',
    isSideways: false,
    shotCount: 0,
    viewSettings: null,
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (camera.mode === 'promptGranted') camera.mode = 'normal';
      if (camera.mode === 'promptDenied') camera.mode = 'denied';
      return getPermission();
    },
    View: FakeCameraView,
  };
  return camera;
}
