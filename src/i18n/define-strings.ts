/** Japanese has one plural form, so it has the English keys except those that end in `_one`. */
type JapaneseStrings<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : JapaneseStrings<English[Key]>;
};

/** Makes a missing or an extra Japanese key a compile error. */
export function defineStrings<const English>(strings: {
  en: English;
  ja: NoInfer<JapaneseStrings<English>>;
}): { en: English; ja: JapaneseStrings<English> } {
  return strings;
}
