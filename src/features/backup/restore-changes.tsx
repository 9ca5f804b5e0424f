import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareStack from 'lucide-react-native/icons/square-stack';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasChanges, type RestoreSummary } from '@/backup/restore-backup';
import { SectionLabel } from '@/components/section-label';
import { formatNumber } from '@/i18n/formatters';

import { FactList, type Fact } from './fact-list';
import { TaskHeading } from './task-heading';

const ADDITIONS = [
  { key: 'residences', icon: House },
  { key: 'rooms', icon: DoorOpen },
  { key: 'records', icon: NotebookText },
  { key: 'photos', icon: Images },
  { key: 'recordLinks', icon: Link },
] as const;

const SPECIAL_CASES = [
  { key: 'repairedPhotoCount', icon: Wrench },
  { key: 'differingRecordCount', icon: ShieldCheck },
  { key: 'overLimitPhotoCount', icon: SquareStack },
  { key: 'unreadablePhotoCount', icon: ImageOff },
] as const;

/** The non-zero counts of a restore, before it (`planned`) or after it (`applied`). */
export function RestoreChanges({
  summary,
  stage,
}: {
  summary: RestoreSummary;
  stage: 'planned' | 'applied';
}): ReactElement {
  const { t } = useTranslation();
  const additionFacts: Fact[] = ADDITIONS.filter(({ key }) => summary.addedCounts[key] > 0).map(
    ({ key, icon }) => ({
      key,
      icon,
      label: t(`backup.changes.${key}`),
      value: `+${formatNumber(summary.addedCounts[key])}`,
    }),
  );
  const specialCaseFacts: Fact[] = SPECIAL_CASES.filter(({ key }) => summary[key] > 0).map(
    ({ key, icon }) => ({
      key,
      icon,
      label: t(`backup.changes.${key}.label`),
      description: t(`backup.changes.${key}.description`),
      value: formatNumber(summary[key]),
    }),
  );
  const noChangeFact: Fact = {
    key: 'none',
    icon: Check,
    label: t('backup.changes.none.label'),
    description: t('backup.changes.none.description'),
  };
  return (
    <>
      <SectionLabel label={t(`backup.changes.${stage}`)} />
      <FactList
        facts={
          hasChanges(summary) ? [...specialCaseFacts, ...additionFacts] : [noChangeFact, ...specialCaseFacts]
        }
      />
    </>
  );
}

export function RestoreOutcome({ summary }: { summary: RestoreSummary }): ReactElement {
  const { t } = useTranslation();
  const messageKey =
    summary.unreadablePhotoCount > 0 ? 'backup.restored.partialMessage' : 'backup.restored.message';
  return (
    <>
      <TaskHeading type="success" icon={Check} title={t('backup.restored.title')} message={t(messageKey)} />
      <RestoreChanges summary={summary} stage="applied" />
    </>
  );
}
