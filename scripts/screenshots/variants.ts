import { LANGUAGES, type Language } from '@/domain/language';

type Phone = { width: number; height: number; insets: { top: number; bottom: number } };

export type Variant = {
  /** For example `ja-390-light` or `en-390-large`. */
  name: string;
  language: Language;
  phone: Phone;
  colorScheme: 'light' | 'dark';
  fontScale: number;
};

const STANDARD_PHONE: Phone = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

const PHONES: Phone[] = [
  STANDARD_PHONE,
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];

export const VARIANTS = LANGUAGES.flatMap((language): Variant[] => [
  ...PHONES.flatMap((phone) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${language}-${phone.width}-${colorScheme}`,
      language,
      phone,
      colorScheme,
      fontScale: 1,
    })),
  ),
  { name: `${language}-390-large`, language, phone: STANDARD_PHONE, colorScheme: 'light', fontScale: 2 },
]);
