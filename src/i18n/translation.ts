import type { Language } from '@/domain/language';

import { adviceStrings } from './strings/advice';
import { backupStrings } from './strings/backup';
import { billEntryStrings } from './strings/bill-entry';
import { boardStrings } from './strings/board';
import { captureStrings } from './strings/capture';
import { commonStrings } from './strings/common';
import { comparisonStrings } from './strings/comparison';
import { draftsStrings } from './strings/drafts';
import { exportStrings } from './strings/export';
import { ledgerStrings } from './strings/ledger';
import { onboardingStrings } from './strings/onboarding';
import { photoImportStrings } from './strings/photo-import';
import { photoViewerStrings } from './strings/photo-viewer';
import { privacyPolicyStrings } from './strings/privacy-policy';
import { purchaseStrings } from './strings/purchase';
import { recordEditorStrings } from './strings/record-editor';
import { recordSelectionStrings } from './strings/record-selection';
import { recoveryStrings } from './strings/recovery';
import { reportStrings } from './strings/report';
import { residenceStrings } from './strings/residence';
import { roomStrings } from './strings/room';
import { roomManagementStrings } from './strings/room-management';
import { settingsStrings } from './strings/settings';
import { termsStrings } from './strings/terms';

const stringsByArea = {
  advice: adviceStrings,
  backup: backupStrings,
  billEntry: billEntryStrings,
  board: boardStrings,
  capture: captureStrings,
  common: commonStrings,
  comparison: comparisonStrings,
  drafts: draftsStrings,
  export: exportStrings,
  ledger: ledgerStrings,
  onboarding: onboardingStrings,
  photoImport: photoImportStrings,
  photoViewer: photoViewerStrings,
  privacyPolicy: privacyPolicyStrings,
  purchase: purchaseStrings,
  recordEditor: recordEditorStrings,
  recordSelection: recordSelectionStrings,
  recovery: recoveryStrings,
  report: reportStrings,
  residence: residenceStrings,
  room: roomStrings,
  roomManagement: roomManagementStrings,
  settings: settingsStrings,
  terms: termsStrings,
};

export type Translation<SomeLanguage extends Language> = {
  [Area in keyof typeof stringsByArea]: (typeof stringsByArea)[Area][SomeLanguage];
};

export function getTranslation<SomeLanguage extends Language>(
  language: SomeLanguage,
): Translation<SomeLanguage> {
  const entries = Object.entries(stringsByArea).map(([area, strings]) => [area, strings[language]]);
  return Object.fromEntries(entries) as Translation<SomeLanguage>;
}
