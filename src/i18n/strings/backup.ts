import { defineStrings } from '../define-strings';

export const backupStrings = defineStrings({ en: {}, ja: {} });
