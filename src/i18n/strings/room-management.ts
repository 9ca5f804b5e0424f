import { defineStrings } from '../define-strings';

export const roomManagementStrings = defineStrings({ en: {}, ja: {} });
