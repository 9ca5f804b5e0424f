import { defineStrings } from '../define-strings';

export const draftsStrings = defineStrings({
  en: {
    restored: 'Your unsaved draft is back',
    startOver: 'Start over',
    roomDeleted: 'A room in this draft was deleted. Check the room before you save.',
    storageFailed:
      'Could not keep a draft. Your phone’s storage may be full. Free up some space before you leave.',
    waitForPhotos: 'Some photos are not added yet. Save once they are.',
    leave: {
      title: 'Leave without saving?',
      message: 'You can keep a draft and finish it later.',
      keep: 'Keep draft',
    },
    discard: {
      title: 'Discard this draft?',
      message: 'Your saved records stay as they are.',
      cameraWarning_one:
        'Discarding deletes {{count}} photo that you took here. It is not in your photo library.',
      cameraWarning_other:
        'Discarding deletes {{count}} photos that you took here. They are not in your photo library.',
    },
    card: {
      newRecord: 'Continue your record',
      editedRecord: 'Continue editing',
      bill: 'Continue your bill',
      photoImport: 'Continue filing photos',
      discard: 'Discard: {{draft}}',
    },
    photos: {
      photo: 'Photo {{number}}',
      remove: 'Remove photo {{number}}',
      replace: 'Replace photo {{number}}',
      pending: 'Photo being added',
      importing: 'Adding photos',
      limitReached:
        'A record holds up to {{maxCount}} photos. Remove one, or put the rest in another record.',
      unreadableHint:
        'You can replace it with a photo from your library, or remove it. Restoring a backup that has it brings it back.',
      replaceAction: 'Replace',
      removeAction: 'Remove',
      deleteTitle: 'Delete this photo?',
      deleteMessage: 'You took it here, so it is not in your photo library.',
    },
  },
  ja: {
    restored: '下書きの続きです',
    startOver: '最初からやり直す',
    roomDeleted: 'この下書きの部屋は削除されています。保存する前に部屋を確認してください。',
    storageFailed: '下書きを残せません。端末の空き容量を増やしてから画面を閉じてください。',
    waitForPhotos: '追加が終わっていない写真があります。終わってから保存してください。',
    leave: {
      title: '保存せずに閉じますか？',
      message: '下書きに残すと、あとで続きを入力できます。',
      keep: '下書きに残す',
    },
    discard: {
      title: '下書きを破棄しますか？',
      message: '保存済みの記録は変わりません。',
      cameraWarning_other:
        '破棄すると、ここで撮った写真{{count}}枚も削除されます。写真ライブラリには残っていません。',
    },
    card: {
      newRecord: '記録の下書きを続ける',
      editedRecord: '記録の編集を続ける',
      bill: '請求書の入力を続ける',
      photoImport: '写真の振り分けを続ける',
      discard: '破棄：{{draft}}',
    },
    photos: {
      photo: '写真{{number}}',
      remove: '写真{{number}}を削除',
      replace: '写真{{number}}を差し替える',
      pending: '追加中の写真',
      importing: '写真を追加しています',
      limitReached:
        '写真は1件の記録に{{maxCount}}枚までです。どれかを削除するか、別の記録に追加してください。',
      unreadableHint:
        'ライブラリの写真に差し替えるか、削除できます。この写真を含むバックアップから復元すると元に戻ります。',
      replaceAction: '差し替える',
      removeAction: '削除',
      deleteTitle: 'この写真を削除しますか？',
      deleteMessage: 'ここで撮った写真は、写真ライブラリには残っていません。',
    },
  },
});
