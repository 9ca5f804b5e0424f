import { render } from '@testing-library/react-native';
import { Camera, type CameraViewProps, type PermissionResponse } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { CameraHandle } from '../camera';
import { expoCamera } from './expo-camera';

const mockTakePictureAsync = jest.fn();
let mockViewProps: CameraViewProps;

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual<typeof import('react')>('react').Component<CameraViewProps> {
    takePictureAsync = mockTakePictureAsync;
    override render(): null {
      mockViewProps = this.props;
      return null;
    }
  },
}));

function renderCamera(): CameraHandle | null {
  const ref = createRef<CameraHandle>();
  render(
    <expoCamera.View ref={ref} style={null} isTorchOn zoom={0.2} onReady={jest.fn()} onError={jest.fn()} />,
  );
  return ref.current;
}

test.each([
  { granted: true, canAskAgain: true, expectedPermission: 'granted' },
  { granted: false, canAskAgain: true, expectedPermission: 'undetermined' },
  { granted: false, canAskAgain: false, expectedPermission: 'denied' },
])(
  'granted $granted with canAskAgain $canAskAgain is $expectedPermission',
  async ({ expectedPermission, ...response }) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);
    expect(await expoCamera.getPermission()).toBe(expectedPermission);
  },
);

test('the view captures at 4:3 and follows the device orientation', () => {
  renderCamera();
  expect(mockViewProps).toMatchObject({ ratio: '4:3', responsiveOrientationWhenOrientationLocked: true });
});

test('the view does not flash the window at the shutter', () => {
  renderCamera();
  expect(mockViewProps.animateShutter).toBe(false);
});

test('the view forwards the torch', () => {
  renderCamera();
  expect(mockViewProps.enableTorch).toBe(true);
});

test('the zoom starts above the range that Android ignores', () => {
  renderCamera();
  expect(mockViewProps.zoom).toBeCloseTo(Platform.OS === 'android' ? 0.3 : 0.2);
});

test('takePicture returns the URI of the unprocessed file', async () => {
  mockTakePictureAsync.mockImplementation(async ({ skipProcessing }) => ({
    uri: skipProcessing ? 'file:///cache/raw.jpg' : 'file:///cache/processed.jpg',
  }));
  expect(await renderCamera()?.takePicture()).toBe('file:///cache/raw.jpg');
});

test('takePicture rejects when the library returns undefined', async () => {
  mockTakePictureAsync.mockResolvedValue(undefined);
  await expect(renderCamera()?.takePicture()).rejects.toThrow('returned undefined');
});

test('takePicture rejects when iOS could not write the file', async () => {
  mockTakePictureAsync.mockResolvedValue({ uri: null, width: 3024, height: 4032 });
  await expect(renderCamera()?.takePicture()).rejects.toThrow('returned no uri');
});
