import { defineStrings } from '../define-strings';

export const recoveryStrings = defineStrings({
  en: {
    title: 'Your records could not be opened',
    cause: {
      databaseDamaged: 'The file that holds them could not be read. Nothing has been deleted.',
      migrationFailed:
        'They could not be updated for this version of the app. Nothing has been deleted. Check your free storage and try again.',
      databaseNewer:
        'They were saved by a newer version of the app. Nothing has been deleted. Update the app.',
    },
    retryFailed: 'They still could not be opened.',
    options: 'If trying again does not help',
    rawData: {
      label: 'Save the raw data',
      description: 'Copies all your photos and the records file, as they are, to a location that you choose.',
      saved: 'Raw data saved',
    },
    setAside: {
      title: 'Data that could not be opened',
      description: 'Copies every photo on this phone, also those taken after the backup that you restored.',
    },
    restoreDescription: 'Starts again from a backup that you saved earlier.',
    keepInstalled: 'Do not delete the app: that would also delete your photos.',
    details: 'Details: {{details}}',
    confirm: {
      title: 'Only the records in this backup will be shown',
      message:
        'The data that could not be opened is set aside on this phone, not deleted. To get the photos that you took after this backup, save the raw data: go back now, or open “Save a backup” in Settings later.',
      action: 'Restore this backup',
    },
  },
  ja: {
    title: '記録を開けませんでした',
    cause: {
      databaseDamaged: '保存ファイルを読み込めません。\nデータは削除していません。',
      migrationFailed:
        '記録の更新を完了できませんでした。\nデータは削除していません。\n端末の空き容量をご確認ください。',
      databaseNewer:
        '新しいバージョンで保存された記録です。\nデータは削除していません。\nアプリを更新してください。',
    },
    retryFailed: 'もう一度試しましたが開けませんでした。',
    options: '何度試しても開けないとき',
    rawData: {
      label: 'データをそのまま保存',
      description: '写真と記録を選んだ場所にコピーします。',
      saved: 'データを保存しました',
    },
    setAside: {
      title: '開けなかったデータ',
      description: '復元したバックアップより後に撮った写真も含めて、端末内の写真をすべてコピーします。',
    },
    restoreDescription: '保存した時点の記録から再開します。',
    keepInstalled: '写真が消えるため、アプリは削除しないでください。',
    details: '詳細：{{details}}',
    confirm: {
      title: 'この内容だけが表示されます',
      message:
        '開けなかったデータは削除せず、端末内に別に残します。このバックアップより後に撮った写真は「データをそのまま保存」で取り出せます。復元後は、設定の「バックアップを保存」から行えます。',
      action: 'この内容で復元',
    },
  },
});
