import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { radius, shadows, spacing, useColors, useIsLargeText } from '@/components/theme';
import { TimePointDot } from '@/components/time-point-dot';

const IMAGE_SOURCES = {
  moveIn: require<number>('../../../assets/images/onboarding-move-in.jpg'),
  preMoveOut: require<number>('../../../assets/images/onboarding-move-out.jpg'),
};

/** On a short phone the illustration shrinks, so that the name field stays on the first screen. */
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.43;
/** Below this height, the illustration would push the disclaimer off the first screen. */
const MIN_WINDOW_HEIGHT = 600;

/** Decorative: the same room at move-in and before move-out. */
export function OnboardingPhotos(): ReactElement | null {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (isLargeText || height < MIN_WINDOW_HEIGHT) return null;

  const maxWidth = height * MAX_WIDTH_PER_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={[styles.frame, { maxWidth }]}>
      <PhotoCard timePoint="moveIn" style={styles.backCard} />
      <PhotoCard timePoint="preMoveOut" style={styles.frontCard} />
    </View>
  );
}

type PhotoCardProps = { timePoint: keyof typeof IMAGE_SOURCES; style: StyleProp<ViewStyle> };

function PhotoCard({ timePoint, style }: PhotoCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      <Image source={IMAGE_SOURCES[timePoint]} accessibilityLabel="" style={styles.image} />
      <View style={styles.caption}>
        <TimePointDot timePoint={timePoint} />
        <AppText variant="chip" numberOfLines={1} maxFontSizeMultiplier={1}>
          {t(`terms.timePoint.${timePoint}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', flexDirection: 'row', alignItems: 'flex-start' },
  card: { width: '55%', padding: 6, borderRadius: radius.card, boxShadow: shadows.raised },
  backCard: { transform: [{ rotate: '-6deg' }] },
  frontCard: { marginLeft: '-10%', marginTop: spacing.xl, transform: [{ rotate: '5deg' }] },
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.thumbnail },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 6, paddingBottom: spacing.xs },
});
