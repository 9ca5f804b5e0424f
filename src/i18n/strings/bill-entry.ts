import { defineStrings } from '../define-strings';

export const billEntryStrings = defineStrings({ en: {}, ja: {} });
