import { defineStrings } from '../define-strings';

export const backupStrings = defineStrings({
  en: {
    recordCount_one: '{{count, number}}\u00A0record',
    recordCount_other: '{{count, number}}\u00A0records',
    photoCount_one: '{{count, number}}\u00A0photo',
    photoCount_other: '{{count, number}}\u00A0photos',
    csv: { file: 'File', captureTime: 'Capture time' },
    row: {
      neverSaved: 'Not saved yet',
      lastSaved: 'Last saved {{date}}',
      newRecordCount_one: '{{count}} new record',
      newRecordCount_other: '{{count}} new records',
    },
    reminder: {
      timePointCompleted: '{{timePoint}} is complete. Keep a copy?',
      manyNewRecords_one: '{{count}} new record. Keep a copy?',
      manyNewRecords_other: '{{count}} new records. Keep a copy?',
      message: 'A backup keeps your photos if this phone is lost or replaced. It is free.',
    },
    history: {
      lastSaved: 'Last saved',
      never: 'Not yet',
      changedSince: 'New or edited since',
      sharedAt: 'Share sheet opened {{time}}',
      shareUnconfirmed: 'The app cannot tell whether the file arrived.',
    },
    save: {
      title: 'Save a backup',
      size: 'One ZIP file, about {{size}}',
      toDirectory: 'Choose where to save',
      share: 'Send with another app',
      another: 'Make another backup',
      overLimit: {
        title: 'Save one residence at a time',
        chooseResidence:
          'Everything together is too large for one file. You can restore the files one after another.',
        splitResidence: 'Move some records to a new residence, then save each residence separately.',
      },
      unsavedPhotos: {
        title_one: '{{count}} unsaved photo will not be included',
        title_other: '{{count}} unsaved photos will not be included',
        message: 'First finish the drafts and photos that are waiting on the Board.',
      },
      notes: {
        title: 'Good to know',
        location: {
          label: 'Keep it somewhere other than this phone',
          description: 'A cloud drive or a computer, for example.',
        },
        computer: {
          label: 'Opens without this app',
          description: 'It holds full-size photos and a list for Excel.',
        },
        password: {
          label: 'It has no password',
          description: 'Anyone who has the file can see your photos.',
        },
      },
    },
    saved: {
      title: 'Backup saved',
      message: 'If you chose a cloud drive, check there that the upload has finished.',
    },
    shared: {
      title: 'Check that the file arrived',
      message: 'The app cannot tell whether it was sent. Look for this file where you sent it.',
    },
    unreadable: {
      title_one: '{{count}} photo could not be included',
      title_other: '{{count}} photos could not be included',
      message:
        'Missing or damaged on this phone. All records and memos are included. Keep any older backup: it may have the photos.',
    },
    restore: {
      title: 'Restore from a backup',
      heading: 'Bring your records back',
      message: 'Choose the ZIP file that you saved from this app, on this phone or another.',
      chooseFile: 'Choose a backup file',
      chooseAnotherFile: 'Choose another file',
      confirm: 'Restore',
      contents: 'In this backup',
      createdAt: 'Made on',
      notes: {
        preview: {
          label: 'You see what will change first',
          description: 'Nothing happens until you confirm.',
        },
        additive: {
          label: 'Only adds what is missing',
          description: 'No record on this phone is overwritten or deleted.',
        },
        repair: {
          label: 'Repairs photos',
          description: 'Photos that could not be loaded come back from the backup.',
        },
      },
    },
    changes: {
      planned: 'What will change',
      applied: 'What changed',
      residences: 'Residences',
      rooms: 'Rooms',
      records: 'Records',
      photos: 'Photos',
      recordLinks: 'Links between records',
      none: { label: 'Nothing to add', description: 'This phone already has what the backup can add.' },
      repairedPhotoCount: {
        label: 'Photos repaired',
        description: 'They could not be loaded on this phone.',
      },
      differingRecordCount: {
        label: 'Records that differ',
        description: 'The version on this phone is kept.',
      },
      overLimitPhotoCount: { label: 'Photos left out', description: 'Their record already has 20 photos.' },
      unreadablePhotoCount: {
        label: 'Photos missing or damaged',
        description: 'Their records show “Photo could not be loaded”.',
      },
    },
    restored: {
      title: 'Backup restored',
      message: 'Your records are ready on this phone.',
      partialMessage: 'Some photos could not be restored. Another backup may have them.',
      viewRecords: 'Go to the Board',
    },
    phase: {
      opening: 'Opening the file',
      checking: 'Checking photos',
      archiving: 'Making the file',
      verifying: 'Checking the file',
      saving: 'Saving the file',
      restoring: 'Restoring photos',
    },
    error: {
      message: '{{advice}} Your records have not changed.',
      limitExceeded: {
        title: 'This backup is too large',
        archiveBytes: 'One backup can be up to {{limit}}.',
        photoCount: 'One backup can hold up to {{limit}} photos.',
        manifestBytes: 'One backup can hold up to {{limit}} of record text.',
      },
      insufficientSpace: {
        title: 'Not enough free storage',
        advice: 'Free up about {{size}} and try again.',
      },
      storageFailed: {
        title: 'Could not write to this phone’s storage',
        advice: 'It may be full. Free up some space and try again.',
      },
      verificationFailed: {
        title: 'The file did not pass its check',
        advice: 'It was not saved. Try again.',
      },
      destinationFailed: {
        title: 'Could not save to that location',
        advice: 'It may be full or offline. Choose another location, and delete any incomplete file there.',
      },
      shareFailed: { title: 'Could not open the share sheet', advice: 'Try again, or choose where to save.' },
      sourceFailed: {
        title: 'Could not read the file',
        advice: 'If it is on a cloud drive, download it first. Check your free storage too.',
      },
      unreadableArchive: {
        title: 'This is not a complete ZIP file',
        advice: 'It may be another kind of file, or its download may have stopped early.',
      },
      notBackup: {
        title: 'This is not a backup from this app',
        advice: 'The ZIP file has no backup.json made by this app. Choose another file.',
      },
      invalidManifest: {
        title: 'The records in this backup are damaged',
        advice: 'The first problem is at {{path}}. Choose another backup.',
      },
      newerFormat: {
        title: 'This backup is from a newer version',
        advice: 'Update the app, then try again.',
      },
      unsafePath: {
        title: 'This file is not safe to restore',
        advice: 'It points to files outside the app’s photos. Choose another backup.',
      },
    },
  },
  ja: {
    recordCount_other: '記録{{count, number}}件',
    photoCount_other: '写真{{count, number}}枚',
    csv: { file: 'ファイル', captureTime: '撮影日時' },
    row: {
      neverSaved: 'まだ保存していません',
      lastSaved: '前回 {{date}}',
      newRecordCount_other: '新規 {{count}}件',
    },
    reminder: {
      timePointCompleted: '{{timePoint}}の記録がそろいました',
      manyNewRecords_other: '新しい記録が{{count}}件あります',
      message: '機種変更や故障に備えて、バックアップを保存しておくと安心です（無料）。',
    },
    history: {
      lastSaved: '前回の保存',
      never: 'なし',
      changedSince: 'その後の追加・変更',
      sharedAt: '{{time}}に共有画面を表示',
      shareUnconfirmed: '届いたかはアプリではわかりません。',
    },
    save: {
      title: 'バックアップを保存',
      size: 'ZIPファイル1つ・約{{size}}',
      toDirectory: '保存先を選ぶ',
      share: 'ほかのアプリで送る',
      another: '続けてバックアップ',
      overLimit: {
        title: '住まいごとに保存してください',
        chooseResidence: '1つのファイルには収まりません。分けて保存したファイルは、順に復元できます。',
        splitResidence: '記録の一部を新しい住まいに移すと、分けて保存できます。',
      },
      unsavedPhotos: {
        title_other: '未保存の写真{{count}}枚は含まれません',
        message: '先に、ホームに残っている下書きや写真を保存してください。',
      },
      notes: {
        title: 'バックアップについて',
        location: { label: 'この端末以外の場所に保管を', description: 'クラウドやパソコンがおすすめです。' },
        computer: {
          label: 'アプリがなくても開けます',
          description: '写真と、Excelで開ける一覧が入っています。',
        },
        password: {
          label: 'パスワードはかかりません',
          description: 'ファイルを受け取った人は写真を見られます。',
        },
      },
    },
    saved: {
      title: 'バックアップを保存しました',
      message: '保存先がクラウドの場合は、\nアップロードの完了をご確認ください。',
    },
    shared: {
      title: '送り先をご確認ください',
      message: 'アプリでは送信を確認できません。\nファイルが届いたかお確かめください。',
    },
    unreadable: {
      title_other: '写真{{count}}枚を含められませんでした',
      message:
        '端末内のファイルが見つからないか、破損しています。記録とメモはすべて含まれています。以前のバックアップに写真が残っていることがあるため、消さずに保管してください。',
    },
    restore: {
      title: 'バックアップから復元',
      heading: '記録をこの端末に戻す',
      message: '保存したZIPファイルを選びます。\n別の端末で作ったものも使えます。',
      chooseFile: 'ファイルを選ぶ',
      chooseAnotherFile: '別のファイルを選ぶ',
      confirm: '復元する',
      contents: 'バックアップの内容',
      createdAt: '作成日時',
      notes: {
        preview: { label: '先に内容を確認できます', description: '確認するまで、何も変更しません。' },
        additive: {
          label: '足りないものだけを追加します',
          description: '今ある記録は上書き・削除しません。',
        },
        repair: { label: '写真を修復します', description: '読み込めない写真をバックアップから戻します。' },
      },
    },
    changes: {
      planned: '復元で変わること',
      applied: '復元の結果',
      residences: '住まい',
      rooms: '部屋',
      records: '記録',
      photos: '写真',
      recordLinks: '記録の関連付け',
      none: { label: '追加するものはありません', description: 'すでに端末に入っています。' },
      repairedPhotoCount: { label: '写真の修復', description: '端末で読み込めなかった写真です。' },
      differingRecordCount: { label: '内容が異なる記録', description: '端末にある内容をそのまま残します。' },
      overLimitPhotoCount: {
        label: '追加できない写真',
        description: '記録の写真が上限の20枚に達しています。',
      },
      unreadablePhotoCount: {
        label: '欠落・破損している写真',
        description: '読み込めない写真として表示されます。',
      },
    },
    restored: {
      title: '復元しました',
      message: 'この端末で記録を見られます。',
      partialMessage: '一部の写真は戻せませんでした。\n別のバックアップもお試しください。',
      viewRecords: 'ホームへ',
    },
    phase: {
      opening: 'ファイルを開いています',
      checking: '写真を確認しています',
      archiving: 'ファイルを作成しています',
      verifying: 'ファイルを検証しています',
      saving: 'ファイルを保存しています',
      restoring: '写真を復元しています',
    },
    error: {
      message: '{{advice}}端末の記録は変わっていません。',
      limitExceeded: {
        title: 'バックアップが大きすぎます',
        archiveBytes: '1つのバックアップは{{limit}}までです。',
        photoCount: '1つのバックアップの写真は{{limit}}枚までです。',
        manifestBytes: '1つのバックアップの文字データは{{limit}}までです。',
      },
      insufficientSpace: {
        title: '空き容量が足りません',
        advice: 'あと約{{size}}空けて、もう一度お試しください。',
      },
      storageFailed: {
        title: '端末に書き込めませんでした',
        advice: '空き容量を増やして、もう一度お試しください。',
      },
      verificationFailed: {
        title: 'ファイルを正しく作成できませんでした',
        advice: '保存はしていません。もう一度お試しください。',
      },
      destinationFailed: {
        title: '選んだ場所に保存できませんでした',
        advice:
          '容量不足かオフラインの可能性があります。別の場所を選び、途中のファイルが残っていれば削除してください。',
      },
      shareFailed: {
        title: '共有画面を開けませんでした',
        advice: 'もう一度試すか、保存先を選んでください。',
      },
      sourceFailed: {
        title: 'ファイルを読み込めませんでした',
        advice: 'クラウド上のファイルは、先にダウンロードしてください。空き容量もご確認ください。',
      },
      unreadableArchive: {
        title: 'ZIPファイルとして開けません',
        advice: '別の種類のファイルか、ダウンロードが途中で止まった可能性があります。',
      },
      notBackup: {
        title: 'このアプリのバックアップではありません',
        advice: 'このアプリのbackup.jsonが入っていません。別のファイルを選んでください。',
      },
      invalidManifest: {
        title: 'バックアップの記録が破損しています',
        advice: '該当箇所は{{path}}です。別のバックアップを選んでください。',
      },
      newerFormat: {
        title: '新しいバージョンのバックアップです',
        advice: 'アプリを更新して、もう一度お試しください。',
      },
      unsafePath: {
        title: '安全に復元できないファイルです',
        advice: 'アプリの写真以外の場所を指しています。別のバックアップを選んでください。',
      },
    },
  },
});
