import { defineStrings } from '../define-strings';

export const captureStrings = defineStrings({
  en: {
    denied: {
      title: 'Camera access is off',
      message: 'Allow it to take photos here. You can still choose from your library.',
    },
  },
  ja: {
    denied: {
      title: 'カメラへのアクセスがオフです',
      message: '撮影するには、設定でカメラを許可してください。端末の写真を選ぶこともできます。',
    },
  },
});
