import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { lightColors, radius, shadows, spacing, useColors } from '@/components/theme';
import type { Photo } from '@/domain/photo';
import { PhotoImage } from '@/features/photo-display/photo-image';

import type { ReportPreview } from './load-report-preview';

// The pages depict paper, so they use the light colors in both schemes and their text does not scale.
const paperColors = lightColors;

const PAGE_WIDTH = 138;
const PAGE_HEIGHT = 195;
/** The window width that the three pages need at full size. A narrower window scales them down. */
const FULL_SIZE_WINDOW_WIDTH = 390;

type ReportPreviewPagesProps = { residenceName: string; preview: ReportPreview };

/** A picture of three report pages, made from the user's own photos. */
export function ReportPreviewPages({ residenceName, preview }: ReportPreviewPagesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { coverPhoto, sectionTimePoint, sectionPhotos, comparisonPhotos } = preview;
  const scale = Math.min(1, useWindowDimensions().width / FULL_SIZE_WINDOW_WIDTH);
  // A transform does not affect layout, so the margin removes the height that it frees.
  const scaleStyle = { transform: [{ scale }], marginVertical: (PAGE_HEIGHT * (scale - 1)) / 2 };

  return (
    <View
      accessible
      role="img"
      aria-label={t('export.preview.label', { residenceName })}
      style={[styles.frame, { backgroundColor: colors.muted }]}
    >
      <View aria-hidden style={[styles.pages, scaleStyle]}>
        <View style={[styles.page, styles.leftPage]}>
          <PageText text={t(`terms.timePoint.${sectionTimePoint}`)} color={paperColors[sectionTimePoint]} />
          <PhotoGrid photos={sectionPhotos} />
        </View>
        <View style={[styles.page, styles.rightPage]}>
          <View style={styles.trailingTitle}>
            <PageText text={t('export.preview.comparisonTitle')} color={paperColors.text} />
          </View>
          <PhotoGrid photos={comparisonPhotos} />
        </View>
        <View style={styles.page}>
          <View>
            <PageText text={t('report.title')} color={paperColors.textSecondary} fontSize={5.5} />
            <PageText text={residenceName} color={paperColors.text} fontSize={10} />
          </View>
          <PagePhoto photo={coverPhoto} style={styles.coverPhoto} />
          <TextLines lineCount={6} />
        </View>
      </View>
    </View>
  );
}

function PageText({
  text,
  color,
  fontSize = 7.5,
}: {
  text: string;
  color: string;
  fontSize?: number;
}): ReactElement {
  return (
    <AppText
      variant="heading"
      allowFontScaling={false}
      numberOfLines={1}
      style={{ color, fontSize, lineHeight: fontSize * 1.5 }}
    >
      {text}
    </AppText>
  );
}

function PhotoGrid({ photos }: { photos: Photo[] }): ReactElement[] {
  return [0, 2].map((rowStartIndex) => (
    <View key={rowStartIndex} style={styles.recordBlock}>
      <View style={styles.photoRow}>
        <PagePhoto photo={photos[rowStartIndex]} style={styles.gridPhoto} />
        <PagePhoto photo={photos[rowStartIndex + 1]} style={styles.gridPhoto} />
      </View>
      <TextLines lineCount={2} />
    </View>
  ));
}

function PagePhoto({
  photo,
  style,
}: {
  photo: Photo | null | undefined;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  if (photo) return <PhotoImage photo={photo} isCompact shouldShowMarkers={false} style={style} />;
  return (
    <View style={[styles.emptyPhoto, style]}>
      <House color={paperColors.textSecondary} size={18} strokeWidth={1.25} />
    </View>
  );
}

function TextLines({ lineCount }: { lineCount: number }): ReactElement {
  return (
    <View style={styles.lines}>
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={[styles.line, index === lineCount - 1 && styles.lastLine]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  pages: { width: PAGE_WIDTH, height: PAGE_HEIGHT },
  page: {
    position: 'absolute',
    inset: 0,
    gap: 6,
    padding: spacing.md,
    borderRadius: 6,
    backgroundColor: paperColors.surface,
    boxShadow: shadows.raised,
  },
  leftPage: { transform: [{ translateX: -88 }, { translateY: 12 }, { rotate: '-7deg' }] },
  rightPage: { transform: [{ translateX: 88 }, { translateY: 12 }, { rotate: '7deg' }] },
  trailingTitle: { alignSelf: 'flex-end' },
  coverPhoto: { height: 82 },
  recordBlock: { gap: 6, marginBottom: spacing.xs },
  photoRow: { flexDirection: 'row', gap: spacing.xs },
  gridPhoto: { flex: 1, height: 46 },
  emptyPhoto: { alignItems: 'center', justifyContent: 'center', backgroundColor: paperColors.background },
  lines: { gap: 5 },
  line: { height: 3, borderRadius: radius.round, backgroundColor: paperColors.border },
  lastLine: { width: '60%' },
});
