import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from '@/components/check-circle';
import { PhotoLabel } from '@/components/photo-label';
import { radius, spacing, useColors } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import type { DraftPhoto } from '@/domain/photo';
import { PhotoImage } from '@/features/photo-display/photo-image';
import { getCaptureTimeLabel, joinLabels } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

type ImportTileProps = {
  photo: DraftPhoto;
  isSelected: boolean;
  isDuplicate: boolean;
  onToggle(): void;
  onSelectRange(): void;
};

export function ImportTile({
  photo,
  isSelected,
  isDuplicate,
  onToggle,
  onSelectRange,
}: ImportTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const captureTime = getCaptureTimeLabel(t, photo.takenAt, language);
  const duplicateLabel = isDuplicate ? t('photoImport.duplicate') : null;
  const visibleLabel = duplicateLabel ?? photo.takenAt?.slice(11, 16);
  return (
    <Touchable
      role="checkbox"
      aria-label={joinLabels(t, [
        t('photoImport.photoLabel', { number: photo.sortOrder + 1, captureTime }),
        duplicateLabel,
      ])}
      aria-checked={isSelected}
      onPress={onToggle}
      onLongPress={onSelectRange}
      style={[styles.tile, { borderColor: isSelected ? colors.primary : colors.transparent }]}
    >
      <PhotoImage photo={photo} style={[styles.photo, isDuplicate && !isSelected && styles.duplicatePhoto]} />
      <View style={styles.checkCircle}>
        <CheckCircle isChecked={isSelected} />
      </View>
      {visibleLabel !== undefined && (
        <View style={styles.labelRow}>
          <PhotoLabel label={visibleLabel} style={styles.label} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, padding: 1, borderWidth: 2, borderRadius: radius.thumbnail + 3 },
  photo: { flex: 1, borderRadius: radius.thumbnail },
  duplicatePhoto: { opacity: 0.45 },
  checkCircle: { position: 'absolute', top: 6, right: 6 },
  labelRow: { position: 'absolute', left: 6, right: 6, bottom: 6, flexDirection: 'row' },
  label: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
