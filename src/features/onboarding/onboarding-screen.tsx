import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { InlineMessage } from '@/components/inline-message';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { TextField } from '@/components/text-field';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/components/theme';
import { MAX_RESIDENCE_NAME_LENGTH } from '@/domain/residence';
import { parseResidenceName } from '@/domain/residence-fields';
import { useNameForm } from '@/features/data/use-name-form';
import { routes } from '@/features/navigation/routes';
import { createResidence } from '@/features/residence/residence-commands';
import { useServices } from '@/services/services-context';

import { OnboardingPhotos } from './onboarding-photos';

/** The root stack replaces this screen with the Board as soon as a residence exists. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const nameInputRef = useRef<TextInput>(null);
  const { nameField, submitName } = useNameForm('', (typedName) =>
    parseResidenceName(typedName)
      .andThen((name) => createResidence(services, { name, moveInDate: null, moveOutDate: null }))
      .andTee(() => Keyboard.dismiss())
      // Focus scrolls the field and its error into view.
      .orTee(() => nameInputRef.current?.focus()),
  );

  return (
    <Screen>
      <ScreenBody
        contentStyle={styles.content}
        footer={
          <View style={styles.buttons}>
            <Button label={t('onboarding.start')} onPress={submitName} />
            <Button
              label={t('onboarding.restore')}
              variant="plain"
              onPress={() => router.navigate(routes.restore())}
            />
          </View>
        }
      >
        <OnboardingPhotos />
        <View style={styles.introduction}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('onboarding.headline')}
          </AppText>
          <AppText color="textSecondary">{t('onboarding.description')}</AppText>
        </View>
        <TextField
          ref={nameInputRef}
          label={t('residence.name')}
          {...nameField}
          placeholder={t('residence.namePlaceholder')}
          lengthLimit={MAX_RESIDENCE_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={submitName}
        />
        <InlineMessage type="hint" message={t('terms.disclaimer')} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  introduction: { gap: spacing.sm, marginTop: spacing.sm },
  buttons: { gap: spacing.xs, paddingHorizontal: spacing.sm, marginBottom: -spacing.sm },
});
