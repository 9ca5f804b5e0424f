import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { InlineMessage } from '@/components/inline-message';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { TabHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { spacing } from '@/components/theme';
import { countFailedFileDeletions } from '@/database/pending-file-deletions';
import { BackupRows } from '@/features/backup/backup-rows';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { routes } from '@/features/navigation/routes';
import { StoreRequestStatus } from '@/features/purchase/store-request-status';
import { useStoreRequest } from '@/features/purchase/use-store-request';
import { ResidenceList } from '@/features/residence/residence-list';
import { joinLabels } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

import { LanguageRow } from './language-row';
import { PhotoCleanupRow } from './photo-cleanup-row';

const ABOUT_ROWS = [
  { name: 'advice', icon: LifeBuoy },
  { name: 'privacyPolicy', icon: ShieldCheck },
  { name: 'disclaimer', icon: Info },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const request = useStoreRequest();
  const pendingCleanupCount = useDatabaseQuery(['failedFileDeletionCount'], ({ database }) =>
    countFailedFileDeletions(database),
  );

  return (
    <Screen>
      <TabHeader title={t('terms.tab.settings')} />
      <ScreenBody>
        <ResidenceList />

        <SectionLabel label={t('settings.section.data')} />
        <ListGroup>
          <BackupRows />
          <PhotoCleanupRow pendingCount={pendingCleanupCount} />
        </ListGroup>
        {pendingCleanupCount > 0 && <InlineMessage type="hint" message={t('settings.cleanup.hint')} />}

        <SectionLabel label={t('settings.section.app')} />
        <ListGroup>
          <LanguageRow />
          <ListRow
            type="action"
            icon={ShoppingBag}
            label={t('purchase.restore')}
            isBusy={request.activeAction !== null}
            onPress={() => request.startRequest('restore')}
          />
        </ListGroup>
        <StoreRequestStatus request={request} />

        <SectionLabel label={t('settings.section.about')} />
        <ListGroup>
          {ABOUT_ROWS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              label={t(`settings.${name}`)}
              onPress={() => router.navigate(routes[name]())}
            />
          ))}
        </ListGroup>
        <AppText variant="caption" color="textSecondary" isCentered style={styles.version}>
          {joinLabels(t, [t('terms.appName'), t('settings.version', { version: system.getAppVersion() })])}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginVertical: spacing.sm } });
