import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { radius, spacing, useColors } from '@/components/theme';
import { getRecord } from '@/database/records';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { routes } from '@/features/navigation/routes';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { getRecordTitle, getRoomName, joinLabels } from '@/i18n/labels';

import type { Shot } from './load-shots';
import { ShotImage } from './shot-image';

const IMAGE_HEIGHT_FRACTION = 0.34;

type LastShotSheetProps = { shot: Shot; onUndo(): void; onClose(): void };

/** The last shot with the record that holds it. A draft's shot, and one that is still pending, has no record. */
export function LastShotSheet({ shot, onUndo, onClose }: LastShotSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const owner = shot.status === 'imported' ? shot.owner : null;
  const recordId = owner?.record.id ?? null;
  const photos = useDatabaseQuery(['recordPhotos', recordId], ({ database }) =>
    recordId === null ? [] : (getRecord(database, recordId)?.photos ?? []),
  );

  function editRecord(): void {
    onClose();
    if (recordId !== null) router.navigate(routes.editRecord(recordId));
  }

  return (
    <Sheet
      title={owner ? getRecordTitle(t, owner.record) : t('capture.lastShot.title')}
      onClose={onClose}
      footer={
        <>
          {shot.destination.type !== 'draft' && (
            <Button
              label={t('capture.lastShot.edit')}
              icon={Pencil}
              variant="secondary"
              isDisabled={recordId === null}
              onPress={editRecord}
            />
          )}
          <Button label={t('capture.lastShot.undo')} icon={Undo2} variant="danger" onPress={onUndo} />
        </>
      }
    >
      <ShotImage
        shot={shot}
        contentFit="contain"
        style={[styles.image, { height: height * IMAGE_HEIGHT_FRACTION, backgroundColor: colors.surface }]}
      />
      {photos.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.photos}>
          {photos.map((photo) => (
            <Thumbnail key={photo.id} photo={photo} size={52} />
          ))}
        </ScrollView>
      )}
      {(owner !== null || shot.status === 'pending') && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {owner === null
            ? t('capture.lastShot.pending')
            : joinLabels(t, [
                getRoomName(t, owner.room),
                t(`terms.timePoint.${owner.record.timePoint}`),
                t('common.photoCount', { count: photos.length }),
              ])}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.card },
  photos: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
