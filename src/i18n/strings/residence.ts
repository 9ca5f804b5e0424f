import { defineStrings } from '../define-strings';

export const residenceStrings = defineStrings({ en: {}, ja: {} });
