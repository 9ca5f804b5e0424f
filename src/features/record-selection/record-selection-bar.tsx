import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ScreenFooter } from '@/components/screen-footer';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';

import { MoveRecordsSheet } from './move-records-sheet';
import type { RecordSelection } from './use-record-selection';
import { useSelectionActions } from './use-selection-actions';

type RecordSelectionBarProps = { selection: RecordSelection; residenceId: string };

/** The footer of a screen in selection mode. Renders nothing outside that mode. */
export function RecordSelectionBar(props: RecordSelectionBarProps): ReactElement | null {
  return props.selection.isActive ? <ActiveSelectionBar {...props} /> : null;
}

function ActiveSelectionBar({ selection, residenceId }: RecordSelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false);
  const { moveSelectedRecords, deleteSelectedRecords } = useSelectionActions(selection);
  const count = selection.selectedIds.size;
  const status = count === 0 ? t('recordSelection.prompt') : t('recordSelection.selectedCount', { count });
  useAnnouncement(status);

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <AppText variant="bodyStrong" isNumeric style={styles.status}>
          {status}
        </AppText>
        <Button label={t('common.cancel')} variant="secondary" isCompact onPress={selection.endSelection} />
      </View>
      <View style={styles.row}>
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="danger"
          isDisabled={count === 0}
          onPress={() => void deleteSelectedRecords()}
          style={styles.action}
        />
        <Button
          label={t('recordSelection.move')}
          icon={FolderInput}
          isDisabled={count === 0}
          onPress={() => setIsMoveSheetOpen(true)}
          style={styles.action}
        />
      </View>
      {isMoveSheetOpen && (
        <MoveRecordsSheet
          recordCount={count}
          sourceResidenceId={residenceId}
          onMove={(destination) => void moveSelectedRecords(destination)}
          onClose={() => setIsMoveSheetOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, paddingLeft: spacing.xs },
  action: { flex: 1 },
});
