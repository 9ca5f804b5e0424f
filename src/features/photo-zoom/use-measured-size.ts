import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/photo';

type MeasuredSize = {
  /** Null until the first layout. */
  size: Size | null;
  onLayout(event: LayoutChangeEvent): void;
};

/** Tracks the size of the view that gets `onLayout`, and calls `onResize` when it changes. */
export function useMeasuredSize(onResize: () => void): MeasuredSize {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // An image cannot be fitted in an empty view.
    if (width === 0 || height === 0 || (width === size?.width && height === size.height)) return;
    setSize({ width, height });
    onResize();
  }

  return { size, onLayout };
}
