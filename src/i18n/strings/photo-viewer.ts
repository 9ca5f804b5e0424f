import { defineStrings } from '../define-strings';

export const photoViewerStrings = defineStrings({ en: {}, ja: {} });
