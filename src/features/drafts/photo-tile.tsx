import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { radius, spacing, useColors } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import type { PhotoContent, Size } from '@/domain/photo';
import { PhotoImage } from '@/features/photo-display/photo-image';
import { getCaptureTimeLabel } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

const CORNER_BUTTON_SIZE = 26;

type PhotoTileProps = {
  photo: PhotoContent;
  /** One-based. */
  number: number;
  size: Size;
  onOpen(): void;
  /** Called instead of `onOpen` when the photo is unreadable. */
  onRepair(): void;
  onRemove(): void;
};

export function PhotoTile({ photo, number, size, onOpen, onRepair, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const label = [t('drafts.photos.photo', { number }), getCaptureTimeLabel(t, photo.takenAt, language)].join(
    t('common.listSeparator'),
  );

  function renderControl(isUnreadable: boolean): ReactElement {
    return (
      <Touchable
        aria-label={isUnreadable ? t('drafts.photos.replace', { number }) : label}
        onPress={isUnreadable ? onRepair : onOpen}
        style={StyleSheet.absoluteFill}
        pressedStyle={[styles.pressed, { backgroundColor: colors.background }]}
      >
        {isUnreadable && (
          <View style={[styles.replaceBadge, { backgroundColor: colors.photoLabel }]}>
            <Icon icon={RefreshCw} color="onPhoto" size={14} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View>
      <PhotoImage photo={photo} renderControl={renderControl} style={[styles.tile, size]} />
      <IconButton
        icon={X}
        label={t('drafts.photos.remove', { number })}
        background="photoLabel"
        color="onPhoto"
        size={CORNER_BUTTON_SIZE}
        style={styles.removeButton}
        onPress={onRemove}
      />
    </View>
  );
}

/** Holds the position of a shot that is not imported yet. */
export function PendingPhotoTile({ size }: { size: Size }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('drafts.photos.pending')}
      style={[styles.tile, styles.pending, size, { backgroundColor: colors.muted }]}
    >
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control },
  pending: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.4 },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  replaceBadge: {
    width: CORNER_BUTTON_SIZE,
    height: CORNER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    borderRadius: radius.round,
  },
});
