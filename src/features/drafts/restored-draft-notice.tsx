import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';

import { ActionNotice } from './action-notice';
import { useDiscardDraft } from './use-discard-draft';
import type { DraftSession } from './use-draft-session';

type RestoredDraftNoticeProps = { session: DraftSession; isRoomReplaced: boolean; onDiscarded(): void };

export function RestoredDraftNotice({
  session,
  isRoomReplaced,
  onDiscarded,
}: RestoredDraftNoticeProps): ReactElement {
  const { t } = useTranslation();
  const discardDraft = useDiscardDraft();

  async function startOver(): Promise<void> {
    if (!(await discardDraft(session.draftKey))) return;
    session.picker.cancelImport();
    onDiscarded();
  }

  return (
    <>
      <ActionNotice
        icon={History}
        message={t('drafts.restored')}
        actionLabel={t('drafts.startOver')}
        onPress={() => void startOver()}
      />
      {isRoomReplaced && <Banner title={t('drafts.roomDeleted')} />}
    </>
  );
}
