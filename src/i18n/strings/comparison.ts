import { defineStrings } from '../define-strings';

export const comparisonStrings = defineStrings({ en: {}, ja: {} });
