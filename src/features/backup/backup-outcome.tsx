import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { formatFileSize } from '@/i18n/formatters';
import { joinLabels } from '@/i18n/labels';

import { getContentLabel } from './backup-labels';
import { FactList } from './fact-list';
import { TaskHeading } from './task-heading';
import type { ExportOutcome } from './use-backup-export';

/** Claims success only for a directory: a share sheet cannot tell cancellation from delivery. */
export function BackupOutcome({ destination, summary }: ExportOutcome): ReactElement {
  const { t } = useTranslation();
  const { fileName, sizeBytes, recordCount, photoCount, unreadablePhotoCount } = summary;
  const contentLabel = getContentLabel(t, { recordCount, photoCount: photoCount - unreadablePhotoCount });
  return (
    <>
      {destination === 'directory' ? (
        <TaskHeading
          type="success"
          icon={Check}
          title={t('backup.saved.title')}
          message={t('backup.saved.message')}
        />
      ) : (
        <TaskHeading
          type="outcome"
          icon={Share}
          title={t('backup.shared.title')}
          message={t('backup.shared.message')}
        />
      )}
      {unreadablePhotoCount > 0 && (
        <Banner
          icon={ImageOff}
          title={t('backup.unreadable.title', { count: unreadablePhotoCount })}
          message={t('backup.unreadable.message')}
        />
      )}
      <FactList
        facts={[
          {
            key: 'file',
            icon: FileArchive,
            label: joinLabels(t, [contentLabel, formatFileSize(sizeBytes)]),
            description: fileName,
          },
        ]}
      />
    </>
  );
}
