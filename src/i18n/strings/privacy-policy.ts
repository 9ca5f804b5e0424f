import { defineStrings } from '../define-strings';

export const privacyPolicyStrings = defineStrings({
  en: {
    title: 'Privacy policy',
    translationNote: 'This is a translation. The Japanese text is the original.',

    summary:
      'Rental Photo Log keeps your records on your phone. It has no account, no advertising and no analytics, and it sends none of your records or photos to the developer or to anyone else.',
    section: {
      storedData: {
        title: 'What the app stores',
        body: 'The names and dates of your residences, room names, records (memos, amounts and the like), photos with their capture times and circles, unsaved drafts, settings and whether you have bought the PDF export. All of it is stored in the app’s own area on this phone, and is used only to show your records and to make the PDFs and backups that you ask for.',
      },
      photos: {
        title: 'Camera and photos',
        body: 'The camera is used only while a capture screen is open. From your photo library the app receives only the photos that you choose. It keeps a resized copy of each photo and its capture time. It does not use or export location data, and the copies that it keeps carry none. The temporary copy of a photo that you choose is deleted after the import or, if that is interrupted, the next time the app starts. It does not use the microphone.',
      },
      network: {
        title: 'Network use and purchases',
        body: 'The app connects only to the App Store or Google Play, to show the price, make a purchase, and check or restore it. Apple or Google handles the payment under its own privacy policy. The app never receives your payment details.',
      },
      sharing: {
        title: 'What you share',
        body: 'A PDF, a photo or a backup leaves the app only when you share or save it, and goes only where you choose. These files are not encrypted, so anyone who has one can read it. The app’s temporary copies of them are kept for a day after you last share them, and removed the next time the app starts.',
      },
      systemBackup: {
        title: 'Your phone’s own backups',
        body: 'On iPhone, if you have turned on iCloud Backup or back up to a computer, that backup includes the app’s data. On Android, the app’s data is left out of cloud backup, and is included in a direct transfer to a new phone on Android 12 or later.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Deleting a record or a residence also deletes the app’s copies of its photos, unless another record uses them. A deletion that fails is tried again at launch and from Settings. Removing the app deletes all of its data from the phone. Your photo library, and files that you have shared or saved elsewhere, are not affected.',
      },
      changes: {
        title: 'Changes to this policy',
        body: 'If this policy changes, the new text is shown here after you update the app.',
      },
      contact: {
        title: 'Contact',
        body: 'Please use the contact details on the app’s page in the App Store or Google Play. The developer holds none of your data, and so cannot view, disclose or recover it.',
      },
    },
  },
  ja: {
    title: 'プライバシーポリシー',
    translationNote: '日本語の文面が原文です。',

    summary:
      '入退去フォトログ（以下「本アプリ」）は、記録をお使いの端末に保存します。アカウント登録、広告、利用状況の解析はなく、記録や写真を開発者や第三者に送信することはありません。',
    section: {
      storedData: {
        title: '保存する情報',
        body: '住まいの名前と日付、部屋の名前、記録（メモ、金額など）、写真とその撮影日時・印、保存前の下書き、設定、PDF出力の購入状態を保存します。これらは端末内の本アプリ専用の領域に保存され、記録の表示と、ご自身の操作によるPDFやバックアップの作成にのみ使われます。',
      },
      photos: {
        title: 'カメラと写真',
        body: 'カメラは撮影画面を開いている間だけ使用します。写真ライブラリからは、ご自身が選んだ写真だけを受け取ります。本アプリは、写真を縮小したコピーと撮影日時を保存します。位置情報の利用や書き出しは行わず、保存するコピーにも位置情報は含まれません。選んだ写真の一時的なコピーは、取り込みのあと（中断した場合は次回の起動時）に削除されます。マイクは使用しません。',
      },
      network: {
        title: '通信と購入',
        body: '本アプリが通信するのは、価格の表示、購入、購入の確認・復元のためにApp StoreまたはGoogle Playに接続するときだけです。決済はAppleまたはGoogleが各社のプライバシーポリシーに従って処理し、本アプリが支払い情報を受け取ることはありません。',
      },
      sharing: {
        title: '共有する情報',
        body: 'PDF、写真、バックアップが本アプリの外に出るのは、ご自身が共有または保存したときだけで、送り先もご自身が選んだ先に限られます。これらのファイルは暗号化されていないため、受け取った人は内容を読めます。本アプリ内の一時的なコピーは、最後に共有してから1日が過ぎたあと、本アプリを起動し直したときに削除されます。',
      },
      systemBackup: {
        title: '端末のバックアップ機能',
        body: 'iPhoneでは、iCloudバックアップやパソコンへのバックアップを利用している場合、そのバックアップに本アプリのデータが含まれます。Androidでは、本アプリのデータはクラウドバックアップの対象外です。Android 12以降の端末間の直接移行には含まれます。',
      },
      deletion: {
        title: 'データの削除',
        body: '記録や住まいを削除すると、ほかの記録で使われていない写真のコピーも削除されます。削除に失敗した場合は、起動時と設定画面から再試行します。本アプリを削除すると、端末内の本アプリのデータはすべて消去されます。写真ライブラリの写真や、共有・保存済みのファイルには影響しません。',
      },
      changes: {
        title: '本ポリシーの変更',
        body: '内容を変更する場合は、本アプリの更新後、この画面に新しい内容を表示します。',
      },
      contact: {
        title: 'お問い合わせ',
        body: 'App StoreまたはGoogle Playの本アプリのページに記載の連絡先までご連絡ください。開発者はお客様のデータを保有していないため、閲覧・開示・復元はできません。',
      },
    },
  },
});
