import { defineStrings } from '../define-strings';

export const draftsStrings = defineStrings({ en: {}, ja: {} });
