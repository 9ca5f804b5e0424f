import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { spacing } from '@/components/theme';
import { chunkItems } from '@/domain/chunk-items';
import type { LocalDate } from '@/domain/date-time';
import type { DraftPhoto } from '@/domain/photo';
import { getRangeEndingAt, groupByCaptureDate } from '@/domain/photo-import';
import { formatDate } from '@/i18n/formatters';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services-context';

import type { ImportDraft } from './import-draft';
import { ImportTile } from './import-tile';

const COLUMN_COUNT = 3;

type GridRow = { key: string; photos: DraftPhoto[] } & (
  { type: 'day'; date: LocalDate | null } | { type: 'photos' }
);

type ImportGridProps = {
  draft: ImportDraft;
  header: ReactElement;
  selectedIds: ReadonlySet<string>;
  onSelectionChange(selectedIds: ReadonlySet<string>): void;
};

export function ImportGrid({ draft, header, selectedIds, onSelectionChange }: ImportGridProps): ReactElement {
  const { haptics } = useServices();
  const duplicateIds = new Set(draft.duplicatePhotoIds);
  // Selecting several photos at once leaves the duplicates out.
  const getNewPhotoIds = (photos: DraftPhoto[]): string[] =>
    photos.map(({ id }) => id).filter((id) => !duplicateIds.has(id));

  function setSelected(photoIds: string[], isSelected: boolean): void {
    haptics.playHaptic('selection');
    const otherIds = [...selectedIds].filter((id) => !photoIds.includes(id));
    onSelectionChange(new Set(isSelected ? [...otherIds, ...photoIds] : otherIds));
  }

  function selectRange(targetId: string): void {
    const rangeIds = getRangeEndingAt(
      draft.photos.map(({ id }) => id),
      selectedIds,
      targetId,
    );
    setSelected(
      rangeIds.filter((id) => id === targetId || !duplicateIds.has(id)),
      true,
    );
  }

  function renderRow(row: GridRow): ReactElement {
    if (row.type === 'day') {
      const photoIds = getNewPhotoIds(row.photos);
      const isSelected = photoIds.every((id) => selectedIds.has(id));
      const onToggle = photoIds.length === 0 ? undefined : () => setSelected(photoIds, !isSelected);
      return <DayHeader date={row.date} isSelected={isSelected} onToggle={onToggle} />;
    }
    return (
      <View style={styles.photoRow}>
        {row.photos.map((photo) => (
          <View key={photo.id} style={styles.cell}>
            <ImportTile
              photo={photo}
              isSelected={selectedIds.has(photo.id)}
              isDuplicate={duplicateIds.has(photo.id)}
              onToggle={() => setSelected([photo.id], !selectedIds.has(photo.id))}
              onSelectRange={() => selectRange(photo.id)}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <LegendList
      data={createGridRows(draft.photos)}
      extraData={renderRow}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => renderRow(item)}
      recycleItems={false}
      estimatedItemSize={120}
      ListHeaderComponent={header}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function createGridRows(photos: DraftPhoto[]): GridRow[] {
  return [...groupByCaptureDate(photos)].flatMap(([date, dayPhotos]): GridRow[] => [
    { type: 'day', key: String(date), date, photos: dayPhotos },
    ...chunkItems(dayPhotos, COLUMN_COUNT).map((rowPhotos, index): GridRow => ({
      type: 'photos',
      key: `${date}:${index}`,
      photos: rowPhotos,
    })),
  ]);
}

type DayHeaderProps = { date: LocalDate | null; isSelected: boolean; onToggle?(): void };

function DayHeader({ date, isSelected, onToggle }: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const day = date === null ? t('terms.captureTimeUnknown') : formatDate(date, language, 'long');
  const action = t(isSelected ? 'photoImport.deselectDay' : 'photoImport.selectDay');
  return (
    <View style={styles.dayHeader}>
      <AppText role="heading" variant="bodyStrong" style={styles.day}>
        {day}
      </AppText>
      {onToggle && (
        <Button
          label={action}
          accessibilityLabel={t('photoImport.dayAction', { action, day })}
          variant="plain"
          isCompact
          style={styles.dayButton}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: spacing.md, paddingRight: spacing.md, paddingBottom: spacing.lg },
  photoRow: { flexDirection: 'row' },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: 1 },
  dayHeader: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.sm,
  },
  day: { flex: 1 },
  dayButton: { alignSelf: 'center', maxWidth: '50%', paddingHorizontal: spacing.sm },
});
