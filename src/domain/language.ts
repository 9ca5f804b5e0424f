export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export function getDefaultLanguage(deviceLanguageCode: string | null): Language {
  return deviceLanguageCode === 'ja' ? 'ja' : 'en';
}
