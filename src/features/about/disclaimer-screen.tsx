import Clock from 'lucide-react-native/icons/clock';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';

import { IconList } from './icon-list';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('advice.disclaimerTitle')} />
      <ScreenBody>
        <Card>
          <AppText variant="bodyStrong">{t('terms.disclaimer')}</AppText>
        </Card>
        <IconList
          items={[
            { icon: ReceiptJapaneseYen, text: t('advice.disclaimerNotes.amounts') },
            { icon: Clock, text: t('advice.disclaimerNotes.times') },
            { icon: Smartphone, text: t('advice.disclaimerNotes.storage') },
          ]}
        />
      </ScreenBody>
    </Screen>
  );
}
