import { defineStrings } from '../define-strings';

export const settingsStrings = defineStrings({
  en: {
    section: { data: 'Your data', app: 'App', about: 'About' },
    cleanup: {
      label: 'Retry photo cleanup',
      pendingCount_one: '{{count}} pending',
      pendingCount_other: '{{count}} pending',
      nonePending: 'None pending',
      hint: 'The files of some deleted photos are still on this phone. Your records are not affected.',
      succeeded: 'Cleanup complete',
      failed: 'Some files could not be deleted',
    },
    language: 'Language',

    advice: 'Where to get advice',
    privacyPolicy: 'Privacy policy',
    disclaimer: 'Disclaimer',
    version: 'Version {{version}}',
  },
  ja: {
    section: { data: 'データ', app: 'アプリ', about: 'このアプリについて' },
    cleanup: {
      label: '写真の削除を再試行',
      pendingCount_other: '未完了 {{count}}件',
      nonePending: '未完了なし',
      hint: '削除した写真のファイルが端末に残っています。記録への影響はありません。',
      succeeded: '削除が完了しました',
      failed: '一部を削除できませんでした',
    },
    language: '言語',

    advice: '相談窓口',
    privacyPolicy: 'プライバシーポリシー',
    disclaimer: '免責事項',
    version: 'バージョン {{version}}',
  },
});
