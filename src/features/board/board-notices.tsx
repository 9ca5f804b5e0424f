import type { ReactElement } from 'react';

import { BackupReminderCard } from '@/features/backup/backup-reminder-card';
import { PendingCaptureBanner } from '@/features/capture/pending-capture-banner';
import { DraftCards } from '@/features/record-editor/draft-cards';

export function BoardNotices({ residenceId }: { residenceId: string }): ReactElement {
  return (
    <>
      <PendingCaptureBanner />
      <DraftCards residenceId={residenceId} />
      <BackupReminderCard />
    </>
  );
}
