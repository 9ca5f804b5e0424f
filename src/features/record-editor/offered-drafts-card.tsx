import { router, type Href } from 'expo-router';
import type { TFunction } from 'i18next';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { spacing, useColors } from '@/components/theme';
import { listFilledLines } from '@/domain/bill';
import type { RecordEditorTarget } from '@/domain/draft-key';
import { useDiscardDraft } from '@/features/drafts/use-discard-draft';
import { routes } from '@/features/navigation/routes';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { getRoomName, joinLabels } from '@/i18n/labels';

import type { OfferedDraft } from './list-offered-drafts';
import { useOfferedDrafts } from './use-offered-drafts';

/** One card with a row for each draft of the residence. Renders nothing when there is none. */
export function OfferedDraftsCard({ residenceId }: { residenceId: string }): ReactElement | null {
  const offeredDrafts = useOfferedDrafts(residenceId);
  if (offeredDrafts.length === 0) return null;
  return (
    <ListGroup>
      {offeredDrafts.map((offeredDraft) => (
        <DraftRow key={offeredDraft.key} offeredDraft={offeredDraft} />
      ))}
    </ListGroup>
  );
}

function DraftRow({ offeredDraft }: { offeredDraft: OfferedDraft }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const discardDraft = useDiscardDraft();
  const { key, photoCount, firstPhoto } = offeredDraft;
  const { title, details, route } = describeDraft(t, offeredDraft);
  const description = joinLabels(t, [
    ...details,
    photoCount > 0 ? t('common.photoCount', { count: photoCount }) : null,
  ]);
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.link}>
        <ListRow
          type="action"
          isStrong
          leading={<Thumbnail photo={firstPhoto} size={44} fallbackIcon={FilePenLine} />}
          label={title}
          description={description}
          onPress={() => router.navigate(route)}
        />
      </View>
      <IconButton
        icon={Trash}
        label={t('drafts.card.discard', { draft: joinLabels(t, [title, description]) })}
        background="muted"
        color="textSecondary"
        size={32}
        style={styles.discardButton}
        onPress={() => void discardDraft(key)}
      />
    </View>
  );
}

function describeDraft(
  t: TFunction,
  { content }: OfferedDraft,
): { title: string; details: string[]; route: Href } {
  switch (content.type) {
    case 'record': {
      const { target, form } = content.draft;
      return {
        title: t(target.type === 'add' ? 'drafts.card.newRecord' : 'drafts.card.editedRecord'),
        details: [getRoomName(t, content.room), t(`terms.timePoint.${form.timePoint}`)],
        route: getEditorRoute(target),
      };
    }
    case 'bill': {
      const count = listFilledLines(content.form).length;
      return {
        title: t('drafts.card.bill'),
        details: count > 0 ? [t('billEntry.lineCount', { count })] : [],
        route: routes.billEntry(),
      };
    }
    case 'photoImport':
      return { title: t('drafts.card.photoImport'), details: [], route: routes.photoImport() };
  }
}

function getEditorRoute(target: RecordEditorTarget): Href {
  if (target.type === 'edit') return routes.editRecord(target.recordId);
  const { roomId, timePoint } = target.location;
  const { earlierRecordId } = target;
  return routes.addRecord({ roomId, timePoint, ...(earlierRecordId !== null && { earlierRecordId }) });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
  discardButton: { marginRight: spacing.md },
});
