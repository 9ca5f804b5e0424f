import { defineStrings } from '../define-strings';

export const purchaseStrings = defineStrings({
  en: {
    purchase: 'Purchase',
    purchaseWithPrice: 'Purchase · {{price}}',
    restore: 'Restore purchase',
    waitingForStore: 'Waiting for the store',
    waitingForStoreHint: 'If you cancel and the payment still goes through, PDF export unlocks by itself.',
    prompt: {
      title: 'Unlock PDF export',
      message: 'Making a PDF needs a one-time purchase. There is no subscription, and recording stays free.',
    },
    pending: {
      title: 'Waiting for payment or approval',
      message: 'PDF export unlocks by itself once the store confirms it. You can keep using the app.',
    },
    outcome: {
      purchased: 'PDF export unlocked',
      restored: 'Purchase restored',
      pending: 'Payment pending',
      notFound: 'No purchase found',
    },
    failure: {
      cancelled: 'Purchase cancelled',
      restoreCancelled: 'Restore cancelled',
      failed: 'Purchase failed',
      restoreFailed: 'Could not restore',
      unreachable: 'Store unreachable',
      productUnavailable: 'Not available now',
      databaseFailed: 'Could not save',
    },
    hint: {
      notFound: 'This store account has no purchase. Check that it is the account you bought with.',
      failed: 'The purchase did not go through. Check your payment method in the store and try again.',
      restoreFailed: 'The store could not check your purchases. Try again in a moment.',
      unreachable: 'The store could not be reached. Check your connection and try again.',
      productUnavailable: 'The store is not offering PDF export right now. Try again later.',
      databaseFailed: 'Your purchase is safe with the store. Free up some space, then tap Restore purchase.',
    },
  },
  ja: {
    purchase: '購入する',
    purchaseWithPrice: '購入する（{{price}}）',
    restore: '購入を復元',
    waitingForStore: 'ストアの応答を待っています',
    waitingForStoreHint: 'キャンセル後に支払いが完了した場合も、自動でPDF出力を使えるようになります。',
    prompt: {
      title: 'PDF出力を購入しますか？',
      message:
        'PDFの作成には購入が必要です。買い切りで、月額料金はありません。記録は引き続き無料で使えます。',
    },
    pending: {
      title: 'お支払いまたは承認を待っています',
      message:
        'ストアで確認され次第、自動でPDF出力を使えるようになります。アプリはこのままお使いいただけます。',
    },
    outcome: {
      purchased: '購入が完了しました',
      restored: '購入を復元しました',
      pending: 'お支払い待ちです',
      notFound: '購入履歴が見つかりませんでした',
    },
    failure: {
      cancelled: '購入を中止しました',
      restoreCancelled: '復元を中止しました',
      failed: '購入できませんでした',
      restoreFailed: '復元できませんでした',
      unreachable: 'ストアに接続できません',
      productUnavailable: '現在購入できません',
      databaseFailed: '保存できませんでした',
    },
    hint: {
      notFound: 'このストアのアカウントには購入履歴がありません。購入時と同じアカウントかご確認ください。',
      failed: '購入は完了していません。ストアのお支払い方法を確認して、もう一度お試しください。',
      restoreFailed: '購入履歴を確認できませんでした。しばらくしてからお試しください。',
      unreachable: 'ストアに接続できませんでした。通信状態を確認して、もう一度お試しください。',
      productUnavailable: 'ストアで商品が見つかりませんでした。しばらくしてからお試しください。',
      databaseFailed:
        '購入はストアに記録されています。空き容量を増やしてから「購入を復元」をタップしてください。',
    },
  },
});
