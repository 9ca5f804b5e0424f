import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/inline-message';

import type { DraftSession } from './use-draft-session';

/** Sits above Save, so that it is visible at any scroll position. */
export function DraftSaveMessage({ session }: { session: DraftSession }): ReactElement | null {
  const { t } = useTranslation();
  if (session.saveProblem === 'photosInProgress')
    return <InlineMessage type="error" message={t('drafts.waitForPhotos')} />;
  if (session.saveProblem === 'databaseFailed')
    return <InlineMessage type="error" message={t('common.saveFailedHint')} />;
  return session.hasFailed ? <InlineMessage type="error" message={t('drafts.storageFailed')} /> : null;
}
