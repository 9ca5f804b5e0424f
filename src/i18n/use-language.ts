import { useTranslation } from 'react-i18next';

import { getDefaultLanguage, type Language } from '@/domain/language';

export function useLanguage(): Language {
  return getDefaultLanguage(useTranslation().i18n.language);
}
