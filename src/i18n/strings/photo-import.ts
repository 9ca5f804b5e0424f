import { defineStrings } from '../define-strings';

export const photoImportStrings = defineStrings({ en: {}, ja: {} });
