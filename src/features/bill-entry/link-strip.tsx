import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CheckCircle } from '@/components/check-circle';
import { SectionLabel } from '@/components/section-label';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import type { BillLine } from '@/domain/bill';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { toggleLink } from '@/domain/link-candidates';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { useCandidatePages, useLinkCandidates } from '@/features/record-editor/use-link-candidates';
import { getRecordTitle } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

const TILE_SIZE = 96;

type LinkStripProps = { line: BillLine; residenceId: string; onChange(earlierRecordIds: string[]): void };

/** The earlier records of the line's room, best match first. Renders nothing when there is none. */
export function LinkStrip({ line, residenceId, onChange }: LinkStripProps): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { roomId, roomPart, earlierRecordIds } = line;
  const candidates = useLinkCandidates({ residenceId, roomId, timePoint: 'postBilling' }, roomPart);
  const { visibleCandidates, hasMore, showMore } = useCandidatePages(candidates, earlierRecordIds);
  if (candidates.length === 0) return null;

  function toggleRecord(recordId: string): void {
    haptics.playHaptic('selection');
    onChange(toggleLink(earlierRecordIds, recordId));
  }

  return (
    <>
      <SectionLabel label={t('billEntry.linkRecords')} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {visibleCandidates.map((record) => (
          <CandidateTile
            key={record.id}
            record={record}
            isLinked={earlierRecordIds.includes(record.id)}
            onPress={() => toggleRecord(record.id)}
          />
        ))}
        {hasMore && (
          <Button
            label={t('recordEditor.links.showMore')}
            variant="plain"
            onPress={showMore}
            style={styles.moreButton}
          />
        )}
      </ScrollView>
    </>
  );
}

type CandidateTileProps = { record: RecordWithPhotos; isLinked: boolean; onPress(): void };

function CandidateTile({ record, isLinked, onPress }: CandidateTileProps): ReactElement {
  const { t } = useTranslation();
  const title = getRecordTitle(t, record);
  const timePointName = t(`terms.timePoint.${record.timePoint}`);
  return (
    <Touchable
      role="checkbox"
      aria-label={[title, timePointName].join(t('common.listSeparator'))}
      aria-checked={isLinked}
      onPress={onPress}
      style={styles.tile}
    >
      <Thumbnail photo={record.photos[0]} size={TILE_SIZE} />
      <View style={styles.check}>
        <CheckCircle isChecked={isLinked} />
      </View>
      <AppText
        variant="chip"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="chip" color={record.timePoint} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {timePointName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Runs to the edges of the card, so that a cropped tile shows that the strip scrolls.
  strip: { marginHorizontal: -spacing.md, marginTop: spacing.xs },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.md },
  tile: { width: TILE_SIZE },
  check: { position: 'absolute', top: 6, right: 6 },
  title: { marginTop: spacing.xs },
  moreButton: { height: TILE_SIZE },
});
