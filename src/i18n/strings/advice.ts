import { defineStrings } from '../define-strings';

export const adviceStrings = defineStrings({
  en: {
    title: 'Where to get advice',
    intro:
      'If something on a bill is unclear, you can ask your landlord or property manager to explain it, or talk to one of these public desks.',
    desk: {
      consumerHotline: {
        name: 'Consumer Hotline (消費者ホットライン)',
        note: 'Connects you to your local consumer affairs centre (消費生活センター).',
      },
      legalSupport: {
        name: 'Houterasu Support Dial (法テラス・サポートダイヤル)',
        note: 'Information and referrals.',
      },
      multilingual: {
        name: 'Houterasu Multilingual Information Service (法テラス 多言語情報提供サービス)',
        note: 'With an interpreter.',
      },
    },
    call: 'Call {{name}}, {{phoneNumber}}',
    callCharges: 'Call charges apply. Opening hours and numbers can change.',
    callFailed: 'This device cannot make calls. Dial {{phoneNumber}} from a phone.',
    checklistTitle: 'Useful to have with you',
    checklist: {
      lease: 'Your lease',
      bill: 'The bill or statement',
      records: 'Your photos and memos, or the PDF report',
    },
    disclaimerTitle: 'Disclaimer',
    disclaimerNotes: {
      amounts: 'Amounts are your own notes. The app adds them up, and never says what is owed or by whom.',
      times:
        'Capture times come from your phone’s clock or from the photo file. The app does not certify them.',
      storage: 'Your records are kept on this phone. Save a backup in case it is lost or replaced.',
    },
  },
  ja: {
    title: '相談窓口',
    intro:
      '請求の内容でわからないことがあれば、貸主・管理会社に説明を求めたり、次の公的な窓口に相談したりできます。',
    desk: {
      consumerHotline: {
        name: '消費者ホットライン',
        note: 'お住まいの地域の消費生活センターにつながります。',
      },
      legalSupport: { name: '法テラス・サポートダイヤル', note: '法制度の情報や相談先を案内しています。' },
      multilingual: { name: '法テラス 多言語情報提供サービス', note: '通訳を介して利用できます。' },
    },
    call: '{{name}}（{{phoneNumber}}）に電話する',
    callCharges: '通話料がかかります。受付時間や番号は変わることがあります。',
    callFailed: 'この端末からは発信できません。電話から{{phoneNumber}}におかけください。',
    checklistTitle: '手元にあると役立つもの',
    checklist: { lease: '賃貸借契約書', bill: '請求書・精算書', records: '写真とメモ、またはPDF' },
    disclaimerTitle: '免責事項',
    disclaimerNotes: {
      amounts: '金額はご自身のメモです。本アプリは合計を表示するだけで、誰がいくら支払うべきかは示しません。',
      times:
        '撮影日時は、端末の時計または写真ファイルの情報によるものです。その正確さを保証するものではありません。',
      storage: '記録はこの端末に保存されます。故障や機種変更に備えて、バックアップを保存してください。',
    },
  },
});
