import { defineStrings } from '../define-strings';

export const recordSelectionStrings = defineStrings({ en: {}, ja: {} });
