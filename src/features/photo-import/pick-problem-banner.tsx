import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useServices } from '@/services/services-context';

import type { PickProblem } from './pick-messages';

export function PickProblemBanner({
  problem,
  onDismiss,
}: {
  problem: PickProblem;
  onDismiss(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const settingsAction = { label: t('common.openSettings'), onPress: () => void system.openAppSettings() };
  return (
    <Banner
      type={problem.isPermissionDenied ? 'notice' : 'error'}
      title={problem.title}
      message={problem.message}
      actions={problem.isPermissionDenied ? [settingsAction] : []}
      onDismiss={onDismiss}
    />
  );
}
