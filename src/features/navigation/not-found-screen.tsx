import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';

import { useInitialRoute } from './use-initial-route';

/** For an unknown URL, or a route whose record, room or photo was deleted. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const initialRoute = useInitialRoute();
  return (
    <Screen>
      <ScreenHeader title="" />
      <ScreenBody>
        <EmptyState icon={SearchX} title={t('common.notFound.title')} message={t('common.notFound.message')}>
          <Button label={t('common.notFound.action')} onPress={() => router.dismissTo(initialRoute)} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
