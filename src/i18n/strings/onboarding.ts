import { defineStrings } from '../define-strings';

export const onboardingStrings = defineStrings({
  en: {
    headline: 'Record it at move-in.\nShow it at move-out.',
    description: 'Photos and memos, room by room.\nNo account. It all stays on your phone.',
    start: 'Get started',
    restore: 'Restore from a backup',
  },
  ja: {
    headline: '入居の日の状態を、\n退去の日まで残す。',
    description: '部屋ごとに写真とメモで記録します。\nアカウントは不要。記録は端末に保存します。',
    start: 'はじめる',
    restore: 'バックアップから復元',
  },
});
