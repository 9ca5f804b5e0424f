import type { ReactElement } from 'react';

import { listPendingCaptures } from '@/database/pending-captures';
import { BackupReminderCard } from '@/features/backup/backup-reminder-card';
import { PendingCaptureBanner } from '@/features/capture/pending-capture-banner';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { OfferedDraftsCard } from '@/features/record-editor/offered-drafts-card';
import { useOfferedDrafts } from '@/features/record-editor/use-offered-drafts';
import { getCaptureFailures } from '@/photos/capture-queue';

/** At most one card, the most urgent: failed shots, then drafts, then the backup reminder. */
export function BoardNotice({ residenceId }: { residenceId: string }): ReactElement {
  const hasDrafts = useOfferedDrafts(residenceId).length > 0;
  const hasFailedCaptures = useDatabaseQuery(['hasFailedCaptures'], (services) => {
    const failures = getCaptureFailures(services, listPendingCaptures(services.database));
    return failures.unsavedCount > 0 || failures.unreadableCaptures.length > 0;
  });

  if (hasFailedCaptures) return <PendingCaptureBanner />;
  if (hasDrafts) return <OfferedDraftsCard residenceId={residenceId} />;
  return <BackupReminderCard />;
}
