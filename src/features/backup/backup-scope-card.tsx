import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { radius, spacing, useColors } from '@/components/theme';
import { PhotoImage } from '@/features/photo-display/photo-image';
import { formatFileSize } from '@/i18n/formatters';

import { getContentLabel } from './backup-labels';
import { SAMPLE_PHOTO_COUNT, type BackupScope } from './load-backup-overview';

/** The first photos, the counts and the expected size of the backup. */
export function BackupScopeCard({ scope }: { scope: BackupScope }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const slots = Array.from({ length: SAMPLE_PHOTO_COUNT }, (_, index) => scope.samplePhotos[index]);
  return (
    <Card>
      <View aria-hidden style={styles.photos}>
        {slots.map((photo, index) =>
          photo === undefined ? (
            <View key={index} style={[styles.tile, { backgroundColor: colors.muted }]}>
              <Icon icon={ImageIcon} color="textSecondary" strokeWidth={1.5} />
            </View>
          ) : (
            <PhotoImage key={photo.id} photo={photo} isCompact style={styles.tile} />
          ),
        )}
      </View>
      <View>
        <AppText variant="subtitle">{getContentLabel(t, scope)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('backup.save.size', { size: formatFileSize(scope.sizeBytes) })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
});
