import { defineStrings } from '../define-strings';

export const privacyPolicyStrings = defineStrings({ en: {}, ja: {} });
