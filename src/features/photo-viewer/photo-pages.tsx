import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/components/theme';
import { clamp } from '@/domain/clamp';
import type { PhotoContent } from '@/domain/photo';

import type { Pager } from './use-pager';

const PAGE_GAP = spacing.lg;
/** How far the first and the last page can be pulled, as a fraction of a page. */
const OVERSCROLL = 0.15;
/** A swipe turns the page when its distance, plus what its velocity covers in this time, passes a third of the page. */
const PROJECTION_SECONDS = 0.2;

type PhotoPagesProps = {
  photos: readonly PhotoContent[];
  pager: Pager;
  pageWidth: number;
  renderPage(photo: PhotoContent): ReactNode;
};

/** Mounts the current page and its two neighbours only, because each holds a decoded full-size file. */
export function PhotoPages({
  photos,
  pager: { pageIndex, livePosition },
  pageWidth,
  renderPage,
}: PhotoPagesProps): ReactElement {
  return (
    <>
      {photos.map(
        (photo, index) =>
          Math.abs(index - pageIndex) <= 1 && (
            <Page
              key={photo.id}
              index={index}
              isCurrent={index === pageIndex}
              livePosition={livePosition}
              pageWidth={pageWidth}
            >
              {renderPage(photo)}
            </Page>
          ),
      )}
    </>
  );
}

type PageProps = Pick<Pager, 'livePosition'> & {
  index: number;
  isCurrent: boolean;
  pageWidth: number;
  children: ReactNode;
};

function Page({ index, isCurrent, livePosition, pageWidth, children }: PageProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - livePosition.get()) * (pageWidth + PAGE_GAP) }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, positionStyle]}>
      {children}
    </Animated.View>
  );
}

export function createSwipeGesture(
  { pageIndex, pageCount, livePosition, showPage }: Pager,
  pageWidth: number,
): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-spacing.sm, spacing.sm])
    .onUpdate(({ translationX }) => {
      'worklet';
      const position = pageIndex - translationX / (pageWidth + PAGE_GAP);
      livePosition.set(clamp(position, -OVERSCROLL, pageCount - 1 + OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const isPageTurn = isCompleted && Math.abs(distance) > pageWidth / 3;
      scheduleOnRN(showPage, isPageTurn ? pageIndex - Math.sign(distance) : pageIndex);
    });
}
