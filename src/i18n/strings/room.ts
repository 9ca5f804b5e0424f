import { defineStrings } from '../define-strings';

export const roomStrings = defineStrings({ en: {}, ja: {} });
