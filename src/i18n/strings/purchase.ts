import { defineStrings } from '../define-strings';

export const purchaseStrings = defineStrings({ en: {}, ja: {} });
