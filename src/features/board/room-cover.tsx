import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { PhotoLabel } from '@/components/photo-label';
import { getRoomIcon } from '@/components/term-icons';
import { MAX_COMPACT_FONT_SCALE, radius, spacing, useColors } from '@/components/theme';
import type { TimePoint } from '@/domain/time-point';
import { PhotoImage } from '@/features/photo-display/photo-image';
import { formatYen } from '@/i18n/formatters';

import type { BoardCard } from './load-board';

/** The top of a room card: the cover photo or the room's icon, with the status chip and any noted amount. */
export function RoomCover({ card, timePoint }: { card: BoardCard; timePoint: TimePoint }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { room, coverPhoto, claimTotalYen } = card;
  const isRecorded = card.recordCount > 0;
  const tint = colors[`${timePoint}Tint`];
  const foreground = isRecorded ? timePoint : 'textSecondary';

  return (
    <View style={[styles.cover, { backgroundColor: isRecorded ? tint : colors.muted }]}>
      {coverPhoto ? (
        <>
          <PhotoImage
            photo={coverPhoto}
            shouldShowMarkers={false}
            isCompact
            style={StyleSheet.absoluteFill}
          />
          {claimTotalYen !== null && (
            <PhotoLabel label={formatYen(claimTotalYen)} style={styles.amountLabel} />
          )}
        </>
      ) : (
        <View style={styles.placeholder}>
          <Icon
            icon={getRoomIcon(room)}
            color={foreground}
            size={claimTotalYen === null ? 36 : 24}
            strokeWidth={1.5}
          />
          {claimTotalYen !== null && (
            <AppText
              variant="heading"
              color={foreground}
              isNumeric
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatYen(claimTotalYen)}
            </AppText>
          )}
        </View>
      )}
      <View style={[styles.chip, { backgroundColor: coverPhoto ? tint : colors.surface }]}>
        {isRecorded && <Icon icon={Check} color={foreground} size={13} strokeWidth={2.5} />}
        <AppText variant="chip" color={foreground}>
          {t(isRecorded ? 'terms.recorded' : 'terms.unrecorded')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 1.6 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xl },
  amountLabel: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  chip: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});
