import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { OptionSheet } from '@/components/option-sheet';
import { useFeedback } from '@/components/use-feedback';
import { setSetting } from '@/database/settings';
import { runInTransaction } from '@/database/transaction';
import { LANGUAGES, type Language } from '@/domain/language';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services-context';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  const services = useServices();
  const { showSaveError } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(selectedLanguage: Language): void {
    runInTransaction(services, (transaction) => setSetting(transaction, 'language', selectedLanguage)).match(
      () => void i18n.changeLanguage(selectedLanguage),
      showSaveError,
    );
  }

  return (
    <View>
      <ListRow
        icon={Languages}
        label={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={selectLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
