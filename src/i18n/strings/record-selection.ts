import { defineStrings } from '../define-strings';

export const recordSelectionStrings = defineStrings({
  en: {
    start: 'Select records',
    prompt: 'Tap records to select',
    selectedCount_one: '{{count}} selected',
    selectedCount_other: '{{count}} selected',
    move: 'Move',
    moveTitle_one: 'Move {{count}} record to',
    moveTitle_other: 'Move {{count}} records to',
    unchanged: 'No change',
    roomRequired: 'Choose a room in that residence.',
    confirmMove: 'Move here',
    unlinkTitle_one: 'Move and remove {{count}} link?',
    unlinkTitle_other: 'Move and remove {{count}} links?',
    unlinkMessage:
      'Records can be linked only in the same room, at different time points. All records and photos are kept.',
    moved_one: 'Moved {{count}} record',
    moved_other: 'Moved {{count}} records',
    moveFailed: 'Could not move. Try again.',
    deleteTitle_one: 'Delete {{count}} record?',
    deleteTitle_other: 'Delete {{count}} records?',
    deleteMessage: 'The photos in the app are deleted too. This cannot be undone.',
    deleteLinkedMessage:
      'The photos in the app are deleted too. Linked records are kept, but the links are removed. This cannot be undone.',
    deleted_one: 'Deleted {{count}} record',
    deleted_other: 'Deleted {{count}} records',
  },
  ja: {
    start: '記録を選択',
    prompt: '記録をタップして選択',
    selectedCount_other: '{{count}}件を選択中',
    move: '移動',
    moveTitle_other: '{{count}}件の移動先',
    unchanged: '変更しない',
    roomRequired: '移動先の部屋を選んでください。',
    confirmMove: 'ここへ移動',
    unlinkTitle_other: '関連付けを{{count}}件解除して移動しますか？',
    unlinkMessage: '関連付けできるのは、同じ部屋で時点が異なる記録だけです。記録と写真はすべて残ります。',
    moved_other: '{{count}}件を移動しました',
    moveFailed: '移動できませんでした',
    deleteTitle_other: '{{count}}件の記録を削除しますか？',
    deleteMessage: 'アプリ内の写真も削除されます。この操作は取り消せません。',
    deleteLinkedMessage:
      'アプリ内の写真も削除されます。関連する記録は残りますが、関連付けは解除されます。この操作は取り消せません。',
    deleted_other: '{{count}}件を削除しました',
  },
});
