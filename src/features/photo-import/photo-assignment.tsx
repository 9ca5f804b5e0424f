import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ScreenFooter } from '@/components/screen-footer';
import { spacing } from '@/components/theme';
import { useFeedback } from '@/components/use-feedback';
import type { Residence } from '@/domain/residence';
import { getRoomName } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

import { AssignSheet } from './assign-sheet';
import { assignImportPhotos, type ImportDraft } from './import-draft';
import { ImportGrid } from './import-grid';

type PhotoAssignmentProps = {
  residence: Residence;
  draft: ImportDraft;
  banner: ReactNode;
  /** Replaces the assign button while an import is running. */
  progressCard: ReactNode;
  onAssigned(photoCount: number): void;
  /** Shown above the grid, below the instruction. */
  children: ReactNode;
};

/** The grid of imported photos. Assigned photos become records at once and leave the grid. */
export function PhotoAssignment({
  residence,
  draft,
  banner,
  progressCard,
  onAssigned,
  children,
}: PhotoAssignmentProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { showSuccess, showSaveError } = useFeedback();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [timePoint, setTimePoint] = useState(residence.selectedTimePoint);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPhotos = draft.photos.filter(({ id }) => selectedIds.has(id));

  function assignPhotos(roomId: string | null): void {
    setIsSheetOpen(false);
    assignImportPhotos(services, { residenceId: residence.id, roomId, timePoint }, selectedIds).match(
      (count) => {
        const room = getRoomName(t, draft.rooms.find(({ id }) => id === roomId) ?? null);
        showSuccess(t('photoImport.assigned', { count, room }));
        setSelectedIds(new Set());
        onAssigned(count);
      },
      showSaveError,
    );
  }

  const header = (
    <View style={styles.header}>
      {banner}
      <AppText variant="caption" color="textSecondary" style={styles.instruction}>
        {t('photoImport.instruction')}
      </AppText>
      {children}
    </View>
  );
  const hasSelection = selectedPhotos.length > 0;
  return (
    <>
      <ImportGrid
        draft={draft}
        header={header}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
      <ScreenFooter>
        {progressCard ?? (
          <Button
            label={
              hasSelection
                ? t('photoImport.assign', { count: selectedPhotos.length })
                : t('photoImport.selectPrompt')
            }
            isDisabled={!hasSelection}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ScreenFooter>
      {isSheetOpen && (
        <AssignSheet
          residence={residence}
          draft={draft}
          selectedPhotos={selectedPhotos}
          timePoint={timePoint}
          onTimePointChange={setTimePoint}
          onAssign={assignPhotos}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  instruction: { paddingHorizontal: spacing.xs },
});
