import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportError } from '@/backup/export-backup';
import { MAX_ARCHIVE_BYTES, MAX_MANIFEST_BYTES, MAX_PHOTO_COUNT } from '@/backup/limits';
import type { OpenBackupError } from '@/backup/open-backup';
import type { RestoreError } from '@/backup/restore-backup';
import { Banner } from '@/components/banner';
import { formatFileSize, formatNumber } from '@/i18n/formatters';

type ReportableError = Exclude<ExportError | OpenBackupError | RestoreError, { type: 'cancelled' }>;

const FORMATTED_LIMITS = {
  archiveBytes: formatFileSize(MAX_ARCHIVE_BYTES),
  photoCount: formatNumber(MAX_PHOTO_COUNT),
  manifestBytes: formatFileSize(MAX_MANIFEST_BYTES),
};

/** Names the cause and the next step, and says that no record has changed. */
export function TaskErrorBanner({ error }: { error: ReportableError }): ReactElement {
  const { t } = useTranslation();
  const { title, advice } = describeError(t, error);
  return <Banner type="error" title={title} message={t('backup.error.message', { advice })} />;
}

function describeError(t: TFunction, error: ReportableError): { title: string; advice: string } {
  switch (error.type) {
    case 'limitExceeded':
      return {
        title: t('backup.error.limitExceeded.title'),
        advice: t(`backup.error.limitExceeded.${error.limit}`, { limit: FORMATTED_LIMITS[error.limit] }),
      };
    case 'insufficientSpace':
      return {
        title: t('backup.error.insufficientSpace.title'),
        advice: t('backup.error.insufficientSpace.advice', { size: formatFileSize(error.shortfallBytes) }),
      };
    case 'invalidManifest':
      return {
        title: t('backup.error.invalidManifest.title'),
        advice: t('backup.error.invalidManifest.advice', { path: error.path }),
      };
    default: {
      const type = error.type === 'databaseFailed' ? 'storageFailed' : error.type;
      return { title: t(`backup.error.${type}.title`), advice: t(`backup.error.${type}.advice`) };
    }
  }
}
