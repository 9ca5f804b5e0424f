import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { InlineMessage } from '@/components/inline-message';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { spacing } from '@/components/theme';
import { LANGUAGES } from '@/domain/language';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useLanguage } from '@/i18n/use-language';

const SECTIONS = [
  'storedData',
  'photos',
  'network',
  'sharing',
  'systemBackup',
  'deletion',
  'changes',
  'contact',
] as const;

/** The Japanese text is the original, so English users can switch to it. */
export function PrivacyPolicyScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const appLanguage = useLanguage();
  const [policyLanguage, setPolicyLanguage] = useState(appLanguage);
  const translatePolicy = i18n.getFixedT(policyLanguage);
  return (
    <Screen>
      <ScreenHeader title={t('privacyPolicy.title')} />
      <ScreenBody>
        {appLanguage !== 'ja' && (
          <>
            <SegmentedControl
              label={t('privacyPolicy.title')}
              segments={LANGUAGES.map((language) => ({
                value: language,
                label: LANGUAGE_NAMES[language],
              }))}
              value={policyLanguage}
              onChange={setPolicyLanguage}
            />
            <InlineMessage type="hint" message={translatePolicy('privacyPolicy.translationNote')} />
          </>
        )}
        <Card>
          <AppText variant="bodyStrong">{translatePolicy('privacyPolicy.summary')}</AppText>
        </Card>
        {SECTIONS.map((section) => (
          <View key={section} style={styles.section}>
            <AppText role="heading" variant="heading">
              {translatePolicy(`privacyPolicy.section.${section}.title`)}
            </AppText>
            <AppText color="textSecondary" selectable>
              {translatePolicy(`privacyPolicy.section.${section}.body`)}
            </AppText>
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
