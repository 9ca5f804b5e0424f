import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { MAX_COMPACT_FONT_SCALE, radius, spacing, useColors, useIsLargeText } from '@/components/theme';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { PhotoImage } from '@/features/photo-display/photo-image';
import { formatYen } from '@/i18n/formatters';

import { useColumnStyles } from './column-styles';

/** From seven digits on, an amount in the larger type is wider than a tile on a 320 pt screen. */
const LONG_AMOUNT_YEN = 1_000_000;

type RecordTileProps = { record: RecordWithPhotos; isRepeatedCharge: boolean };

/** The picture of a record: its first photo, else its amount, else its memo. */
export function RecordTile({ record, isRepeatedCharge }: RecordTileProps): ReactElement {
  const { t } = useTranslation();
  const columnStyles = useColumnStyles();
  const [photo] = record.photos;
  const amountYen = record.claimAmountYen;

  if (isRepeatedCharge) {
    return (
      <IconTile icon={Link} isCharge>
        <AppText variant="chip" color="postBilling" isCentered maxFontSizeMultiplier={1}>
          {t('room.repeatedCharge')}
        </AppText>
      </IconTile>
    );
  }
  if (photo !== undefined) {
    return (
      <View style={columnStyles.tile}>
        <PhotoImage photo={photo} isCompact style={StyleSheet.absoluteFill} />
        {record.photos.length > 1 && <PhotoCountBadge photoCount={record.photos.length} />}
      </View>
    );
  }
  if (record.timePoint === 'postBilling') {
    return (
      <IconTile icon={ReceiptJapaneseYen} isCharge>
        <AppText
          variant={(amountYen ?? 0) < LONG_AMOUNT_YEN ? 'bodyStrong' : 'label'}
          color="postBilling"
          isNumeric
          maxFontSizeMultiplier={1}
        >
          {formatYen(amountYen)}
        </AppText>
      </IconTile>
    );
  }
  return (
    <IconTile icon={NotebookPen} isCharge={false}>
      <AppText
        variant="chip"
        color="textSecondary"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        style={styles.memo}
      >
        {record.memo}
      </AppText>
    </IconTile>
  );
}

type IconTileProps = { icon: LucideIcon; isCharge: boolean; children: ReactNode };

/** Omits `children` when the text is large, because `RecordCell` then shows that text beside the tile. */
function IconTile({ icon, isCharge, children }: IconTileProps): ReactElement {
  const colors = useColors();
  const columnStyles = useColumnStyles();
  const isLargeText = useIsLargeText();
  const backgroundColor = isCharge ? colors.postBillingTint : colors.muted;
  return (
    <View style={[columnStyles.tile, styles.padded, { backgroundColor }]}>
      <Icon icon={icon} color={isCharge ? 'postBilling' : 'textSecondary'} size={isLargeText ? 28 : 18} />
      {!isLargeText && children}
    </View>
  );
}

function PhotoCountBadge({ photoCount }: { photoCount: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.photoLabel }]}>
      <Icon icon={Images} color="onPhoto" size={12} />
      <AppText variant="chip" color="onPhoto" isNumeric maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {photoCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.xs },
  memo: { maxWidth: '100%', fontWeight: '400' },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
