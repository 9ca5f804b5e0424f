import { defineStrings } from '../define-strings';

export const recoveryStrings = defineStrings({ en: {}, ja: {} });
