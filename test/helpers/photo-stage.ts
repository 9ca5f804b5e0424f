import { fireEvent, screen } from 'expo-router/testing-library';

/** Gives the photo area of the viewer or of Compare a size, without which it shows no photo. */
export async function measurePhotoStage(): Promise<void> {
  const layout = { x: 0, y: 0, width: 400, height: 600 };
  fireEvent(await screen.findByTestId('photo-stage'), 'layout', { nativeEvent: { layout } });
}
