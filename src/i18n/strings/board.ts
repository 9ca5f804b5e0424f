import { defineStrings } from '../define-strings';

export const boardStrings = defineStrings({ en: {}, ja: {} });
