import { defineStrings } from '../define-strings';

export const adviceStrings = defineStrings({ en: {}, ja: {} });
