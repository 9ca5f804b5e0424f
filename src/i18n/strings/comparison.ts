import { defineStrings } from '../define-strings';

export const comparisonStrings = defineStrings({
  en: {
    modeLabel: 'Layout',
    mode: { slider: 'Slider', sideBySide: 'Side by side' },
    divider: 'Divider between the photos',
    dividerValue: '{{percent}}% of the first photo',
    changePhoto: { first: 'Change the first photo', second: 'Change the second photo' },
    expandMemo: 'Show all',
    collapseMemo: 'Show less',
    previousPair: 'Previous pair',
    nextPair: 'Next pair',
    pairPosition: 'Pair {{number}} of {{total}}',
    onePhotoTitle: 'Comparing takes two photos',
    onePhotoMessage: 'This room has only one so far. Add another, then compare them here.',
  },
  ja: {
    modeLabel: '表示方法',
    mode: { slider: 'スライダー', sideBySide: '並べて表示' },
    divider: '写真の境界線',
    dividerValue: '1枚目を{{percent}}%表示',
    changePhoto: { first: '1枚目の写真を変更', second: '2枚目の写真を変更' },
    expandMemo: 'すべて表示',
    collapseMemo: '折りたたむ',
    previousPair: '前の組',
    nextPair: '次の組',
    pairPosition: '{{total}}組中{{number}}組目',
    onePhotoTitle: '比較には写真が2枚必要です',
    onePhotoMessage: 'この部屋の写真はまだ1枚です。もう1枚追加すると、ここで比較できます。',
  },
});
