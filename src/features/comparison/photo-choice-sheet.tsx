import { LegendList } from '@legendapp/list/react-native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CheckCircle } from '@/components/check-circle';
import { SectionLabel } from '@/components/section-label';
import { Sheet } from '@/components/sheet';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import type { RecordPhoto } from '@/domain/photo-comparison';
import { TIME_POINTS } from '@/domain/time-point';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { getPhotoDescription } from '@/features/photo-zoom/photo-description';
import { getRecordTitle, joinLabels } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

const THUMBNAIL_SIZE = 96;
const CAPTION_HEIGHT = 26;

type PhotoChoiceSheetProps = {
  title: string;
  roomPhotos: readonly RecordPhoto[];
  selectedPhotoId: string;
  onSelect(item: RecordPhoto): void;
  onClose(): void;
};

/** The photos of the room, in a horizontal list per time point. */
export function PhotoChoiceSheet({
  title,
  roomPhotos,
  selectedPhotoId,
  onSelect,
  onClose,
}: PhotoChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      {TIME_POINTS.map((timePoint) => {
        const items = roomPhotos.filter(({ record }) => record.timePoint === timePoint);
        if (items.length === 0) return null;
        return (
          <Fragment key={timePoint}>
            <SectionLabel
              label={joinLabels(t, [
                t(`terms.timePoint.${timePoint}`),
                t('common.photoCount', { count: items.length }),
              ])}
            />

            <LegendList
              horizontal
              data={items}
              keyExtractor={({ photo }) => photo.id}
              estimatedItemSize={THUMBNAIL_SIZE + spacing.sm}
              recycleItems={false}
              showsHorizontalScrollIndicator={false}
              style={styles.list}

              renderItem={({ item }) => (
                <PhotoChoice item={item} isSelected={item.photo.id === selectedPhotoId} onSelect={onSelect} />
              )}
            />
          </Fragment>
        );
      })}
    </Sheet>
  );
}

type PhotoChoiceProps = { item: RecordPhoto; isSelected: boolean; onSelect(item: RecordPhoto): void };

function PhotoChoice({ item, isSelected, onSelect }: PhotoChoiceProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = getRecordTitle(t, item.record);
  const subject = [t(`terms.timePoint.${item.record.timePoint}`), title].join(t('common.listSeparator'));
  return (
    <Touchable
      role="radio"
      aria-label={getPhotoDescription(t, subject, item.photo, language)}
      aria-checked={isSelected}
      onPress={() => onSelect(item)}
      style={styles.choice}
    >
      <Thumbnail photo={item.photo} size={THUMBNAIL_SIZE} />
      <AppText
        variant="chip"
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
      {isSelected && (
        <View style={styles.checkCircle}>
          <CheckCircle isChecked />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { height: THUMBNAIL_SIZE + CAPTION_HEIGHT },

  choice: { width: THUMBNAIL_SIZE + spacing.sm, gap: spacing.xs, paddingRight: spacing.sm },
  checkCircle: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
