import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { MAX_COMPACT_FONT_SCALE, radius, useColors } from '@/components/theme';
import { Touchable } from '@/components/touchable';

import { ShotImage } from './shot-image';
import type { Shutter } from './use-shutter';

const THUMBNAIL_SIZE = 52;
const TRANSITION_DURATION_MS = 250;
const TRANSITION_START_SCALE = 3.5;

/** The last shot with the count of this visit. Each new shot animates in from the viewfinder. */
export function ShotThumbnail({ shutter, onPress }: { shutter: Shutter; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { shots, takenCount } = shutter;
  const lastShot = shots.at(-1);

  const initialTakenCount = useRef(takenCount);
  // 1 is the start of the transition and 0 the corner. With Reduce Motion, `withTiming` ends at once.
  const distance = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: distance.get() * (width / 2 - THUMBNAIL_SIZE) },
      { translateY: (distance.get() * -height) / 2.5 },
      { scale: 1 + distance.get() * (TRANSITION_START_SCALE - 1) },
    ],
  }));

  useEffect(() => {
    if (takenCount === initialTakenCount.current) return;
    distance.set(1);
    distance.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }, [distance, takenCount]);

  const slotStyle = [styles.square, { backgroundColor: colors.surface }];
  if (lastShot === undefined) return <View style={slotStyle} />;
  return (
    <Touchable
      aria-label={t('capture.lastShot.open', { count: shots.length })}
      onPress={onPress}
      style={slotStyle}
    >
      <Animated.View style={[styles.transition, transitionStyle]}>
        <ShotImage key={lastShot.photoId} shot={lastShot} contentFit="cover" style={styles.square} />
      </Animated.View>
      <View style={[styles.badge, { backgroundColor: colors.primary }]}>
        <AppText variant="chip" color="onPrimary" isNumeric maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {shots.length}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.thumbnail },
  transition: { pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    top: -8,
    right: -10,
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
  },
});
