import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True on the smallest phones, where a room's name does not fit beside another element. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
