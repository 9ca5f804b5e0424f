import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import { listLinksOfRecords } from '@/database/record-links';
import { useServices } from '@/services/services-context';

import { deleteConditionRecords } from './delete-condition-records';
import {
  countLinksRemovedByMove,
  moveConditionRecords,
  type MoveDestination,
} from './move-condition-records';
import type { RecordSelection } from './use-record-selection';

type SelectionActions = {
  moveSelectedRecords(destination: MoveDestination): Promise<void>;
  deleteSelectedRecords(): Promise<void>;
};

/** Each action ends selection mode when it succeeds, and keeps the selection otherwise. */
export function useSelectionActions({ selectedIds, endSelection }: RecordSelection): SelectionActions {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useFeedback();
  const recordIds = [...selectedIds];
  const count = recordIds.length;

  function finishAction(message: string): void {
    endSelection();
    showSuccess(message);
  }

  async function moveSelectedRecords(destination: MoveDestination): Promise<void> {
    const removedLinkCount = countLinksRemovedByMove(services.database, recordIds, destination);
    if (removedLinkCount > 0) {
      const isConfirmed = await requestConfirmation({
        title: t('recordSelection.unlinkTitle', { count: removedLinkCount }),
        message: t('recordSelection.unlinkMessage'),
        confirmLabel: t('recordSelection.move'),
      });
      if (!isConfirmed) return;
    }
    moveConditionRecords(services, recordIds, destination).match(
      () => finishAction(t('recordSelection.moved', { count })),
      () => showError(t('recordSelection.moveFailed')),
    );
  }

  async function deleteSelectedRecords(): Promise<void> {
    const isLinkedToKeptRecord = listLinksOfRecords(services.database, recordIds).some(
      (link) => !selectedIds.has(link.recordId) || !selectedIds.has(link.earlierRecordId),
    );
    const isConfirmed = await requestConfirmation({
      title: t('recordSelection.deleteTitle', { count }),
      message: t(`recordSelection.${isLinkedToKeptRecord ? 'deleteLinkedMessage' : 'deleteMessage'}`),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    deleteConditionRecords(services, recordIds).match(
      () => finishAction(t('recordSelection.deleted', { count })),
      () => showError(t('common.deleteFailed')),
    );
  }

  return { moveSelectedRecords, deleteSelectedRecords };
}
