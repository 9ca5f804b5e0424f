import { useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { clamp } from '@/domain/clamp';
import { SETTLE_TIMING } from '@/features/photo-zoom/use-zoom';

export type Pager = {
  pageIndex: number;
  pageCount: number;
  /** The page index as a fraction, which follows a swipe on the UI thread. */
  livePosition: SharedValue<number>;
  showPage(pageIndex: number): void;
};

export function usePager(initialIndex: number, pageCount: number, onPageChange: () => void): Pager {
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const livePosition = useSharedValue(initialIndex);

  function showPage(requestedIndex: number): void {
    const nextIndex = clamp(requestedIndex, 0, pageCount - 1);
    livePosition.set(withTiming(nextIndex, SETTLE_TIMING));
    setPageIndex(nextIndex);
    if (nextIndex !== pageIndex) onPageChange();
  }

  return { pageIndex, pageCount, livePosition, showPage };
}
