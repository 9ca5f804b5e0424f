import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/button';
import { DateRow } from '@/components/date-row';
import { InlineMessage } from '@/components/inline-message';
import { ListGroup } from '@/components/list-group';
import { ScreenBody } from '@/components/screen-body';
import { SectionLabel } from '@/components/section-label';
import { spacing } from '@/components/theme';
import { hasBillEntries, listFilledLines, type BillForm } from '@/domain/bill';
import { getBillDraftKey } from '@/domain/draft-key';
import type { Residence } from '@/domain/residence';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { DraftPhotoGrid } from '@/features/drafts/draft-photo-grid';
import { DraftSaveMessage } from '@/features/drafts/draft-save-message';
import { LeaveGuard } from '@/features/drafts/leave-guard';
import { RestoredDraftNotice } from '@/features/drafts/restored-draft-notice';
import { useDraftSession } from '@/features/drafts/use-draft-session';
import { formatYen } from '@/i18n/formatters';
import { useServices } from '@/services/services-context';

import { BillLines } from './bill-lines';
import { BillTotal } from './bill-total';
import { listLineMessages } from './line-messages';
import { loadBillEntry } from './load-bill-entry';
import { openBillDraft } from './open-bill-draft';
import { saveBill, type SaveBillError } from './save-bill';
import { useBillForm } from './use-bill-form';

/** In a shorter window, the header, the footer and the keyboard leave space for the focused field only. */
const COMPACT_WINDOW_HEIGHT = 700;

type BillEditorProps = { residence: Residence; onSaved(form: BillForm): void; onStartOver(): void };

export function BillEditor({ residence, onSaved, onStartOver }: BillEditorProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const residenceId = residence.id;
  const [openedDraft] = useState(() => openBillDraft(services.database, residenceId));
  const session = useDraftSession({ key: getBillDraftKey(residenceId), residenceId }, openedDraft.form);
  const bill = useBillForm(openedDraft.form, session.updateContent);
  const { rooms, earlierTotalYen } = useDatabaseQuery(['billEntry', residenceId], ({ database }) =>
    loadBillEntry(database, residenceId),
  );
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const { form } = bill;
  const isEmpty = session.photos.length === 0 && listFilledLines(form).length === 0;

  function showSaveError(error: SaveBillError): void {
    if (error.type === 'photosInProgress' || error.type === 'databaseFailed')
      return session.reportSaveProblem(error.type);
    services.haptics.playHaptic('error');
    if (error.type === 'noContent') setWasSubmittedEmpty(true);
    else bill.editLine(error.line.id, listLineMessages(t, error.line)[0]?.name);
  }

  function submitBill(): void {
    if (session.hasPhotosInProgress) return session.reportSaveProblem('photosInProgress');
    saveBill(services, residenceId, form).match(() => onSaved(form), showSaveError);
  }

  return (
    <ScreenBody
      ref={scrollRef}
      extraFocusMargin={Math.max(0, windowHeight - COMPACT_WINDOW_HEIGHT)}
      footer={
        <>
          <DraftSaveMessage session={session} />
          {wasSubmittedEmpty && isEmpty && <InlineMessage type="error" message={t('billEntry.noContent')} />}
          <View style={styles.footerRow}>
            <BillTotal form={form} variant="subtitle" style={styles.total} />
            <Button label={t('common.save')} onPress={submitBill} style={styles.saveButton} />
          </View>
        </>
      }
    >
      <LeaveGuard session={session} hasFormChanges={hasBillEntries(form)} />
      {openedDraft.isRestored && (
        <RestoredDraftNotice
          session={session}
          isRoomReplaced={openedDraft.isRoomReplaced}
          onDiscarded={onStartOver}
        />
      )}
      {earlierTotalYen !== null && (
        <InlineMessage
          type="hint"
          message={t('billEntry.earlierTotal', { total: formatYen(earlierTotalYen) })}
        />
      )}
      <SectionLabel label={t('billEntry.pages')} />
      <DraftPhotoGrid
        session={session}
        photos={session.photos}
        onNoticeShown={() => scrollRef.current?.scrollTo({ y: 0 })}
        cameraLabels={{ title: t('terms.billDocument'), subtitle: residence.name }}
      />
      <ListGroup>
        <DateRow label={t('recordEditor.billedOn')} date={form.billedOn} onChange={bill.setBilledOn} />
      </ListGroup>
      <BillLines bill={bill} residenceId={residenceId} rooms={rooms} />
      <InlineMessage type="hint" message={t('billEntry.amountNote')} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  total: { flexShrink: 1, paddingLeft: spacing.xs },
  saveButton: { width: '44%', marginLeft: 'auto' },
});
