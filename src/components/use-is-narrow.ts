import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True on the smallest phones, where labels need a smaller size or a line of their own. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
