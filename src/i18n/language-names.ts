import type { Language } from '@/domain/language';

/** Each language is named in itself, whatever the app's language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English' };
