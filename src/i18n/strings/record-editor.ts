import { defineStrings } from '../define-strings';

export const recordEditorStrings = defineStrings({ en: {}, ja: {} });
