import { defineStrings } from '../define-strings';

export const ledgerStrings = defineStrings({ en: {}, ja: {} });
