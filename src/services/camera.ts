import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** `undetermined`: the system can still show its prompt. `denied`: only the system settings can grant access. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export type CameraHandle = {
  /**
   * Resolves with the URI of a raw JPEG in the cache directory, whose rotation may be stored in EXIF.
   * Before `onReady` it may never settle (Android); while another call is running it rejects (iOS).
   */
  takePicture(): Promise<string>;
};

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  /** The view must be 3:4, because iOS crops the photo to it. It accepts no children: overlays are siblings. */
  style: StyleProp<ViewStyle>;
  isTorchOn: boolean;
  /** From 0 (no zoom) to 1 (the device's maximum). */
  zoom: number;
  onReady(): void;
  /** The camera could not start. */
  onError(): void;
};

export type Camera = {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  View: ComponentType<CameraViewProps>;
};
