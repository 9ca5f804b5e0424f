import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { InlineMessage } from '@/components/inline-message';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { spacing } from '@/components/theme';
import { useServices } from '@/services/services-context';

import { IconList } from './icon-list';

// The release checklist in docs/release.md rechecks these numbers.
const ADVICE_DESKS = [
  { key: 'consumerHotline', phoneNumber: '188' },
  { key: 'legalSupport', phoneNumber: '0570-078374' },
  { key: 'multilingual', phoneNumber: '0570-078377' },
] as const;

export function AdviceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('advice.title')} />
      <ScreenBody>
        <AppText color="textSecondary" style={styles.intro}>
          {t('advice.intro')}
        </AppText>
        {ADVICE_DESKS.map((desk) => (
          <DeskCard key={desk.key} desk={desk} />
        ))}
        <InlineMessage type="hint" message={t('advice.callCharges')} />
        <SectionLabel label={t('advice.checklistTitle')} />
        <IconList
          items={[
            { icon: FileText, text: t('advice.checklist.lease') },
            { icon: ReceiptJapaneseYen, text: t('advice.checklist.bill') },
            { icon: Images, text: t('advice.checklist.records') },
          ]}
        />
      </ScreenBody>
    </Screen>
  );
}

function DeskCard({ desk: { key, phoneNumber } }: { desk: (typeof ADVICE_DESKS)[number] }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const name = t(`advice.desk.${key}.name`);
  return (
    <Card>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`advice.desk.${key}.note`)}
        </AppText>
      </View>
      <Button
        label={phoneNumber}
        accessibilityLabel={t('advice.call', { name, phoneNumber })}
        icon={Phone}
        variant="secondary"
        onPress={() => system.dialPhoneNumber(phoneNumber).catch(() => setHasCallFailed(true))}
      />
      {hasCallFailed && <InlineMessage type="error" message={t('advice.callFailed', { phoneNumber })} />}
    </Card>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: spacing.xs } });
