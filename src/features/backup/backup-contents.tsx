import FileArchive from 'lucide-react-native/icons/file-archive';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Manifest } from '@/backup/manifest';
import { SectionLabel } from '@/components/section-label';
import { listResidenceContents } from '@/domain/data-set';
import { useLanguage } from '@/i18n/use-language';

import { formatTimestamp, getContentLabel } from './backup-labels';
import { FactList } from './fact-list';

/** When the backup was made, and its residences. */
export function BackupContents({ manifest }: { manifest: Manifest }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dateFact = {
    key: 'createdAt',
    icon: FileArchive,
    label: t('backup.restore.createdAt'),
    value: formatTimestamp(manifest.createdAt, language),
  };
  const residenceFacts = listResidenceContents(manifest).map(({ residence, recordCount, photos }) => ({
    key: residence.id,
    icon: House,
    label: residence.name,
    description: getContentLabel(t, { recordCount, photoCount: photos.length }),
  }));
  return (
    <>
      <SectionLabel label={t('backup.restore.contents')} />
      <FactList facts={[dateFact, ...residenceFacts]} />
    </>
  );
}
